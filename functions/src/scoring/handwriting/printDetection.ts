import type { Sample } from './readings';
import { computeGap, getLongSide } from './rectangle';
import type { ScoredSample } from './scoreSamples';
import { computeMedian } from './statistics';

/** Copies of one character are alike in any careful hand, so the page must show this many different ones. */
const MIN_DISTINCT_CHARACTER_COUNT = 4;
/** Limits on the page's medians. The neatest real page has 0.12 and 1.2 for the first two. */
const MAX_UNEVENNESS = 0.1;
const MAX_DISPLACEMENT = 0.5;
const MAX_SIZE_DIFFERENCE = 0.035;

function measureSizeDifference(sample: Sample, samples: readonly Sample[]): number {
  const getGap = (other: Sample) => computeGap(other.glyph.bounds, sample.glyph.bounds);
  const nearest = samples
    .filter(({ char }) => char !== sample.char)
    .reduce((a, b) => (getGap(b) < getGap(a) ? b : a));
  return Math.abs(Math.log(getLongSide(nearest.glyph.bounds) / getLongSide(sample.glyph.bounds)));
}

/** Print is more even than any hand. A Kai face also matches the model forms; other faces fill equal squares. */
export function isPrintedPage(samples: readonly ScoredSample[]): boolean {
  if (new Set(samples.map(({ char }) => char)).size < MIN_DISTINCT_CHARACTER_COUNT) return false;
  if (computeMedian(samples.map(({ unevenness }) => unevenness ?? Infinity)) > MAX_UNEVENNESS) return false;
  return (
    computeMedian(samples.map(({ fit }) => fit?.displacement ?? Infinity)) <= MAX_DISPLACEMENT ||
    computeMedian(samples.map((sample) => measureSizeDifference(sample, samples))) <= MAX_SIZE_DIFFERENCE
  );
}
