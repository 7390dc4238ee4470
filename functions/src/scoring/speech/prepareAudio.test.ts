import { SAMPLE_RATE } from '../audio/samples';
import { splitAtPauses } from './prepareAudio';

const samples = new Int16Array(30 * SAMPLE_RATE);

it('cuts a long recording in its longest pause', () => {
  const speechIntervals = [
    { startMs: 1000, endMs: 12_000 },
    { startMs: 14_000, endMs: 18_000 },
    { startMs: 18_200, endMs: 29_000 },
  ];
  expect(splitAtPauses({ samples, speechIntervals })).toEqual([
    { startMs: 0, endMs: 13_000 },
    { startMs: 13_000, endMs: 30_000 },
  ]);
});

it('cuts unbroken speech after 20 s', () => {
  const segments = splitAtPauses({ samples, speechIntervals: [{ startMs: 0, endMs: 30_000 }] });
  expect(segments.map((segment) => segment.endMs)).toEqual([20_000, 30_000]);
});
