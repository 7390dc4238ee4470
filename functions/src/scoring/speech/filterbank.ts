import { SAMPLE_RATE } from '../audio/samples';
import { computePowerSpectrum, FFT_SIZE, SPECTRUM_SIZE } from './powerSpectrum';

// Kaldi's log mel filterbank: 25 ms Hamming window, mean removed, pre-emphasis 0.97, no dither.

export const MEL_BIN_COUNT = 80;
/** In samples: 10 ms. */
export const STANDARD_FRAME_SHIFT = 160;

const FRAME_LENGTH = 400;
const PRE_EMPHASIS = 0.97;
const LOW_FREQUENCY = 20;
const NYQUIST_FREQUENCY = SAMPLE_RATE / 2;
const MIN_ENERGY = 2 ** -23;

const hammingWindow = Float64Array.from(
  { length: FRAME_LENGTH },
  (_, index) => 0.54 - 0.46 * Math.cos((2 * Math.PI * index) / (FRAME_LENGTH - 1)),
);

interface MelFilter {
  firstBin: number;
  weights: Float64Array;
}

function toMel(frequency: number): number {
  return 1127 * Math.log(1 + frequency / 700);
}

/** Divides `frequency` by `warp` up to a knee, then runs linearly so that the Nyquist frequency maps to itself. */
function warpFrequency(frequency: number, warp: number): number {
  const knee = 0.85 * NYQUIST_FREQUENCY * Math.min(1, warp);
  if (frequency <= knee) return frequency / warp;
  return knee / warp + ((frequency - knee) * (NYQUIST_FREQUENCY - knee / warp)) / (NYQUIST_FREQUENCY - knee);
}

function createMelFilters(warp: number): MelFilter[] {
  const melStep = (toMel(NYQUIST_FREQUENCY) - toMel(LOW_FREQUENCY)) / (MEL_BIN_COUNT + 1);
  const binMels = Array.from({ length: SPECTRUM_SIZE }, (_, bin) =>
    toMel(warpFrequency((bin * SAMPLE_RATE) / FFT_SIZE, warp)),
  );
  return Array.from({ length: MEL_BIN_COUNT }, (_, index) => {
    const centerMel = toMel(LOW_FREQUENCY) + (index + 1) * melStep;
    const weights = binMels.map((mel) => 1 - Math.abs(mel - centerMel) / melStep);
    return {
      firstBin: weights.findIndex((weight) => weight > 0),
      weights: Float64Array.from(weights.filter((weight) => weight > 0)),
    };
  });
}

/** Returns `MEL_BIN_COUNT` log energies per frame. `warp` above 1 lowers the formants of a child's voice. */
export function computeFilterbank(samples: Float32Array, frameShift: number, warp: number): Float32Array {
  const filters = createMelFilters(warp);
  const frameCount = Math.max(0, Math.floor((samples.length - FRAME_LENGTH) / frameShift) + 1);
  const features = new Float32Array(frameCount * MEL_BIN_COUNT);
  const windowed = new Float64Array(FFT_SIZE);
  const power = new Float64Array(SPECTRUM_SIZE);

  for (let frame = 0; frame < frameCount; frame++) {
    windowFrame(samples, frame * frameShift, windowed);
    computePowerSpectrum(windowed, power);
    for (let index = 0; index < MEL_BIN_COUNT; index++) {
      const { firstBin, weights } = filters[index]!;
      let energy = 0;
      for (let offset = 0; offset < weights.length; offset++)
        energy += weights[offset]! * power[firstBin + offset]!;
      features[frame * MEL_BIN_COUNT + index] = Math.log(Math.max(energy, MIN_ENERGY));
    }
  }
  return features;
}

function windowFrame(samples: Float32Array, start: number, output: Float64Array): void {
  let sum = 0;
  for (let offset = 0; offset < FRAME_LENGTH; offset++) sum += samples[start + offset]!;
  const mean = sum / FRAME_LENGTH;
  let previous = samples[start]! - mean;
  for (let offset = 0; offset < FRAME_LENGTH; offset++) {
    const current = samples[start + offset]! - mean;
    output[offset] = (current - PRE_EMPHASIS * previous) * hammingWindow[offset]!;
    previous = current;
  }
  output.fill(0, FRAME_LENGTH);
}
