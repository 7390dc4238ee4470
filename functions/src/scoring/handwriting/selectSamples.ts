import { groupBy } from '../../../../src/domain/statistics/aggregates';
import type { Page } from './page';
import { HIGH_CONFIDENCE, type Reading, type Sample } from './readings';
import { computeOverlap } from './rectangle';
import { rejectRuleFragments } from './ruleFragments';
import { computeSum } from './statistics';

/** The child was asked to write the targets, so one is this many times likelier than another character. */
const TARGET_PRIOR = 4;
/** Each other copy on the page makes a character likelier: among nine 文, a doubtful 又 is a tenth 文. */
const COPY_PRIOR = 6;
/** Less than this much probability elsewhere on the page is noise. */
const MIN_COPY_COUNT = 0.5;
/** The log-odds that a candidate loses per unit of shape error. */
const SHAPE_WEIGHT = 3;
/** Assumed for a character without stroke data. */
const DEFAULT_SHAPE_ERROR = 3;
/** The less sure the recognizer is, the closer the ink must lie to the model form. */
const MAX_SHAPE_ERROR = { atCertainty: 4.05, perDecade: 0.6 };
const MIN_CERTAIN_SUPPORT = 0.15;
const CLEAR_SAMPLE = { minConfidence: 0.6, minSupport: 0.7 };
const MAX_OVERLAP = 0.4;

/** About 2.4 for ordinary handwriting, and 4 for ink that is not this character at all. */
export function getShapeError({ fit }: Sample): number {
  return fit ? (fit.strokeError + fit.layoutError) / 2 : DEFAULT_SHAPE_ERROR;
}

/** Positive when the recognizer and the model form together support the sample. */
export function computeSupport(sample: Sample): number {
  const maxError = MAX_SHAPE_ERROR.atCertainty + MAX_SHAPE_ERROR.perDecade * Math.log10(sample.confidence);
  const support = maxError - getShapeError(sample);
  // A character that the recognizer reads with certainty is legible, however badly it is shaped.
  return sample.confidence >= HIGH_CONFIDENCE ? Math.max(support, MIN_CERTAIN_SUPPORT) : support;
}

export function isClearSample(sample: Sample): boolean {
  return sample.confidence >= CLEAR_SAMPLE.minConfidence && computeSupport(sample) >= CLEAR_SAMPLE.minSupport;
}

function chooseCandidates(readings: readonly Reading[], getPrior: (sample: Sample) => number): Sample[] {
  const computeLogOdds = (sample: Sample) =>
    Math.log(sample.confidence * getPrior(sample)) - SHAPE_WEIGHT * getShapeError(sample);
  return readings
    .flatMap(({ candidates }) =>
      [...candidates].sort((a, b) => computeLogOdds(b) - computeLogOdds(a)).slice(0, 1),
    )
    .filter((sample) => computeSupport(sample) > 0);
}

function claimSameInk(a: Sample, b: Sample): boolean {
  return computeOverlap(a.glyph.bounds, b.glyph.bounds) >= MAX_OVERLAP;
}

/** Keeps samples in order of merit, dropping each that conflicts with one already kept. */
function selectGreedily(
  samples: readonly Sample[],
  computeMerit: (sample: Sample) => number,
  isConflict: (a: Sample, b: Sample) => boolean,
): Sample[] {
  const selected: Sample[] = [];
  for (const sample of [...samples].sort((a, b) => computeMerit(b) - computeMerit(a))) {
    if (!selected.some((other) => isConflict(sample, other))) selected.push(sample);
  }
  return selected;
}

/** Of several cuts of one character, the cleanest ranks first. */
function computeCutMerit(sample: Sample): number {
  return computeSupport(sample) + 0.5 * Math.log(sample.glyph.pixelCount);
}

/** Of different characters, the one that explains more ink ranks first: 像 rather than its 象. */
function computeCharacterMerit(sample: Sample, targets: readonly string[]): number {
  // A character that is not a target must be read confidently to displace one that is.
  const targetBonus = targets.includes(sample.char) ? 0.2 : 3 * Math.log(sample.confidence);
  return 2 * Math.log(sample.glyph.pixelCount) + 1.5 * Math.log(computeSupport(sample)) + targetBonus;
}

function removeOverlaps(samples: readonly Sample[], targets: readonly string[]): Sample[] {
  const cleanestCuts = selectGreedily(
    samples,
    computeCutMerit,
    (a, b) => a.char === b.char && claimSameInk(a, b),
  );
  return selectGreedily(cleanestCuts, (sample) => computeCharacterMerit(sample, targets), claimSameInk);
}

/** Decides which characters are on the page, targets or not. No two of the result claim the same ink. */
export function selectSamples(
  readings: readonly Reading[],
  targets: readonly string[],
  page: Page,
): Sample[] {
  const selectWithPrior = (getPrior: (sample: Sample) => number) =>
    removeOverlaps(rejectRuleFragments(chooseCandidates(readings, getPrior), page), targets);
  const getTargetPrior = ({ char }: Sample) => (targets.includes(char) ? TARGET_PRIOR : 1);

  const characterGlyphs = new Set(selectWithPrior(getTargetPrior).map((sample) => sample.glyph));
  const candidatesByChar = groupBy(
    readings.filter(({ glyph }) => characterGlyphs.has(glyph)).flatMap((reading) => reading.candidates),
    (candidate) => candidate.char,
  );
  return selectWithPrior((sample) => {
    const copies = candidatesByChar.get(sample.char)?.filter((copy) => !claimSameInk(copy, sample)) ?? [];
    const expectedCopyCount = computeSum(copies.map((copy) => copy.confidence));
    return getTargetPrior(sample) * (1 + COPY_PRIOR * Math.max(0, expectedCopyCount - MIN_COPY_COUNT));
  });
}
