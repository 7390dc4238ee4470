import { mergePasses } from './mergePasses';
import { findLikeliestSyllable, type Observation } from './observation';

function buildObservation(timeMs: number, probabilities: number[]): Observation {
  return { timeMs, strength: 1, probabilities: Float32Array.from(probabilities) };
}

it('pairs quick syllables by sound when one pass hears them later', () => {
  const merged = mergePasses([
    [buildObservation(0, [1, 0]), buildObservation(120, [0, 1])],
    [buildObservation(100, [1, 0]), buildObservation(220, [0, 1])],
  ]);
  expect(merged.map(findLikeliestSyllable)).toEqual(
    [0, 1].map((id) => ({ id, probability: expect.closeTo(1) })),
  );
});

it('keeps a syllable that only one pass heard, with less strength', () => {
  expect(mergePasses([[], [buildObservation(0, [1, 0])]])).toMatchObject([{ strength: 0.5 }]);
});
