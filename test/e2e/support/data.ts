import * as accounts from '../../../dev/seed/accounts';
import { requireDocument } from '../../../dev/seed/documents';
import * as tasks from '../../../dev/seed/tasks';
import { TEST_PROFILE } from '../../../dev/profiles';
import { connectLocalBackend } from '../../../dev/stack/localBackend';
import { findLatestCode } from '../../../dev/standIns/outboxMessage';
import type { SchoolClass, Task } from '../../../src/domain/entities';

export { createRandomPhone, type Account, type Family } from '../../../dev/seed/accounts';
export { buildBookContent, buildHandwritingContent, buildReadingContent } from '../../../dev/seed/tasks';
export { getDocument, listDocuments } from '../../../functions/src/database/queries';

export const backend = connectLocalBackend(TEST_PROFILE);

export const createAccount = () => accounts.createAccount(backend);

/** Creates 李文静 of 青溪实验小学. */
export const createTeacher = () => accounts.createTeacher(backend);

/** Creates 三年级2班 unless `options` says otherwise. */
export const createClass = (teacher: accounts.Account, options?: accounts.ClassOptions) =>
  accounts.createClass(backend, teacher, options);

export const createFamily = (schoolClass: SchoolClass, options?: accounts.FamilyOptions) =>
  accounts.createFamily(backend, schoolClass, options);

export const publishTasks = (classes: [SchoolClass, ...SchoolClass[]], options?: tasks.TaskOptions) =>
  tasks.publishTasks(backend, classes, options);

export const publishTask = (schoolClass: SchoolClass, options?: tasks.TaskOptions) =>
  tasks.publishTask(backend, schoolClass, options);

/** Creates a teacher, her class, and one family per name. `parent` and `student` are the first family's. */
export async function createClassroom(studentNames = ['小明']) {
  const teacher = await createTeacher();
  const schoolClass = await createClass(teacher);
  const families = await Promise.all(studentNames.map((name) => createFamily(schoolClass, { name })));
  return { teacher, schoolClass, families, students: families.map(({ student }) => student), ...families[0] };
}

/** Overwrites a task's times, as if the clock had moved. The stored status changes only if it is given. */
export async function rescheduleTask(
  task: Task,
  times: Partial<Pick<Task, 'startsAt' | 'deadline' | 'status'>>,
) {
  const reference = backend.collections.tasks.doc(task.id);
  await reference.set({ ...(await requireDocument(reference)), ...times });
}

export async function readSmsCode(phone: string) {
  return findLatestCode(await backend.standIns.readMessages(), phone);
}

export async function readPushes(userId: string) {
  const messages = await backend.standIns.readMessages();
  return messages.filter((message) => message.kind === 'push').filter((push) => push.userId === userId);
}
