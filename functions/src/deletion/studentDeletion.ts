import { FieldValue, type CollectionReference } from 'firebase-admin/firestore';

import type { CallHandler, ServerContext } from '../context';
import { unenrollStudent } from '../classes/enrollment';
import { visitDocuments } from '../database/queries';
import { readDocuments, runTransaction } from '../database/transactions';
import { assertOwnedByParent } from '../guards';
import { purgeWork } from './workData';

/** Deletes the student document and, in the same transaction, schedules the purge of the child's data. */
export const withdrawChild: CallHandler<'withdrawChild'> = (context, callerId, { studentId }) => {
  const { students, deletions } = context.collections;
  return runTransaction(context.firestore, async (transaction) => {
    const [student] = await readDocuments(transaction, students.doc(studentId));
    if (!student) return null;
    assertOwnedByParent(student, callerId);

    if (!student.removed) await unenrollStudent(context, transaction, student);
    transaction.delete(students.doc(studentId));
    transaction.set(deletions.doc(studentId), { id: studentId, kind: 'student', dueAt: context.now() });
    return null;
  });
};

function removeFromArrays<T extends { id: string }>(
  collection: CollectionReference<T>,
  field: keyof T & string,
  studentId: string,
): Promise<void> {
  return visitDocuments(collection.where(field, 'array-contains', studentId), ({ id }) =>
    collection.doc(id).update(field, FieldValue.arrayRemove(studentId)),
  );
}

export async function purgeStudent(context: ServerContext, studentId: string): Promise<void> {
  const { taskStats, reminders, deletions } = context.collections;
  await removeFromArrays(taskStats, 'submittedStudentIds', studentId);
  await removeFromArrays(taskStats, 'loggedStudentIds', studentId);
  await removeFromArrays(reminders, 'studentIds', studentId);
  await purgeWork(context, 'studentId', studentId);
  await deletions.doc(studentId).delete();
}
