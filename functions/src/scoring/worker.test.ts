import { READING_CLIPS, RETELLING_CLIPS, SILENT_CLIP, type Clip, type ReadingClip } from '../../../dev/clips';
import { concatSamples, createSilence, encodeSamples, readClipSamples } from '../../../dev/clips/editing';
import { getRetellingKeyTerms } from '../../../dev/clips/keyTerms';
import { describeWithSpeechModel } from '../../../test/scoring/speechModel';
import { createSpeechClient } from '../../../test/scoring/speechClient';
import { sliceSamples } from './audio/samples';

const WORKER_PATH = require.resolve('./worker.ts');
const CLEAN_CLIP = READING_CLIPS['jing-ye-si'];
const NO_ERRORS = { wrongIndexes: [], missingIndexes: [], extraIndexes: [], pauses: [] };

async function readCharacters(clip: ReadingClip, startIndex: number, endIndex: number): Promise<Int16Array> {
  const [startMs = 0, endMs = clip.durationMs] = [
    clip.startOffsetsMs[startIndex],
    clip.startOffsetsMs[endIndex],
  ];
  return sliceSamples(await readClipSamples(clip), { startMs, endMs });
}

describe('without speech weights', () => {
  const client = createSpeechClient(WORKER_PATH, { SPEECH_MODEL_DIR: '' });

  it('leaves a reading to the teacher', async () => {
    expect(await client.analyzeReading(CLEAN_CLIP, CLEAN_CLIP)).toEqual({
      status: 'unscorable',
      reason: 'model-unavailable',
    });
  });

  it('leaves a retelling with five key terms to the teacher', async () => {
    const keyTerms = { rangeTerms: ['石猴', '东海', '龙王', '花果山', '水帘洞'], bookTerms: ['龙王'] };
    expect(await client.analyzeRetelling(RETELLING_CLIPS['retelling-fair'], keyTerms)).toMatchObject({
      reason: 'too-few-key-terms',
    });
  });
});

describeWithSpeechModel('with the speech model (SPEECH_MODEL_DIR)', () => {
  const client = createSpeechClient(WORKER_PATH);

  async function analyzeEdited(parts: Int16Array[], filterGraph?: string) {
    return client.analyzeReading(await encodeSamples(concatSamples(parts), 'wav', filterGraph), CLEAN_CLIP);
  }

  async function getRelevance(clip: Clip, chapterTo: number) {
    const analysis = await client.analyzeRetelling(clip, getRetellingKeyTerms(1, chapterTo));
    return analysis.status === 'analyzed' && analysis.evidence.type === 'book_reading'
      ? analysis.evidence.relevance
      : analysis;
  }

  it.each([
    'jing-ye-si',
    'jing-ye-si-errors',
    'wang-tian-men-shan-many-wrong',
    'wang-tian-men-shan-half',
  ] as const)('marks exactly what is planted in %s', async (id) => {
    const clip = READING_CLIPS[id];
    const { wrongIndexes, missingIndexes, extraIndexes } = clip;
    expect(await client.analyzeReading(clip, clip)).toMatchObject({
      evidence: {
        wrongIndexes,
        missingIndexes,
        extraIndexes,
        pauses: clip.pauses.map(({ index }) => ({ index })),
      },
    });
  });

  it('locates each character within 250 ms', async () => {
    const analysis = await client.analyzeReading(CLEAN_CLIP, CLEAN_CLIP);
    const offsetsMs =
      analysis.status === 'analyzed' && analysis.evidence.type === 'read_aloud'
        ? analysis.evidence.startOffsetsMs
        : [];
    const deviationsMs = CLEAN_CLIP.startOffsetsMs.map((expectedMs, index) =>
      Math.abs(expectedMs - (offsetsMs[index] ?? Infinity)),
    );
    expect(Math.max(...deviationsMs)).toBeLessThan(250);
  });

  it('finds no error when other speech and a long silence come first', async () => {
    const parts = [
      await readClipSamples(RETELLING_CLIPS['retelling-off-topic']),
      createSilence(3000),
      await readClipSamples(CLEAN_CLIP),
    ];
    expect(await analyzeEdited(parts)).toMatchObject({ evidence: NO_ERRORS });
  });

  it('finds no error when a misread line is read again correctly', async () => {
    const parts = [
      createSilence(800),
      await readCharacters(CLEAN_CLIP, 0, 15),
      await readCharacters(READING_CLIPS['jing-ye-si-errors'], 15, 20),
      await readCharacters(CLEAN_CLIP, 15, 20),
    ];
    expect(await analyzeEdited(parts)).toMatchObject({ evidence: NO_ERRORS });
  });

  it('finds no error in a recording that is 30 dB quieter', async () => {
    expect(await analyzeEdited([await readClipSamples(CLEAN_CLIP)], 'volume=-30dB')).toMatchObject({
      evidence: NO_ERRORS,
    });
  });

  it('leaves a correct reading under loud noise to the teacher', async () => {
    const addNoise = 'anoisesrc=r=16000:c=pink:a=1:seed=1[noise];[0][noise]amix=duration=first:weights=1 2';
    expect(await analyzeEdited([await readClipSamples(CLEAN_CLIP)], addNoise)).toMatchObject({
      status: 'unscorable',
    });
  });

  it('leaves silence to the teacher', async () => {
    expect(await client.analyzeReading(SILENT_CLIP, CLEAN_CLIP)).toMatchObject({ reason: 'no-speech' });
  });

  it('leaves another poem to the teacher', async () => {
    expect(await client.analyzeReading(CLEAN_CLIP, READING_CLIPS['wang-dong-ting'])).toMatchObject({
      reason: 'text-mismatch',
    });
  });

  it.each([3, 30])('gives a fair retelling at least 75 against chapters 1 to %i', async (chapterTo) => {
    expect(await getRelevance(RETELLING_CLIPS['retelling-fair'], chapterTo)).toBeGreaterThanOrEqual(75);
  });

  it('gives an off-topic retelling at most 20', async () => {
    expect(await getRelevance(RETELLING_CLIPS['retelling-off-topic'], 3)).toBeLessThanOrEqual(20);
  });
});
