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

/** A local maximum of strength, followed by the weaker observations near it. */
export type ObservationGroup = [Observation, ...Observation[]];

/** Non-maximum suppression. Returns groups in time order, with their maxima more than `radiusMs` apart. */
export function groupByTime(observations: readonly Observation[], radiusMs: number): ObservationGroup[] {
  const groups: ObservationGroup[] = [];
  for (const observation of [...observations].sort((a, b) => b.strength - a.strength)) {
    const group = groups.find((candidate) => Math.abs(candidate[0].timeMs - observation.timeMs) <= radiusMs);
    if (group) group.push(observation);
    else groups.push([observation]);
  }
  return groups.sort((a, b) => a[0].timeMs - b[0].timeMs);
}
