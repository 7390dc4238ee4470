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

/** Triangular filters overlap by half, so each spectrum bin is split between two neighbouring filters. */
interface MelFilters {
  /** By spectrum bin. Filters are numbered from 1; 0 and `MEL_BIN_COUNT + 1` receive the discarded edges. */
  lowerFilters: Uint8Array;
  /** By spectrum bin: the share of its power that goes to the upper filter. */
  upperWeights: Float64Array;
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

function createMelFilters(warp: number): MelFilters {
  const melStep = (toMel(NYQUIST_FREQUENCY) - toMel(LOW_FREQUENCY)) / (MEL_BIN_COUNT + 1);
  const positions = Float64Array.from({ length: SPECTRUM_SIZE }, (_, bin) => {
    const mel = toMel(warpFrequency((bin * SAMPLE_RATE) / FFT_SIZE, warp));
    return Math.max(0, (mel - toMel(LOW_FREQUENCY)) / melStep);
  });
  return {
    lowerFilters: Uint8Array.from(positions, Math.floor),
    upperWeights: positions.map((position) => position % 1),
  };
}

/** Returns `MEL_BIN_COUNT` log energies per frame. `warp` above 1 lowers the formants of a child's voice. */
export function computeFilterbank(samples: Float32Array, frameShift: number, warp: number): Float32Array {
  const filters = createMelFilters(warp);
  const frameCount = Math.max(0, Math.floor((samples.length - FRAME_LENGTH) / frameShift) + 1);
  const features = new Float32Array(frameCount * MEL_BIN_COUNT);
  const windowed = new Float64Array(FFT_SIZE);
  const power = new Float64Array(SPECTRUM_SIZE);
  const energies = new Float64Array(MEL_BIN_COUNT + 2);

  for (let frame = 0; frame < frameCount; frame++) {
    windowFrame(samples, frame * frameShift, windowed);
    computePowerSpectrum(windowed, power);
    applyMelFilters(power, filters, energies);
    for (let index = 0; index < MEL_BIN_COUNT; index++) {
      features[frame * MEL_BIN_COUNT + index] = Math.log(energies[index + 1]! + MIN_ENERGY);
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

function applyMelFilters(
  power: Float64Array,
  { lowerFilters, upperWeights }: MelFilters,
  energies: Float64Array,
): void {
  energies.fill(0);
  for (let bin = 0; bin < power.length; bin++) {
    const filter = lowerFilters[bin]!;
    const upperEnergy = upperWeights[bin]! * power[bin]!;
    energies[filter]! += power[bin]! - upperEnergy;
    energies[filter + 1]! += upperEnergy;
  }
}
