import type { Observation, ObservationGroup } from './observation';

/** The model's peak for one syllable moves by up to this much from one tempo to another. */
const MERGE_RADIUS_MS = 160;
/** Keeps one pass from vetoing a syllable outright. */
const MIN_PROBABILITY = 1e-5;

/** Combines several recognition passes over the same audio, given best first, into one sequence. */
export function mergePasses(passes: readonly Observation[][]): Observation[] {
  const groups: ObservationGroup[] = [];
  for (const pass of passes) assignToGroups(pass, groups);
  return groups.map((group) => averageGroup(group, passes.length)).sort((a, b) => a.timeMs - b.timeMs);
}

/**
 * Adds each observation to a nearby group, at most one to each, or starts a new group. The most similar pairs
 * go first, because in fast speech the nearest group can be the neighbouring syllable.
 */
function assignToGroups(observations: readonly Observation[], groups: ObservationGroup[]): void {
  const candidates = observations.flatMap((observation) =>
    groups
      .filter((group) => Math.abs(group[0].timeMs - observation.timeMs) <= MERGE_RADIUS_MS)
      .map((group) => ({ observation, group, similarity: computeSimilarity(group, observation) })),
  );
  const unassignedObservations = new Set(observations);
  const openGroups = new Set(groups);
  for (const { observation, group } of candidates.sort((a, b) => b.similarity - a.similarity)) {
    if (!unassignedObservations.has(observation) || !openGroups.has(group)) continue;
    group.push(observation);
    unassignedObservations.delete(observation);
    openGroups.delete(group);
  }
  for (const observation of unassignedObservations) groups.push([observation]);
}

/** Sums the Bhattacharyya coefficients of `observation` with the members of `group`. */
function computeSimilarity(group: ObservationGroup, observation: Observation): number {
  let sum = 0;
  for (const { probabilities } of group) {
    for (let id = 0; id < probabilities.length; id++)
      sum += Math.sqrt(probabilities[id]! * observation.probabilities[id]!);
  }
  return sum;
}

/** Takes the mean of the passes' strengths and the strength-weighted geometric mean of their distributions. */
function averageGroup(group: ObservationGroup, passCount: number): Observation {
  if (passCount === 1) return group[0];
  const strengthSum = group.reduce((sum, { strength }) => sum + strength, 0);
  const meanStrength = strengthSum / passCount;
  const meanProbabilities = group[0].probabilities.map((_, id) => {
    let logSum = 0;
    for (const { strength, probabilities } of group)
      logSum += strength * Math.log(probabilities[id]! / strength + MIN_PROBABILITY);
    return meanStrength * Math.exp(logSum / strengthSum);
  });
  return { timeMs: group[0].timeMs, strength: meanStrength, probabilities: meanProbabilities };
}
