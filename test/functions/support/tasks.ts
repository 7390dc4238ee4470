import { randomUUID } from 'node:crypto';

import type { CallRequest } from '../../../src/domain/calls';
import type { TaskContent } from '../../../src/domain/calls/tasks';
import type { MediaContentType } from '../../../src/domain/media';
import { fromShanghaiClock, toDateKey } from '../../../src/domain/time';
import { POEM_TEXT } from '../../builders';
import { createClass, joinClass, type TestClass, type TestStudent } from './classes';
import type { TestServer } from './TestServer';

/** A task from `START_TIME` to this deadline has five task days. */
export const DEADLINE = fromShanghaiClock('2027-03-05T21:00');
export const FILE_BYTES = new Uint8Array([1, 2, 3, 4]);

const SOURCE_FIELDS = { libraryItemId: null, author: null, dynasty: null };

export const POEM_CONTENT = {
  ...SOURCE_FIELDS,
  type: 'read_aloud',
  title: '静夜思',
  text: POEM_TEXT,
  pinyin: null,
} satisfies TaskContent;

export const HANDWRITING_CONTENT = {
  ...SOURCE_FIELDS,
  type: 'handwriting',
  title: '生字',
  targetChars: '春风',
  pinyin: null,
} satisfies TaskContent;

export const BOOK_CONTENT = {
  ...SOURCE_FIELDS,
  type: 'book_reading',
  title: '读西游记',
  bookTitle: '西游记',
  chapterFrom: 1,
  chapterTo: 3,
  chapters: [],
  dailyMinutes: 20,
  keyTerms: { rangeTerms: ['孙悟空', '花果山', '水帘洞'], bookTerms: ['唐僧', '猪八戒', '取经'] },
} satisfies TaskContent;

/** One student and one task of that student's class. */
export type Assignment = TestClass & TestStudent & { taskId: string };

type PublishOverrides = Partial<CallRequest<'publishTasks'>>;

export function buildPublishRequest(
  classId: string,
  overrides: PublishOverrides = {},
): CallRequest<'publishTasks'> {
  return {
    requestId: randomUUID(),
    classIds: [classId],
    content: POEM_CONTENT,
    startsAt: null,
    deadline: DEADLINE,
    ...overrides,
  };
}

export function buildCorrectionRequest(
  taskId: string,
  overrides: Partial<CallRequest<'correctTask'>> = {},
): CallRequest<'correctTask'> {
  const content = { ...POEM_CONTENT, text: '白日依山尽' };
  return { requestId: randomUUID(), taskId, content, startsAt: null, deadline: DEADLINE, ...overrides };
}

export async function publishTask(
  server: TestServer,
  { teacherId, classId }: TestClass,
  overrides?: PublishOverrides,
): Promise<string> {
  const {
    taskIds: [taskId = ''],
  } = await server.call('publishTasks', teacherId, buildPublishRequest(classId, overrides));
  return taskId;
}

/** Creates a teacher, a class, the student 小明 and a task. */
export async function createAssignment(
  server: TestServer,
  overrides?: PublishOverrides,
): Promise<Assignment> {
  const schoolClass = await createClass(server);
  const student = await joinClass(server, schoolClass, '小明');
  return { ...schoolClass, ...student, taskId: await publishTask(server, schoolClass, overrides) };
}

/** Adds a student to the class of `assignment` and returns the same task for that student. */
export async function addClassmate(
  server: TestServer,
  assignment: Assignment,
  childName = '小红',
  existingParentId?: string,
): Promise<Assignment> {
  return { ...assignment, ...(await joinClass(server, assignment, childName, existingParentId)) };
}

export async function uploadFile(
  server: TestServer,
  parentUserId: string,
  contentType: MediaContentType = 'audio/mp4',
): Promise<string> {
  const { key } = await server.call('createUpload', parentUserId, {
    contentType,
    byteCount: FILE_BYTES.length,
  });
  server.ports.mediaStore.files.set(key, FILE_BYTES);
  return key;
}

type SubmissionRequest = CallRequest<'scoreSubmission'>;

/** Uploads a recording, unless `overrides` has `mediaKeys`, and returns the request that submits it. */
export async function prepareSubmission(
  server: TestServer,
  { parentUserId, taskId, studentId }: Assignment,
  overrides: Partial<SubmissionRequest> = {},
): Promise<SubmissionRequest> {
  const mediaKeys = overrides.mediaKeys ?? [await uploadFile(server, parentUserId)];
  return { requestId: randomUUID(), taskId, taskRevision: 1, studentId, ...overrides, mediaKeys };
}

/** Resolves to the submission id. */
export async function submitWork(
  server: TestServer,
  assignment: Assignment,
  overrides?: Partial<SubmissionRequest>,
): Promise<string> {
  const request = await prepareSubmission(server, assignment, overrides);
  return (await server.call('scoreSubmission', assignment.parentUserId, request)).submissionId;
}

export async function submitAndScore(server: TestServer, assignment: Assignment): Promise<string> {
  const submissionId = await submitWork(server, assignment);
  await server.runJob(submissionId);
  return submissionId;
}

/** By default, logs today as a day that meets the target of `BOOK_CONTENT`. */
export function saveLog(
  server: TestServer,
  { parentUserId, taskId, studentId }: Assignment,
  overrides: Partial<CallRequest<'saveReadingLog'>> = {},
): Promise<null> {
  const entry = { date: toDateKey(server.now), minutes: BOOK_CONTENT.dailyMinutes, note: '', queuedAt: null };
  return server.call('saveReadingLog', parentUserId, { taskId, studentId, ...entry, ...overrides });
}

/** With no `review`, clears the teacher's review. */
export function reviewWork(
  server: TestServer,
  { teacherId }: Assignment,
  submissionId: string,
  review: Partial<CallRequest<'reviewSubmission'>> = {},
): Promise<null> {
  return server.call('reviewSubmission', teacherId, {
    submissionId,
    teacherScore: null,
    teacherComment: '',
    corrections: [],
    ...review,
  });
}

export function setFlower(
  server: TestServer,
  { teacherId, taskId, studentId }: Assignment,
  on: boolean,
): Promise<null> {
  return server.call('toggleFlower', teacherId, { taskId, studentIds: [studentId], on });
}

export function sendReminder(
  server: TestServer,
  { teacherId, taskId }: Assignment,
  overrides: Partial<CallRequest<'remindStudents'>> = {},
) {
  return server.call('remindStudents', teacherId, {
    requestId: randomUUID(),
    taskId,
    studentIds: null,
    ...overrides,
  });
}

export function endTask(server: TestServer, { teacherId, taskId }: Assignment): Promise<null> {
  return server.call('endTask', teacherId, { taskId });
}

export function extendDeadline(
  server: TestServer,
  { teacherId, taskId }: Assignment,
  deadline: number,
): Promise<null> {
  return server.call('extendDeadline', teacherId, { taskId, deadline });
}
