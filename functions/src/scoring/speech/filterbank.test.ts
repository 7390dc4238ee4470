import { execFileSync } from 'node:child_process';

import { describeWithSpeechModel } from '../../../../test/scoring/speechModel';
import { SAMPLE_RATE } from '../audio/samples';
import { computeFilterbank, STANDARD_FRAME_SHIFT } from './filterbank';

function findLoudestBin(frequency: number, warp: number): number {
  const frame = Float32Array.from(
    { length: 400 },
    (_, index) => 1000 * Math.sin((2 * Math.PI * frequency * index) / SAMPLE_RATE),
  );
  const features = computeFilterbank(frame, STANDARD_FRAME_SHIFT, warp);
  return features.indexOf(Math.max(...features));
}

it('hears 2400 Hz as 2000 Hz under a warp of 1.2', () => {
  expect(findLoudestBin(2400, 1.2)).toBe(findLoudestBin(2000, 1));
});

it('returns no frame for less than one window of samples', () => {
  expect(computeFilterbank(new Float32Array(399), STANDARD_FRAME_SHIFT, 1)).toHaveLength(0);
});

describeWithSpeechModel('with the speech model (SPEECH_MODEL_DIR)', () => {
  it('yields the same tokens at the same times as the features of sherpa-onnx', () => {
    const scriptPath = require.resolve('../../../../test/scoring/printTranscripts.ts');
    const { actual, expected } = JSON.parse(
      execFileSync(process.execPath, ['--import', 'tsx', scriptPath], { encoding: 'utf8' }),
    );
    expect(expected.length).toBeGreaterThan(30);
    expect(actual).toEqual(expected);
  });
});
