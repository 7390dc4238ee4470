import { findLikeliestSyllable } from './observation';
import type { RecognizedSpeech } from './recognizeSpeech';

/** Music and noise hide whole syllables, so a noisy recording has to be clearer in the rest to be trusted. */
const MIN_CLARITY = { quiet: 0.36, noisy: 0.54 };
const MIN_QUIET_SIGNAL_TO_NOISE_DB = 22;
/** One pass overstates clarity by about this much. Averaging passes divides the excess by their number. */
const SINGLE_PASS_BIAS = 0.2;

/** Whether the model heard `speech` well enough for a poor result to be attributed to the child. */
export function isConfident({ observations, passCount, signalToNoiseDb }: RecognizedSpeech): boolean {
  const strengthSum = observations.reduce((sum, observation) => sum + observation.strength, 0);
  const probabilitySum = observations.reduce(
    (sum, observation) => sum + findLikeliestSyllable(observation).probability,
    0,
  );
  const clarity = probabilitySum / strengthSum - SINGLE_PASS_BIAS / passCount;
  return clarity >= (signalToNoiseDb >= MIN_QUIET_SIGNAL_TO_NOISE_DB ? MIN_CLARITY.quiet : MIN_CLARITY.noisy);
}
