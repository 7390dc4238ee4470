import { buildOwnership } from '../../functions/src/database/ids';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/durations';
import { getWorkId, type BookTask, type Student, type Task } from '../../src/domain/entities';
import { listRequiredDates } from '../../src/domain/taskSchedule';
import { fromShanghaiClock, type EpochMs } from '../../src/domain/time';
import { SILENT_CLIP } from '../clips';
import type { Random } from '../pages/random';
import { storeAttempt } from '../seed/attempts';
import { requireDocument } from '../seed/documents';
import type { LocalBackend } from '../stack/localBackend';
import { createSample, readClip } from './samples';
import { createRandomFor, FEATURED_CHILD_NAME, getDifficulty } from './students';

const LOG_NOTES = [
  '石猴第一个跳进水帘洞，真勇敢',
  '和爸爸一起读的',
  '我也想学筋斗云',
  '有几个字不认识，查了字典',
  '金箍棒好重啊',
  '',
  '',
];
const TEACHER_COMMENTS = [
  '很认真，继续保持！',
  '比上次进步了，老师为你高兴。',
  '标出来的字再练一练就更好了。',
];

/** Above every probability of skipping work in this file, and below every probability of submitting it. */
const FEATURED_CHILD_SAMPLE = 0.24;

function selectRandomItem(items: string[], random: Random): string {
  return items[Math.floor(random() * items.length)] ?? '';
}

async function seedReadingLog(
  backend: LocalBackend,
  task: BookTask,
  student: Student,
  random: Random,
): Promise<void> {
  const difficulty = getDifficulty(student);
  for (const date of listRequiredDates(task)) {
    const loggedAt = Math.round(fromShanghaiClock(`${date}T18:30`) + random() * 2 * HOUR_MS);
    if (loggedAt > Date.now() || random() < 0.08 + 0.5 * difficulty) continue;
    const minutes = task.dailyMinutes + 5 * Math.round(3 * random() - 3 * difficulty);
    const note = selectRandomItem(LOG_NOTES, random);
    const request = { taskId: task.id, studentId: student.id, date, minutes, note, queuedAt: null };
    await backend.call('saveReadingLog', student.parentUserId, request, loggedAt);
  }
}

/** Stores one or two attempts, and sometimes the teacher's comment. */
async function seedAttempts(
  backend: LocalBackend,
  task: Task,
  student: Student,
  submittedAt: EpochMs,
  random: Random,
): Promise<void> {
  const isEnded = task.status === 'ended';
  if (!isEnded && task.type === 'read_aloud' && random() < 0.04) {
    const file = readClip(SILENT_CLIP);
    await storeAttempt(backend, task, student, {
      file,
      evidence: null,
      failureReason: 'no-speech',
      submittedAt,
    });
    return;
  }

  const difficulty = 0.85 * getDifficulty(student) + 0.15 * random();
  const reviewedAt = submittedAt + HOUR_MS;
  const reportFields =
    isEnded && random() < 0.25
      ? { teacherComment: selectRandomItem(TEACHER_COMMENTS, random), reviewedAt }
      : {};
  const sample = await createSample(task, difficulty, random);
  await storeAttempt(backend, task, student, { ...sample, submittedAt, reportFields });

  if (difficulty > 0.2 && random() < 0.35) {
    const improvedSample = await createSample(task, difficulty / 3, random);
    await storeAttempt(backend, task, student, {
      ...improvedSample,
      attempt: 2,
      submittedAt: submittedAt + 12 * MINUTE_MS,
    });
  }
}

/** Seeds what `student` has done for `task`: nothing, an opening, daily logs, or attempts. */
async function seedStudentWork(backend: LocalBackend, task: Task, student: Student): Promise<void> {
  const random =
    student.name === FEATURED_CHILD_NAME
      ? () => FEATURED_CHILD_SAMPLE
      : createRandomFor(student.name, task.title);
  const isEnded = task.status === 'ended';
  if (random() < (isEnded ? 0.01 : 0.08) + 0.15 * getDifficulty(student)) return;

  const id = getWorkId(task.id, student.id);
  const openedAt = Math.round(
    task.startsAt + (task.type === 'book_reading' ? 2 * random() : 1.5 + 3 * random()) * HOUR_MS,
  );
  const takeCount = 1 + Math.floor(random() * 4);
  const lastTakeAt = openedAt + takeCount * 2 * MINUTE_MS;
  const takes = task.type === 'book_reading' ? {} : { takeCount, lastTakeAt };
  await backend.collections.taskProgress
    .doc(id)
    .set({ ...buildOwnership(task.id, student), id, openedAt, ...takes });

  if (task.type === 'book_reading') {
    await seedReadingLog(backend, task, student, random);
    const submittedAt = Math.round(Math.min(Date.now(), task.deadline) - (1 + random()) * HOUR_MS);
    if (isEnded || random() < 0.3) await seedAttempts(backend, task, student, submittedAt, random);
  } else if (isEnded || random() < 0.88) {
    await seedAttempts(backend, task, student, lastTakeAt + MINUTE_MS, random);
  }
}

/** Seeds one student at a time, because they all write to the task's statistics document. */
export async function seedWork(backend: LocalBackend, task: Task, students: Student[]): Promise<void> {
  for (const student of students) await seedStudentWork(backend, task, student);
}

/** Gives flowers to some of the students who submitted `task`, mostly the stronger ones. */
export async function seedFlowers(backend: LocalBackend, task: Task, students: Student[]): Promise<void> {
  const { submittedStudentIds } = await requireDocument(backend.collections.taskStats.doc(task.id));
  const studentIds = students
    .filter((student) => createRandomFor(task.title, student.name)() < 0.45 - getDifficulty(student))
    .map((student) => student.id)
    .filter((studentId) => submittedStudentIds.includes(studentId));
  await backend.call(
    'toggleFlower',
    task.teacherId,
    { taskId: task.id, studentIds, on: true },
    task.deadline,
  );
}
