/** `npm run dev:evening`: the demo school's families submit a new task through the real callables. */
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { buildOwnership } from '../functions/src/database/ids';
import { listDocuments } from '../functions/src/database/queries';
import { SECOND_MS } from '../src/domain/durations';
import { getWorkId, type Student, type Task, type TaskProgress } from '../src/domain/entities';
import { parseInteger } from '../src/domain/input/numbers';
import { readClip, selectReadingClip } from './demo/samples';
import { findDemoTeacher } from './demo/seedDemoSchool';
import { getDifficulty } from './demo/students';
import { DEV_PROFILE, getUrls } from './profiles';
import { buildReadingContent, publishTasks } from './seed/tasks';
import { buildSubmissionRequest, createHttpClient } from './stack/httpClient';
import { connectLocalBackend, type LocalBackend } from './stack/localBackend';
import { runWithServices, StartupError, stopServicesAndExit } from './stack/processes';

/** Time for the viewer to open the task before the first family does. */
const START_DELAY_MS = 10 * SECOND_MS;

async function simulateFamily(
  backend: LocalBackend,
  task: Task,
  student: Student,
  durationMs: number,
): Promise<void> {
  const id = getWorkId(task.id, student.id);
  const reportProgress = (fields: Partial<TaskProgress>) =>
    backend.collections.taskProgress
      .doc(id)
      .set({ ...buildOwnership(task.id, student), ...fields, activityAt: Date.now() }, { merge: true });

  await sleep(START_DELAY_MS + Math.random() * 0.8 * durationMs);
  const client = await createHttpClient(
    DEV_PROFILE,
    await backend.context.auth.createCustomToken(student.parentUserId),
  );
  await reportProgress({ activity: 'idle', openedAt: Date.now() });
  await sleep(0.05 * durationMs);
  await reportProgress({ activity: 'practising' });
  await sleep(0.15 * durationMs);
  await reportProgress({ activity: 'uploading', takeCount: 1, lastTakeAt: Date.now() });
  const key = await client.upload(readClip(selectReadingClip(task.libraryItemId, getDifficulty(student))));
  await client.call('scoreSubmission', buildSubmissionRequest(task, student, key));
  await reportProgress({ activity: 'idle' });
}

async function simulateClass(backend: LocalBackend, task: Task, durationMs: number): Promise<void> {
  const { students, submissions } = backend.collections;
  const roster = await listDocuments(
    students.where('classId', '==', task.classId).where('removed', '==', false),
  );
  const className = roster[0]?.className;
  if (!className) return;
  console.log(`${className}: watch ${getUrls(DEV_PROFILE).web}/tasks/${task.id}`);
  await Promise.all(roster.map((student) => simulateFamily(backend, task, student, durationMs)));
  const storedSubmissions = await listDocuments(submissions.where('taskId', '==', task.id));
  console.log(
    `${className}: ${roster.length} families submitted, ${storedSubmissions.length} submissions stored.`,
  );
}

runWithServices(async () => {
  const { seconds } = parseArgs({ options: { seconds: { type: 'string', default: '60' } } }).values;
  const duration = parseInteger(seconds, { min: 1, max: 3600 });
  if (!duration.ok) throw new StartupError(`--seconds must be an integer from 1 to 3600, not "${seconds}".`);
  await fetch(`${getUrls(DEV_PROFILE).standIns}/outbox`).catch(() => {
    throw new StartupError('The app is not running. Start `npm run dev` in another terminal first.');
  });

  const backend = connectLocalBackend(DEV_PROFILE);
  const teacher = await findDemoTeacher(backend);
  const [firstClass, ...otherClasses] = teacher
    ? await listDocuments(backend.collections.classes.where('teacherId', '==', teacher.id))
    : [];
  if (!firstClass) throw new StartupError('The demo teacher has no class. Delete .dev-data/dev and restart.');

  const content = { ...buildReadingContent('wang-tian-men-shan'), title: '今晚再读《望天门山》' };
  const tasks = await publishTasks(backend, [firstClass, ...otherClasses], { content });
  console.log(`Published ${content.title}. Sign in as the teacher and open it.`);
  await Promise.all(tasks.map((task) => simulateClass(backend, task, duration.value * SECOND_MS)));
  await stopServicesAndExit(0);
});
