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
