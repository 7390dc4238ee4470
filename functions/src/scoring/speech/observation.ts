/** One syllable that may have been said. */
export interface Observation {
  timeMs: number;
  /** The probability that anything was said here. */
  strength: number;
  /** By the syllable ids of the model's `SyllableInventory`. */
  probabilities: Float32Array;
}

/** Whether plain transcription would output a syllable for `observation`. */
export function isClear(observation: Observation): boolean {
  return observation.strength >= 0.5;
}

export function findLikeliestSyllable({ probabilities }: Observation): { id: number; probability: number } {
  let id = 0;
  for (let candidate = 1; candidate < probabilities.length; candidate++) {
    if (probabilities[candidate]! > probabilities[id]!) id = candidate;
  }
  return { id, probability: probabilities[id]! };
}

/** Observations of one syllable. The first gives the group its time. */
export type ObservationGroup = [Observation, ...Observation[]];
