import type { CallHandler } from '../context';
import { getStudentNameId } from '../database/ids';
import { readDocuments, runTransaction, updateDocument } from '../database/transactions';
import { assertOwnedByTeacher } from '../guards';
import { deriveNamePinyin } from '../tasks/readings';
import { claimName, enrollStudent, unenrollStudent } from './enrollment';

/** A removed student holds no name claim, so the teacher can rename one before undoing the removal. */
export const renameStudent: CallHandler<'renameStudent'> = async (context, callerId, { studentId, name }) => {
  const { students, studentNames } = context.collections;
  const namePinyin = await deriveNamePinyin(name);
  return runTransaction(context.firestore, async (transaction) => {
    const [student] = await readDocuments(transaction, students.doc(studentId));
    assertOwnedByTeacher(student, callerId);
    const { classId } = student;
    const [claim] = await readDocuments(
      transaction,
      studentNames.doc(getStudentNameId(classId, student.name)),
    );
    if (!student.removed && claim && claim.id !== getStudentNameId(classId, name)) {
      await claimName(context, transaction, { classId, name }, claim.rosterSlotId);
      transaction.delete(studentNames.doc(claim.id));
    }
    updateDocument(transaction, students.doc(studentId), { name, namePinyin });
    return null;
  });
};

export const setStudentRemoved: CallHandler<'setStudentRemoved'> = (
  context,
  callerId,
  { studentId, removed },
) => {
  const reference = context.collections.students.doc(studentId);
  return runTransaction(context.firestore, async (transaction) => {
    const [student] = await readDocuments(transaction, reference);
    assertOwnedByTeacher(student, callerId);
    if (student.removed === removed) return null;

    if (removed) await unenrollStudent(context, transaction, student);
    else await enrollStudent(context, transaction, student);
    updateDocument(transaction, reference, { removed });
    return null;
  });
};
