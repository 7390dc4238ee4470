import type { SyllableInventory } from './syllableInventory';

/** A CTC model outputs blank on most frames and a short peak for each syllable. */
export interface Peak {
  frame: number;
  /** The probability that anything was said here. */
  strength: number;
  /** By syllable id. */
  probabilities: Float32Array;
}

/** Weak peaks are kept because a quiet syllable often stays below the blank. */
const MIN_PEAK_STRENGTH = 0.002;
/** A token this far below the largest logit of its frame is treated as having probability 0. */
const LOGIT_RANGE = 13;

/** Returns the local maxima of non-blank probability, in order and more than `radius` frames apart. */
export function findPeaks(logits: Float32Array, inventory: SyllableInventory, radius: number): Peak[] {
  const tokenCount = inventory.idsByToken.length;
  const candidates: Peak[] = [];
  for (let frame = 0; frame * tokenCount < logits.length; frame++) {
    const candidate = computeFramePosterior(
      logits.subarray(frame * tokenCount, (frame + 1) * tokenCount),
      inventory,
    );
    if (candidate) candidates.push({ frame, ...candidate });
  }

  const peaks: Peak[] = [];
  for (const candidate of candidates.sort((a, b) => b.strength - a.strength)) {
    const strongerPeak = peaks.find((peak) => Math.abs(peak.frame - candidate.frame) <= radius);
    if (strongerPeak) poolMaximum(strongerPeak.probabilities, candidate.probabilities);
    else peaks.push(candidate);
  }
  return peaks.sort((a, b) => a.frame - b.frame);
}

/** Applies softmax to one frame and sums it by syllable. Returns null for a frame that is clearly blank. */
function computeFramePosterior(
  logits: Float32Array,
  inventory: SyllableInventory,
): Omit<Peak, 'frame'> | null {
  const blankLogit = logits[0]!;
  let maxLogit = -Infinity;
  for (let token = 1; token < logits.length; token++) {
    if (logits[token]! > maxLogit) maxLogit = logits[token]!;
  }
  if (maxLogit - blankLogit < Math.log(MIN_PEAK_STRENGTH)) return null;

  const probabilities = new Float32Array(inventory.idsBySyllable.size);
  let nonBlankSum = 0;
  for (let token = 1; token < logits.length; token++) {
    if (logits[token]! < maxLogit - LOGIT_RANGE) continue;
    const weight = Math.exp(logits[token]! - maxLogit);
    nonBlankSum += weight;
    for (const id of inventory.idsByToken[token]!) probabilities[id]! += weight;
  }
  const sum = nonBlankSum + Math.exp(blankLogit - maxLogit);
  for (let id = 0; id < probabilities.length; id++) probabilities[id]! /= sum;
  return { strength: nonBlankSum / sum, probabilities };
}

function poolMaximum(target: Float32Array, source: Float32Array): void {
  for (let id = 0; id < target.length; id++) {
    if (source[id]! > target[id]!) target[id] = source[id]!;
  }
}
