import { createBlankReport } from '../functions/src/submissions/reports';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/domain/durations';
import {
  getSubmissionId,
  getWorkId,
  type BookTask,
  type Flower,
  type ReadAloudTask,
  type ReadingEvidence,
  type ReadingLog,
  type ReadingLogEntry,
  type Reminder,
  type Report,
  type SchoolClass,
  type Student,
  type Submission,
  type TaskProgress,
} from '../src/domain/entities';
import { assessEvidence } from '../src/domain/scoring/assessment';
import { summarizeTask, type TaskSummary, type WorkRecords } from '../src/domain/statistics/taskSummary';
import { getScoredCharacters } from '../src/domain/text';
import { fromShanghaiClock } from '../src/domain/time';

/** Entities with valid defaults for unit tests. They all belong to one teacher, class and task. */

export const NOW = fromShanghaiClock('2027-03-10T20:00');

/** 20 scored characters. */
export const POEM_TEXT = '床前明月光，疑是地上霜。\n举头望明月，低头思故乡。';

const CLASS_IDS = { classId: 'class', teacherId: 'teacher' };

const TASK_DEFAULTS = {
  ...CLASS_IDS,
  id: 'task',
  batchId: 'batch',
  title: '静夜思',
  libraryItemId: null,
  author: null,
  dynasty: null,
  startsAt: NOW - 4 * HOUR_MS,
  deadline: NOW + DAY_MS,
  endedAt: null,
  status: 'active',
  revision: 1,
  createdAt: NOW - 4 * HOUR_MS,
} as const;

function buildOwnership(studentId: string, taskId = 'task') {
  return { ...CLASS_IDS, id: getWorkId(taskId, studentId), taskId, studentId, parentUserId: 'parent' };
}

export function buildClass(overrides: Partial<SchoolClass> = {}): SchoolClass {
  return {
    id: 'class',
    teacherId: 'teacher',
    schoolId: 'school',
    grade: 3,
    number: 2,
    name: '三年级2班',
    color: 'mint',
    schoolYear: 2026,
    inviteCode: 'ABC234',
    inviteActive: true,
    expectedNames: [],
    createdAt: 0,
    ...overrides,
  };
}

/** The name and its pinyin default to `id`, so students sort by id. */
export function buildStudent(id: string, overrides: Partial<Student> = {}): Student {
  return {
    ...CLASS_IDS,
    id,
    parentUserId: 'parent',
    name: id,
    namePinyin: id,
    className: '三年级2班',
    classColor: 'mint',
    grade: 3,
    flowersTotal: 0,
    joinedAt: 0,
    removed: false,
    consentAt: 0,
    consentVersion: 1,
    ...overrides,
  };
}

export function buildReadAloudTask(overrides: Partial<ReadAloudTask> = {}): ReadAloudTask {
  return { ...TASK_DEFAULTS, type: 'read_aloud', text: POEM_TEXT, pinyin: [], ...overrides };
}

export function buildBookTask(overrides: Partial<BookTask> = {}): BookTask {
  return {
    ...TASK_DEFAULTS,
    type: 'book_reading',
    title: '西游记',
    bookTitle: '西游记',
    chapterFrom: 1,
    chapterTo: 3,
    chapters: [],
    dailyMinutes: 20,
    ...overrides,
  };
}

export function buildSubmission(studentId: string, overrides: Partial<Submission> = {}): Submission {
  const { taskId = 'task', attempt = 1 } = overrides;
  const id = getSubmissionId(taskId, studentId, attempt);
  return {
    ...buildOwnership(studentId, taskId),
    id,
    attempt,
    requestId: `request-${id}`,
    type: 'read_aloud',
    taskTitle: TASK_DEFAULTS.title,
    mediaKeys: [`media-${id}`],
    readingLog: null,
    state: 'scoring',
    failureReason: null,
    needsTeacher: false,
    submittedAt: NOW - HOUR_MS + attempt * MINUTE_MS,
    ...overrides,
  };
}

/** `finalScore` follows from `aiScore` and `teacherScore`. */
export function buildReport(studentId: string, overrides: Partial<Report> = {}): Report {
  const { taskId = 'task', attempt = 1, aiScore = 90, teacherScore = null } = overrides;
  const submission = buildSubmission(studentId, { taskId, attempt });
  return {
    ...createBlankReport(submission, buildReadAloudTask()),
    aiScore,
    scoredAt: aiScore === null ? null : submission.submittedAt,
    teacherScore,
    reviewedAt: teacherScore === null ? null : submission.submittedAt + 1,
    finalScore: teacherScore ?? aiScore,
    ...overrides,
  };
}

/** Returns a report of `POEM_TEXT` whose scores and errors the real formulas derive from `heard`. */
export function buildReadingReport(
  studentId: string,
  heard: Partial<ReadingEvidence>,
  overrides: Partial<Report> = {},
): Report {
  const evidence: ReadingEvidence = {
    type: 'read_aloud',
    durationMs: 12_000,
    startOffsetsMs: getScoredCharacters(POEM_TEXT).map((_, index) => 500 * index),
    wrongIndexes: [],
    missingIndexes: [],
    extraIndexes: [],
    pauses: [],
    ...heard,
  };
  const task = buildReadAloudTask();
  const assessment = assessEvidence({ task, evidence, logEntries: [], previousReport: null });
  return buildReport(studentId, { ...assessment, evidence, model: 'test', ...overrides });
}

export function buildFlower(studentId: string, overrides: Partial<Flower> = {}): Flower {
  const ownership = buildOwnership(studentId, overrides.taskId);
  return { ...ownership, taskTitle: TASK_DEFAULTS.title, createdAt: NOW, ...overrides };
}

export function buildProgress(studentId: string, overrides: Partial<TaskProgress> = {}): TaskProgress {
  return { ...buildOwnership(studentId, overrides.taskId), ...overrides };
}

export function buildReadingLog(
  studentId: string,
  entries: (Pick<ReadingLogEntry, 'date' | 'minutes'> & Partial<ReadingLogEntry>)[],
): ReadingLog {
  return {
    ...buildOwnership(studentId),
    entries: entries.map((entry) => ({
      note: '',
      loggedAt: fromShanghaiClock(`${entry.date}T19:00`),
      late: false,
      offline: false,
      ...entry,
    })),
  };
}

export function buildReminder(studentIds: string[], sentAt = NOW): Reminder {
  return { ...CLASS_IDS, id: `reminder-${sentAt}`, taskId: 'task', studentIds, sentAt };
}

/** Adds a scored submission for each report. `submissions` lists those that have no report. */
export function buildWorkRecords({
  reports = [],
  submissions = [],
  ...otherRecords
}: Partial<WorkRecords> = {}): WorkRecords {
  const scoredSubmissions = reports.map(({ studentId, taskId, attempt, submittedAt }) =>
    buildSubmission(studentId, { taskId, attempt, submittedAt, state: 'scored' }),
  );
  return {
    submissions: [...scoredSubmissions, ...submissions],
    reports,
    flowers: [],
    progress: [],
    readingLogs: [],
    ...otherRecords,
  };
}

/** Summarizes `records` for a class whose students are `studentIds`. */
export function buildSummary(studentIds: string[], records: Partial<WorkRecords> = {}): TaskSummary {
  const students = studentIds.map((id) => buildStudent(id));
  return summarizeTask(students, buildWorkRecords(records));
}
