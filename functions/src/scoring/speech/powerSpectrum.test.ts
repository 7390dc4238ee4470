import { computePowerSpectrum, FFT_SIZE, SPECTRUM_SIZE } from './powerSpectrum';

it('agrees with the discrete Fourier transform computed by its definition', () => {
  const signal = Array.from({ length: FFT_SIZE }, (_, index) => Math.sin(index * index) + 0.1);
  const correlateWith = (wave: (angle: number) => number, bin: number) =>
    signal.reduce((sum, sample, index) => sum + sample * wave((2 * Math.PI * bin * index) / FFT_SIZE), 0);

  const power = new Float64Array(SPECTRUM_SIZE);
  computePowerSpectrum(Float64Array.from(signal), power);

  power.forEach((value, bin) => {
    expect(value).toBeCloseTo(correlateWith(Math.cos, bin) ** 2 + correlateWith(Math.sin, bin) ** 2, 6);
  });
});
