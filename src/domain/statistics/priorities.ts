import { getScoreBand } from '../bands';
import { isScoredReport, type ScoredReport } from '../reports';
import { getScoredCharacters } from '../text';
import type { Baselines } from './baselines';
import { getAttemptState, isResubmittedAfterReview, isReviewed, type SubmittedWork } from './studentWork';

/** A reading stopped halfway when its last covered character is within this share of the text. */
const MAX_STOPPED_SHARE = 0.75;
/** At this accuracy the formula can still give a total of 90, which is "excellent". */
const MAX_LOW_ACCURACY = 80;
const MIN_ILLEGIBLE_SHARE = 0.25;
const MAX_OFF_TOPIC_RELEVANCE = 20;
const MIN_POINTS_BELOW_BASELINE = 15;

export type PriorityReason =
  | { kind: 'unscored' }
  | { kind: 'resubmitted' }
  | { kind: 'stoppedHalfway'; readCount: number; characterCount: number }
  | { kind: 'lowAccuracy'; accuracy: number }
  | { kind: 'looksPrinted' }
  | { kind: 'illegible'; illegibleCount: number; characterCount: number }
  | { kind: 'offTopic' }
  | { kind: 'belowOwnAverage'; drop: number; average: number }
  | { kind: 'needsHelp' };

/** Most urgent first. */
const REASON_ORDER: readonly PriorityReason['kind'][] = [
  'unscored',
  'resubmitted',
  'stoppedHalfway',
  'lowAccuracy',
  'looksPrinted',
  'illegible',
  'offTopic',
  'belowOwnAverage',
  'needsHelp',
];

export interface Priority {
  work: SubmittedWork;
  /** Never empty; most urgent first. */
  reasons: PriorityReason[];
}

/** Returns the work to review first: by most urgent reason, then lowest score. Reviewed work is left out. */
export function listPriorities(submitted: readonly SubmittedWork[], baselines: Baselines): Priority[] {
  return submitted
    .map((work) => ({ work, reasons: listReasons(work, baselines.get(work.student.id)) }))
    .filter(({ reasons }) => reasons.length > 0)
    .sort((a, b) => getUrgencyIndex(a) - getUrgencyIndex(b) || getScore(a) - getScore(b));
}

function listReasons(work: SubmittedWork, baseline: number | undefined): PriorityReason[] {
  const { latestAttempt } = work;
  const reasons: PriorityReason[] = [];
  if (getAttemptState(latestAttempt) === 'needsTeacher') reasons.push({ kind: 'unscored' });
  if (isResubmittedAfterReview(work)) reasons.push({ kind: 'resubmitted' });

  const { report } = latestAttempt;
  if (!report || !isScoredReport(report) || isReviewed(latestAttempt)) return reasons;

  const evidenceReason = findEvidenceReason(report);
  if (evidenceReason) reasons.push(evidenceReason);
  // A book's total mostly counts log days, including future ones, so a low total is no reason to listen.
  if (report.type === 'book_reading') return reasons;

  if (baseline !== undefined && baseline - report.finalScore >= MIN_POINTS_BELOW_BASELINE) {
    reasons.push({ kind: 'belowOwnAverage', drop: baseline - report.finalScore, average: baseline });
  }
  if (reasons.length === 0 && getScoreBand(report.finalScore) === 'needsHelp') {
    reasons.push({ kind: 'needsHelp' });
  }
  return reasons;
}

function findEvidenceReason({ text, evidence, subScores }: ScoredReport): PriorityReason | null {
  const characterCount = getScoredCharacters(text).length;
  switch (evidence?.type) {
    case 'read_aloud': {
      const readCount = countCharactersBeforeStop(characterCount, evidence.missingIndexes);
      if (readCount <= MAX_STOPPED_SHARE * characterCount) {
        return { kind: 'stoppedHalfway', readCount, characterCount };
      }
      return subScores && 'accuracy' in subScores && subScores.accuracy <= MAX_LOW_ACCURACY
        ? { kind: 'lowAccuracy', accuracy: subScores.accuracy }
        : null;
    }
    case 'handwriting': {
      if (evidence.looksPrinted) return { kind: 'looksPrinted' };
      const illegibleCount = characterCount - evidence.matches.length;
      return illegibleCount >= MIN_ILLEGIBLE_SHARE * characterCount
        ? { kind: 'illegible', illegibleCount, characterCount }
        : null;
    }
    case 'book_reading':
      return evidence.relevance <= MAX_OFF_TOPIC_RELEVANCE ? { kind: 'offTopic' } : null;
    default:
      return null;
  }
}

/** Returns the length of the text without its trailing run of missing characters. */
function countCharactersBeforeStop(characterCount: number, missingIndexes: readonly number[]): number {
  const missing = new Set(missingIndexes);
  let readCount = characterCount;
  while (missing.has(readCount - 1)) readCount -= 1;
  return readCount;
}

function getUrgencyIndex({ reasons }: Priority): number {
  return Math.min(...reasons.map(({ kind }) => REASON_ORDER.indexOf(kind)));
}

function getScore({ work }: Priority): number {
  return work.countedReport?.finalScore ?? 0;
}
