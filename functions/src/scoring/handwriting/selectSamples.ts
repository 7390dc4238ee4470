import type { Page } from './page';
import type { Reading, Sample } from './readings';
import { computeOverlap } from './rectangle';
import { rejectRuleFragments } from './ruleFragments';
import { computeSum } from './statistics';

/** The child was asked to write the targets, so one is this many times likelier than another character. */
const TARGET_PRIOR = 4;
/** Each other copy on the page adds this to a character's prior: among nine 文, a doubtful 又 is a tenth. */
const COPY_PRIOR = 12;
/** The log-odds that a candidate loses per unit of shape error. */
const SHAPE_WEIGHT = 3;
/** Assumed for a character without stroke data. */
const DEFAULT_SHAPE_ERROR = 3;
/** The less sure the recognizer is, the closer the ink must lie to the model form. */
const MAX_SHAPE_ERROR = { atCertainty: 3.9, perDecade: 0.6 };
const MAX_OVERLAP = 0.4;

/** About 2.4 for ordinary handwriting, and 4 for ink that is not this character at all. */
export function getShapeError({ fit }: Sample): number {
  return fit ? (fit.strokeError + fit.layoutError) / 2 : DEFAULT_SHAPE_ERROR;
}

/** Positive when the recognizer and the model form together support the sample. */
export function computeSupport(sample: Sample): number {
  const maxError = MAX_SHAPE_ERROR.atCertainty + MAX_SHAPE_ERROR.perDecade * Math.log10(sample.confidence);
  return maxError - getShapeError(sample);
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

/** Of samples that claim the same ink, keeps the one that explains the most: 像 rather than its 象. */
function removeOverlaps(samples: readonly Sample[], targets: readonly string[]): Sample[] {
  const computeMerit = (sample: Sample) =>
    2 * Math.log(sample.glyph.pixelCount) +
    computeSupport(sample) +
    Math.log(Math.min(1, computeSupport(sample))) +
    (targets.includes(sample.char) ? 0.5 : 0);
  const selected: Sample[] = [];
  for (const sample of [...samples].sort((a, b) => computeMerit(b) - computeMerit(a))) {
    const isFree = selected.every(
      ({ glyph }) => computeOverlap(glyph.bounds, sample.glyph.bounds) < MAX_OVERLAP,
    );
    if (isFree) selected.push(sample);
  }
  return selected;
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
  const provisionalSamples = selectWithPrior(getTargetPrior);
  return selectWithPrior((sample) => {
    const copies = provisionalSamples.filter(
      ({ char, glyph }) => char === sample.char && computeOverlap(glyph.bounds, sample.glyph.bounds) === 0,
    );
    // One other copy says little: both may be misreadings, or the page may hold each target once.
    const copyCount = Math.max(0, computeSum(copies.map((copy) => copy.confidence)) - 1);
    return getTargetPrior(sample) + COPY_PRIOR * copyCount;
  });
}
