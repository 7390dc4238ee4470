import { createSpeechClient } from '../../test/scoring/speechClient';
import { READING_CLIPS, RETELLING_CLIPS, SILENT_CLIP } from '../clips';
import { getRetellingKeyTerms } from '../clips/keyTerms';

describe('the dev worker without speech weights', () => {
  const client = createSpeechClient(require.resolve('./worker.ts'), { SPEECH_MODEL_DIR: '' });
  const clip = READING_CLIPS['wang-tian-men-shan-pause'];

  it('hears a long pause in a reading', async () => {
    expect(await client.analyzeReading(clip, clip)).toMatchObject({
      evidence: { missingIndexes: [], pauses: [expect.anything()] },
    });
  });

  it('names itself as a stand-in', async () => {
    const analysis = await client.analyzeRetelling(
      RETELLING_CLIPS['retelling-fair'],
      getRetellingKeyTerms(1, 3),
    );
    expect(analysis).toMatchObject({ model: expect.stringContaining('stand-in') });
  });

  it('leaves silence to the teacher', async () => {
    expect(await client.analyzeReading(SILENT_CLIP, clip)).toMatchObject({ reason: 'no-speech' });
  });
});
