import { getScoreBand, type ScoreBand } from '../bands';
import { matchesStudentSearch } from '../roster';
import { hasOpenedTask } from './board';
import type { StudentWork } from './studentWork';
import type { TaskSummary } from './taskSummary';

/** The orders that each tab offers. The first is its default. */
export const WORK_ORDERS = {
  submitted: ['newest', 'lowestScore', 'highestScore', 'name'],
  notSubmitted: ['name', 'unopenedFirst'],
} as const;

export type WorkTab = keyof typeof WORK_ORDERS;
export type WorkOrder = (typeof WORK_ORDERS)[WorkTab][number];

export interface WorkFilter {
  tab: WorkTab;
  order: WorkOrder;
  band: ScoreBand | null;
  searchText: string;
}

/** Work without a score is first under `lowestScore` and last under `highestScore`. */
const getScore = (work: StudentWork) => work.countedReport?.finalScore ?? -1;
const getSubmissionTime = (work: StudentWork) => work.latestAttempt?.submission.submittedAt ?? 0;

/** The summary's lists are in name order and the sort is stable, so ties stay in name order. */
const COMPARATORS: Record<WorkOrder, (a: StudentWork, b: StudentWork) => number> = {
  newest: (a, b) => getSubmissionTime(b) - getSubmissionTime(a),
  lowestScore: (a, b) => getScore(a) - getScore(b),
  highestScore: (a, b) => getScore(b) - getScore(a),
  unopenedFirst: (a, b) => Number(hasOpenedTask(a)) - Number(hasOpenedTask(b)),
  name: () => 0,
};

export function filterWork(
  summary: TaskSummary,
  { tab, order, band, searchText }: WorkFilter,
): StudentWork[] {
  const isInBand = ({ countedReport }: StudentWork) =>
    band === null || (countedReport !== null && getScoreBand(countedReport.finalScore) === band);
  return summary[tab]
    .filter((work) => isInBand(work) && matchesStudentSearch(work.student, searchText))
    .sort(COMPARATORS[order]);
}
