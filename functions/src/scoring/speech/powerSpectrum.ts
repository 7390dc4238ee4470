// The power spectrum of 512 real samples, from one 256-point complex radix-4 FFT of their even and odd halves.
// This is the hottest loop of speech scoring, so it is specialised for that one size and allocates nothing.

export const FFT_SIZE = 512;
export const SPECTRUM_SIZE = FFT_SIZE / 2;

const cosines = Float64Array.from({ length: FFT_SIZE }, (_, index) =>
  Math.cos((2 * Math.PI * index) / FFT_SIZE),
);
const sines = Float64Array.from({ length: FFT_SIZE }, (_, index) =>
  Math.sin((2 * Math.PI * index) / FFT_SIZE),
);
/** The offset of each output bin, whose index the in-place transform leaves with its base-4 digits reversed. */
const binOffsets = Uint16Array.from(
  { length: SPECTRUM_SIZE },
  (_, bin) => 2 * parseInt([...bin.toString(4).padStart(4, '0')].reverse().join(''), 4),
);

/** Writes the power of bins 0 to 255 of `signal` to `power`. Overwrites `signal`. */
export function computePowerSpectrum(signal: Float64Array, power: Float64Array): void {
  transformInPlace(signal);
  power[0] = (signal[0]! + signal[1]!) ** 2;
  for (let bin = 1; bin <= SPECTRUM_SIZE / 2; bin++) {
    const low = binOffsets[bin]!;
    const high = binOffsets[SPECTRUM_SIZE - bin]!;
    const evenRe = signal[low]! + signal[high]!;
    const evenIm = signal[low + 1]! - signal[high + 1]!;
    const oddRe = signal[low + 1]! + signal[high + 1]!;
    const oddIm = signal[high]! - signal[low]!;
    const rotatedRe = oddRe * cosines[bin]! + oddIm * sines[bin]!;
    const rotatedIm = oddIm * cosines[bin]! - oddRe * sines[bin]!;
    power[bin] = sumSquares(evenRe + rotatedRe, evenIm + rotatedIm) / 4;
    power[SPECTRUM_SIZE - bin] = sumSquares(evenRe - rotatedRe, evenIm - rotatedIm) / 4;
  }
}

function sumSquares(a: number, b: number): number {
  return a * a + b * b;
}

/** Decimation in frequency. `data` holds interleaved real and imaginary parts. */
function transformInPlace(data: Float64Array): void {
  for (let span = FFT_SIZE; span >= 8; span >>= 2) {
    const quarter = span >> 2;
    for (let offset = 0; offset < quarter; offset += 2) {
      const angle = (offset * FFT_SIZE) / span;
      const cos1 = cosines[angle]!;
      const sin1 = sines[angle]!;
      const cos2 = cosines[2 * angle]!;
      const sin2 = sines[2 * angle]!;
      const cos3 = cosines[3 * angle]!;
      const sin3 = sines[3 * angle]!;
      for (let a = offset; a < FFT_SIZE; a += span) {
        const b = a + quarter;
        const c = b + quarter;
        const d = c + quarter;
        const evenSumRe = data[a]! + data[c]!;
        const evenSumIm = data[a + 1]! + data[c + 1]!;
        const evenDiffRe = data[a]! - data[c]!;
        const evenDiffIm = data[a + 1]! - data[c + 1]!;
        const oddSumRe = data[b]! + data[d]!;
        const oddSumIm = data[b + 1]! + data[d + 1]!;
        const oddDiffRe = data[b]! - data[d]!;
        const oddDiffIm = data[b + 1]! - data[d + 1]!;
        data[a] = evenSumRe + oddSumRe;
        data[a + 1] = evenSumIm + oddSumIm;
        storeRotated(data, b, evenDiffRe + oddDiffIm, evenDiffIm - oddDiffRe, cos1, sin1);
        storeRotated(data, c, evenSumRe - oddSumRe, evenSumIm - oddSumIm, cos2, sin2);
        storeRotated(data, d, evenDiffRe - oddDiffIm, evenDiffIm + oddDiffRe, cos3, sin3);
      }
    }
  }
}

function storeRotated(
  data: Float64Array,
  offset: number,
  re: number,
  im: number,
  cos: number,
  sin: number,
): void {
  data[offset] = re * cos + im * sin;
  data[offset + 1] = im * cos - re * sin;
}
