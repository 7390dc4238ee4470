import type {
  BookSubScores,
  BookTask,
  CharacterError,
  CharacterMatch,
  HandwritingSubScores,
  ReadingLogEntry,
  ReadingSubScores,
  Report,
} from '../entities';
import { getTaskEndTime, listRequiredDates, listTaskDates, type TaskSchedule } from '../taskSchedule';

// Sub-scores are rounded before they are combined, so an overall score can be checked from the screen.
// Weights are in tenths, which keeps a sum that ends in .5 exact in floating point.

const FLUENCY_PENALTY_PER_PAUSE = 5;

export type LogSummary = NonNullable<Report['logSummary']>;
export type LogTarget = TaskSchedule & Pick<BookTask, 'dailyMinutes'>;
export type LoggedDay = Pick<ReadingLogEntry, 'date' | 'minutes'>;

function toPercent(count: number, total: number): number {
  return Math.round((100 * count) / total);
}

export function computeReadingSubScores(
  characterCount: number,
  errors: readonly CharacterError[],
  pauseCount: number,
): ReadingSubScores {
  const coveredCount = characterCount - errors.filter((error) => error.kind === 'missing').length;
  const correctCount = coveredCount - errors.filter((error) => error.kind === 'wrong').length;
  return {
    accuracy: toPercent(correctCount, characterCount),
    fluency: Math.max(0, 100 - FLUENCY_PENALTY_PER_PAUSE * pauseCount),
    completeness: toPercent(coveredCount, characterCount),
  };
}

export function computeReadingScore({ accuracy, fluency, completeness }: ReadingSubScores): number {
  return Math.round((5 * accuracy + 2 * fluency + 3 * completeness) / 10);
}

/** A target without a match counts 0 in each mean. */
export function computeHandwritingSubScores(
  targetCount: number,
  matches: readonly CharacterMatch[],
): HandwritingSubScores {
  const computeMean = (key: keyof HandwritingSubScores) =>
    Math.round(matches.reduce((sum, match) => sum + match[key], 0) / targetCount);
  return {
    stroke: computeMean('stroke'),
    structure: computeMean('structure'),
    neatness: computeMean('neatness'),
  };
}

/** Accepts the sub-scores of a page or of one `CharacterMatch`. */
export function computeHandwritingScore({ stroke, structure, neatness }: HandwritingSubScores): number {
  return Math.round((stroke + structure + neatness) / 3);
}

/** A day met on a date that is not required still counts, up to the number of required days. */
export function summarizeLog(task: LogTarget, entries: readonly LoggedDay[]): LogSummary {
  const taskDates = new Set(listTaskDates(task));
  const taskDayCount = listRequiredDates(task).length;
  const metEntries = entries.filter(
    (entry) => taskDates.has(entry.date) && entry.minutes >= task.dailyMinutes,
  );
  return {
    metDayCount: Math.min(metEntries.length, taskDayCount),
    taskDayCount,
    finalAt: getTaskEndTime(task),
  };
}

export function computeBookSubScores(logSummary: LogSummary, relevance: number): BookSubScores {
  return { logCompletion: toPercent(logSummary.metDayCount, logSummary.taskDayCount), relevance };
}

export function computeBookScore({ logCompletion, relevance }: BookSubScores): number {
  return Math.round((6 * logCompletion + 4 * relevance) / 10);
}
