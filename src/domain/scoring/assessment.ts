import type {
  BookTask,
  CharacterError,
  Evidence,
  HandwritingEvidence,
  HandwritingTask,
  ReadAloudTask,
  ReadingEvidence,
  ReadingSubScores,
  Report,
  SubScores,
} from '../entities';
import { getCorrectedErrors } from '../reports';
import { getScoredCharacters } from '../text';
import { composeHandwritingComment, composeReadingComment, composeRetellingComment } from './comments';
import {
  computeBookScore,
  computeBookSubScores,
  computeHandwritingScore,
  computeHandwritingSubScores,
  computeReadingScore,
  computeReadingSubScores,
  summarizeLog,
  type LoggedDay,
  type LogSummary,
  type LogTarget,
} from './formulas';

/** The fields of a `Report` that the formulas derive from its evidence. */
export interface Assessment {
  aiScore: number;
  subScores: SubScores;
  errors: CharacterError[];
  comment: string;
  logSummary: LogSummary | null;
}

/** The fields of a `Task` that scoring reads. */
export type AssessedTask =
  | Pick<ReadAloudTask, 'type' | 'text'>
  | Pick<HandwritingTask, 'type' | 'targetChars'>
  | (Pick<BookTask, 'type'> & LogTarget);

export interface AssessmentInput {
  task: AssessedTask;
  evidence: Evidence;
  /** Read for book tasks only. */
  logEntries: readonly LoggedDay[];
  /** The report of the same student's latest earlier attempt. */
  previousReport: Pick<Report, 'subScores'> | null;
}

export function assessEvidence({ task, evidence, logEntries, previousReport }: AssessmentInput): Assessment {
  const previousSubScores = previousReport?.subScores ?? null;
  if (task.type === 'read_aloud' && evidence.type === 'read_aloud') {
    return assessReading(task.text, evidence, previousSubScores);
  }
  if (task.type === 'handwriting' && evidence.type === 'handwriting') {
    return assessHandwriting(task.targetChars, evidence, previousSubScores);
  }
  if (task.type === 'book_reading' && evidence.type === 'book_reading') {
    return {
      ...assessBookLog(task, logEntries, evidence.relevance),
      errors: [],
      comment: composeRetellingComment(evidence, previousSubScores),
    };
  }
  throw new Error(`evidence.type "${evidence.type}" does not match task.type "${task.type}"`);
}

/**
 * Returns the fields of a book report that change with a later log entry or a changed schedule.
 * The comment describes only the retelling, so it stays valid.
 */
export function assessBookLog(
  task: LogTarget,
  logEntries: readonly LoggedDay[],
  relevance: number,
): Pick<Assessment, 'aiScore' | 'subScores' | 'logSummary'> {
  const logSummary = summarizeLog(task, logEntries);
  const subScores = computeBookSubScores(logSummary, relevance);
  return { aiScore: computeBookScore(subScores), subScores, logSummary };
}

/** Applies the reading formula to the teacher's verdicts. Returns null without reading evidence. */
export function computeCorrectedReading(
  report: Pick<Report, 'text' | 'errors' | 'corrections' | 'evidence'>,
): { score: number; subScores: ReadingSubScores } | null {
  if (report.evidence?.type !== 'read_aloud') return null;
  const subScores = computeReadingSubScores(
    getScoredCharacters(report.text).length,
    getCorrectedErrors(report),
    report.evidence.pauses.length,
  );
  return { score: computeReadingScore(subScores), subScores };
}

function assessReading(
  text: string,
  evidence: ReadingEvidence,
  previousSubScores: SubScores | null,
): Assessment {
  const characters = getScoredCharacters(text);
  const toErrors = (kind: CharacterError['kind'], indexes: number[]) =>
    indexes.map((index) => ({ char: characters[index] ?? '', kind, index }));
  const errors = [
    ...toErrors('extra', evidence.extraIndexes),
    ...toErrors('wrong', evidence.wrongIndexes),
    ...toErrors('missing', evidence.missingIndexes),
  ].sort((a, b) => a.index - b.index);
  const subScores = computeReadingSubScores(characters.length, errors, evidence.pauses.length);
  const comment = composeReadingComment(text, evidence, subScores, previousSubScores);
  return { aiScore: computeReadingScore(subScores), subScores, errors, comment, logSummary: null };
}

function assessHandwriting(
  targetChars: string,
  evidence: HandwritingEvidence,
  previousSubScores: SubScores | null,
): Assessment {
  const targets = [...targetChars];
  const matchedIndexes = new Set(evidence.matches.map((match) => match.index));
  const errors = targets
    .map((char, index): CharacterError => ({ char, kind: 'illegible', index }))
    .filter((error) => !matchedIndexes.has(error.index));
  const subScores = computeHandwritingSubScores(targets.length, evidence.matches);
  const comment = composeHandwritingComment({ targets, evidence, errors, subScores, previousSubScores });
  return { aiScore: computeHandwritingScore(subScores), subScores, errors, comment, logSummary: null };
}
