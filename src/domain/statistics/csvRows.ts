import { getScoreBand, type ScoreBand } from '../bands';
import type { CsvCell } from '../csv';
import type { Task } from '../entities';
import { isProvisionalScore } from '../results';
import { summarizeLog } from '../scoring/formulas';
import { getSubScore, SUB_SCORE_NAMES, type SubScoreName } from '../subScores';
import { toDateKey, toShanghaiClock, type EpochMs } from '../time';
import { getBoardState, type BoardState } from './board';
import type { ClassStatistics } from './classStatistics';
import { listMissedCharacters } from './missedCharacters';
import type { StudentWork } from './studentWork';
import type { TaskSummary } from './taskSummary';

type ColumnName =
  | 'name'
  | 'state'
  | 'finalScore'
  | 'band'
  | 'aiScore'
  | 'teacherScore'
  | 'missedCharacters'
  | 'metDayCount'
  | 'attemptCount'
  | 'submittedAt'
  | 'flowerCount'
  | 'teacherComment'
  | 'completionPercent'
  | 'averageScore';

/** Returns the text of a catalogue key in the user's language. */
export type TranslateLabel = (
  key:
    | `statistics.csv.${ColumnName}`
    | `live.states.${BoardState}`
    | 'reports.provisional'
    | `common.bands.${ScoreBand}`
    | `common.subScores.${SubScoreName}`,
) => string;

interface Column {
  header: string;
  getCell: (work: StudentWork) => CsvCell | undefined;
}

/** Returns a header row, then one row per student in name order. */
export function buildTaskCsvRows(
  task: Task,
  summary: TaskSummary,
  now: EpochMs,
  translate: TranslateLabel,
): CsvCell[][] {
  const defineColumn = (name: ColumnName, getCell: Column['getCell']): Column => ({
    header: translate(`statistics.csv.${name}`),
    getCell,
  });
  const columns: Column[] = [
    defineColumn('name', (work) => work.student.name),
    defineColumn('state', (work) => formatState(work, now, translate)),
    defineColumn('finalScore', (work) => work.countedReport?.finalScore),
    defineColumn(
      'band',
      ({ countedReport }) =>
        countedReport && translate(`common.bands.${getScoreBand(countedReport.finalScore)}`),
    ),
    defineColumn('aiScore', (work) => work.countedReport?.aiScore),
    defineColumn('teacherScore', (work) => work.countedReport?.teacherScore),
    ...SUB_SCORE_NAMES[task.type].map((name) => ({
      header: translate(`common.subScores.${name}`),
      getCell: (work: StudentWork) => work.countedReport && getSubScore(work.countedReport, name),
    })),
    task.type === 'book_reading'
      ? defineColumn('metDayCount', (work) => summarizeLog(task, work.readingLog?.entries ?? []).metDayCount)
      : defineColumn('missedCharacters', formatMissedCharacters),
    defineColumn('attemptCount', (work) => work.attempts.length),
    defineColumn('submittedAt', formatSubmissionTime),
    defineColumn('flowerCount', (work) => (work.flower ? 1 : 0)),
    defineColumn('teacherComment', (work) => work.countedReport?.teacherComment),
  ];
  return [
    columns.map((column) => column.header),
    ...summary.roster.map((work) => columns.map((column) => column.getCell(work) ?? null)),
  ];
}

/** Returns a student-by-task table of scores, followed by each task's average and completion. */
export function buildTermCsvRows(
  { taskTotals, roster }: ClassStatistics,
  translate: TranslateLabel,
): CsvCell[][] {
  const averageLabel = translate('statistics.csv.averageScore');
  const completionLabel = translate('statistics.csv.completionPercent');
  return [
    [
      translate('statistics.csv.name'),
      ...taskTotals.map(({ task }) => `${task.title} (${toDateKey(task.startsAt)})`),
      averageLabel,
      completionLabel,
      translate('statistics.csv.flowerCount'),
    ],
    ...roster.map(({ student, scoredResults, averageScore, completionPercent, flowerCount }) => {
      const scores = new Map(scoredResults.map(({ task, score }) => [task.id, score]));
      const scoreCells = taskTotals.map(({ task }) => scores.get(task.id) ?? null);
      return [student.name, ...scoreCells, averageScore, completionPercent, flowerCount];
    }),
    [averageLabel, ...taskTotals.map((totals) => totals.averageScore)],
    [completionLabel, ...taskTotals.map((totals) => totals.completionPercent)],
  ];
}

function formatState(work: StudentWork, now: EpochMs, translate: TranslateLabel): string {
  const state = getBoardState(work, now);
  const isProvisional = work.countedReport !== null && isProvisionalScore(work.countedReport, now);
  return translate(state === 'scored' && isProvisional ? 'reports.provisional' : `live.states.${state}`);
}

function formatMissedCharacters({ countedReport }: StudentWork): string | null {
  if (!countedReport) return null;
  return [...new Set(listMissedCharacters(countedReport).map((error) => error.char))].join(' ');
}

function formatSubmissionTime({ latestAttempt }: StudentWork): string | null {
  return latestAttempt && toShanghaiClock(latestAttempt.submission.submittedAt).format('YYYY-MM-DD HH:mm');
}
