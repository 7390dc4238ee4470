import type { Observation, ObservationGroup } from './observation';
import type { SyllableInventory } from './syllableInventory';

/** A frame is kept down to this logit relative to the blank, because a quiet syllable often stays below it. */
const MIN_RELATIVE_LOGIT = -6;
/** A token this far below the likeliest token of its frame is treated as having probability 0. */
const LOGIT_RANGE = 11;

/** A CTC model outputs blank on most frames and a short peak for each syllable. Returns those peaks. */
export function decodeLogits(
  logits: Float32Array,
  inventory: SyllableInventory,
  frameMs: number,
  peakRadiusMs: number,
): Observation[] {
  const tokenCount = inventory.idsByToken.length;
  const frames: Observation[] = [];
  for (let index = 0; index * tokenCount < logits.length; index++) {
    const frame = decodeFrame(
      logits.subarray(index * tokenCount, (index + 1) * tokenCount),
      inventory,
      index * frameMs,
    );
    if (frame) frames.push(frame);
  }
  return groupByTime(frames, peakRadiusMs).map(poolMaximum);
}

/** Applies softmax to one frame and sums it by syllable. Returns null for a frame that is clearly blank. */
function decodeFrame(logits: Float32Array, inventory: SyllableInventory, timeMs: number): Observation | null {
  const blankLogit = logits[0]!;
  if (!hasTokenAbove(logits, blankLogit + MIN_RELATIVE_LOGIT)) return null;
  let maxLogit = -Infinity;
  for (let token = 1; token < logits.length; token++) {
    if (logits[token]! > maxLogit) maxLogit = logits[token]!;
  }

  const probabilities = new Float32Array(inventory.syllables.length);
  let nonBlankSum = 0;
  for (let token = 1; token < logits.length; token++) {
    if (logits[token]! < maxLogit - LOGIT_RANGE) continue;
    const weight = Math.exp(logits[token]! - maxLogit);
    nonBlankSum += weight;
    for (const id of inventory.idsByToken[token]!) probabilities[id]! += weight;
  }
  const sum = nonBlankSum + Math.exp(blankLogit - maxLogit);
  for (let id = 0; id < probabilities.length; id++) probabilities[id]! /= sum;
  return { timeMs, strength: nonBlankSum / sum, probabilities };
}

/** Ignores the blank. It reads nearly every logit of a recording, so the loop is unrolled. */
function hasTokenAbove(logits: Float32Array, min: number): boolean {
  let token = logits.length - 1;
  for (; token >= 4; token -= 4) {
    if (
      logits[token]! > min ||
      logits[token - 1]! > min ||
      logits[token - 2]! > min ||
      logits[token - 3]! > min
    ) {
      return true;
    }
  }
  return logits.subarray(1, token + 1).some((logit) => logit > min);
}

/** Non-maximum suppression. Returns groups in time order, with their maxima more than `radiusMs` apart. */
function groupByTime(observations: readonly Observation[], radiusMs: number): ObservationGroup[] {
  const groups: ObservationGroup[] = [];
  for (const observation of [...observations].sort((a, b) => b.strength - a.strength)) {
    const group = groups.find((candidate) => Math.abs(candidate[0].timeMs - observation.timeMs) <= radiusMs);
    if (group) group.push(observation);
    else groups.push([observation]);
  }
  return groups.sort((a, b) => a[0].timeMs - b[0].timeMs);
}

function poolMaximum([peak, ...neighbors]: ObservationGroup): Observation {
  for (const { probabilities } of neighbors) {
    for (let id = 0; id < probabilities.length; id++) {
      if (probabilities[id]! > peak.probabilities[id]!) peak.probabilities[id] = probabilities[id]!;
    }
  }
  return peak;
}
