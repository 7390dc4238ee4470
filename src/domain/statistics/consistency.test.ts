import fc from 'fast-check';

import {
  buildReadAloudTask,
  buildReport,
  buildStudent,
  buildSubmission,
  buildWorkRecords,
  NOW,
} from '../../../test/builders';
import { SCORE_BANDS } from '../bands';
import { getBoardState } from './board';
import { summarizeClass } from './classStatistics';
import { buildTaskCsvRows } from './csvRows';
import type { StudentWork } from './studentWork';
import { countSubmitted, summarizeTask } from './taskSummary';
import { filterWork, type WorkFilter } from './workLists';

const SEED = 20270310;
const RUN_COUNT = 300;
const STUDENT_IDS = ['a', 'b', 'c', 'd', 'e', 'f'];
const SUBMITTED_STATES = ['scoring', 'scored', 'needsTeacher'];
const task = buildReadAloudTask();

/** The reference model: plain counters that share no code with the functions under test. */
interface ModelStudent {
  id: string;
  removed: boolean;
  attempts: { aiScore: number | null; teacherScore: number | null; hasFailed: boolean }[];
}

const operationArbitrary = fc.record({
  kind: fc.constantFrom('submit', 'submit', 'score', 'score', 'fail', 'override', 'clear', 'toggleRemoved'),
  studentId: fc.constantFrom(...STUDENT_IDS),
  attemptIndex: fc.nat(2),
  score: fc.nat(100),
});
type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function applyOperation(student: ModelStudent, { kind, attemptIndex, score }: Operation): void {
  if (kind === 'toggleRemoved') student.removed = !student.removed;
  if (kind === 'submit' && !student.removed && student.attempts.length < 3) {
    student.attempts.push({ aiScore: null, teacherScore: null, hasFailed: false });
  }
  const attempt = student.attempts[attemptIndex % student.attempts.length];
  if (!attempt) return;
  if (kind === 'score') attempt.aiScore ??= score;
  if (kind === 'fail') attempt.hasFailed = true;
  if (kind === 'override') attempt.teacherScore = score;
  if (kind === 'clear') attempt.teacherScore = null;
}

function getExpectedScore({ attempts }: ModelStudent): number | null {
  return attempts.flatMap((attempt) => attempt.teacherScore ?? attempt.aiScore ?? []).at(-1) ?? null;
}

/** Returns the documents that the server would hold for `model`. */
function buildDocuments(model: ModelStudent[]) {
  const attempts = model.flatMap(({ id, attempts }) =>
    attempts.map((attempt, index) => ({
      ...attempt,
      id,
      attempt: index + 1,
      isScored: attempt.aiScore !== null || attempt.teacherScore !== null,
    })),
  );
  return {
    students: model.map(({ id, removed }) => buildStudent(id, { removed })),
    submittedStudentIds: attempts.map(({ id }) => id),
    submissions: attempts.map(({ id, attempt, isScored, hasFailed }) => {
      const unscoredState = hasFailed ? 'failed' : 'scoring';
      const state = isScored ? 'scored' : unscoredState;
      return buildSubmission(id, { attempt, state, needsTeacher: hasFailed });
    }),
    reports: attempts
      .filter(({ isScored, hasFailed }) => isScored || hasFailed)
      .map(({ id, attempt, aiScore, teacherScore }) => buildReport(id, { attempt, aiScore, teacherScore })),
  };
}

const shuffleItems = <Item>(items: Item[]) => fc.shuffledSubarray(items, { minLength: items.length });

const scenarioArbitrary = fc.array(operationArbitrary, { maxLength: 80, size: 'max' }).chain((operations) => {
  const model = STUDENT_IDS.map((id) => {
    const student: ModelStudent = { id, removed: false, attempts: [] };
    for (const operation of operations) if (operation.studentId === id) applyOperation(student, operation);
    return student;
  });
  const { students, submissions, reports, submittedStudentIds } = buildDocuments(model);
  return fc.record({
    roster: fc.constant(model.filter((student) => !student.removed)),
    submittedStudentIds: fc.constant(submittedStudentIds),
    students: shuffleItems(students),
    submissions: shuffleItems(submissions),
    reports: shuffleItems(reports),
  });
});

