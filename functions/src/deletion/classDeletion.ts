import type { SchoolClass } from '../../../src/domain/entities';
import { AppError } from '../../../src/domain/errors';
import { getTaskStatus } from '../../../src/domain/taskSchedule';
import type { CallHandler, ServerContext } from '../context';
import { getClassNameId } from '../database/ids';
import { getDocument, listDocuments } from '../database/queries';
import { assertOwnedByTeacher } from '../guards';
import { deleteByField, purgeWork } from './workData';

/** Deletes the class document and, in the same batch, schedules the purge of the class's data. */
export async function startClassDeletion(context: ServerContext, schoolClass: SchoolClass): Promise<void> {
  const { classes, classNames, inviteCodes, deletions } = context.collections;
  const { id } = schoolClass;
  await context.firestore
    .batch()
    .delete(classes.doc(id))
    .delete(classNames.doc(getClassNameId(schoolClass)))
    .delete(inviteCodes.doc(schoolClass.inviteCode))
    .set(deletions.doc(id), { id, kind: 'class', dueAt: context.now() })
    .commit();
}

/** Deletes the documents through which the app shows the class, and without which no work can be added. */
function revokeClassAccess(context: ServerContext, classId: string): Promise<void> {
  return deleteByField(context, ['students', 'members', 'tasks'], 'classId', classId);
}

export async function purgeClass(context: ServerContext, classId: string): Promise<void> {
  await revokeClassAccess(context, classId);
  await deleteByField(
    context,
    ['inviteCodes', 'studentNames', 'rosterSlots', 'taskStats', 'taskKeyTerms', 'reminders'],
    'classId',
    classId,
  );
  await purgeWork(context, 'classId', classId);
  await context.collections.deletions.doc(classId).delete();
}

export const deleteClass: CallHandler<'deleteClass'> = async (context, callerId, { classId }) => {
  const { classes, tasks } = context.collections;
  const schoolClass = await getDocument(classes.doc(classId));
  if (!schoolClass) return null;
  assertOwnedByTeacher(schoolClass, callerId);
  const openTasks = await listDocuments(
    tasks.where('classId', '==', classId).where('status', 'in', ['scheduled', 'active']),
  );
  const activeTasks = openTasks.filter((task) => getTaskStatus(task, context.now()) === 'active');
  if (activeTasks.length > 0) {
    throw new AppError('class-has-active-tasks', { taskTitles: activeTasks.map((task) => task.title) });
  }

  await startClassDeletion(context, schoolClass);
  await revokeClassAccess(context, classId);
  return null;
};