const caseArbitrary = scenarioArbitrary.map((scenario) => {
  const { roster, students, submissions, reports } = scenario;
  return {
    ...scenario,
    summary: summarizeTask(students, { ...buildWorkRecords(), submissions, reports }),
    expectedSubmittedIds: roster.filter(({ attempts }) => attempts.length > 0).map(({ id }) => id),
    expectedScores: roster.flatMap((student) => getExpectedScore(student) ?? []).sort((a, b) => b - a),
  };
});
type TestCase = typeof caseArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function assertProperty(check: (testCase: TestCase) => void): void {
  fc.assert(fc.property(caseArbitrary, check), { seed: SEED, numRuns: RUN_COUNT });
}

const listIds = (works: StudentWork[]) => works.map((work) => work.student.id);
const NO_FILTER: WorkFilter = { tab: 'submitted', order: 'name', band: null, searchText: '' };

describe('under any order of submissions, scores, overrides and removals', () => {
  test('the header shows the completion, average and top three of the counted scores', () => {
    assertProperty(({ summary, roster, expectedScores }) => {
      const sum = expectedScores.reduce((total, score) => total + score, 0);
      const scoredCount = expectedScores.length;
      expect(summary).toMatchObject({
        completionPercent: roster.length > 0 ? Math.round((100 * scoredCount) / roster.length) : null,
        averageScore: scoredCount > 0 ? Math.round((10 * sum) / scoredCount) / 10 : null,
        topScorers: expectedScores.slice(0, 3).map((finalScore) => ({ countedReport: { finalScore } })),
      });
    });
  });

  test('the two tabs partition the roster by who has an attempt', () => {
    assertProperty(({ summary, roster, expectedSubmittedIds }) => {
      const expectedOtherIds = roster.map(({ id }) => id).filter((id) => !expectedSubmittedIds.includes(id));
      expect(listIds(filterWork(summary, NO_FILTER))).toEqual(expectedSubmittedIds);
      expect(listIds(filterWork(summary, { ...NO_FILTER, tab: 'notSubmitted' }))).toEqual(expectedOtherIds);
    });
  });

  test('each band of the chart filters the list to as many rows as it counts', () => {
    assertProperty(({ summary, expectedScores }) => {
      const rowCounts = SCORE_BANDS.map((band) => filterWork(summary, { ...NO_FILTER, band }).length);
      expect(rowCounts).toEqual(SCORE_BANDS.map((band) => summary.bandCounts[band]));
      expect(rowCounts.reduce((total, count) => total + count)).toBe(expectedScores.length);
    });
  });

  test('the board shows a submitted state for exactly the Submitted tab', () => {
    assertProperty(({ summary, expectedSubmittedIds }) => {
      const tiles = summary.roster.filter((work) => SUBMITTED_STATES.includes(getBoardState(work, NOW)));
      expect(listIds(tiles)).toEqual(expectedSubmittedIds);
    });
  });

  test('the task row counts the Submitted tab and the roster', () => {
    assertProperty(({ summary, students, submittedStudentIds }) => {
      expect(countSubmitted(students, submittedStudentIds)).toEqual({
        submittedCount: summary.submitted.length,
        studentCount: summary.roster.length,
      });
    });
  });

  test('the export has one row per student with the counted score', () => {
    assertProperty(({ summary, roster }) => {
      const [header = [], ...rows] = buildTaskCsvRows(task, summary, NOW, (key) => key);
      const scoreIndex = header.indexOf('statistics.csv.finalScore');
      expect(rows.map((row) => [row[0], row[scoreIndex]])).toEqual(
        roster.map((student) => [student.id, getExpectedScore(student)]),
      );
    });
  });

  test('class statistics repeat the totals of the header', () => {
    assertProperty(({ summary, students, reports }) => {
      const { completionPercent, averageScore, bandCounts } = summary;
      expect(summarizeClass([task], { students, reports, flowers: [] }, NOW).taskTotals).toMatchObject([
        { task, completionPercent, averageScore, bandCounts },
      ]);
    });
  });
});
