import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { Student } from '../../../src/domain/entities';
import { AppError } from '../../../src/domain/errors';
import { LIMITS } from '../../../src/domain/limits';
import type { ServerContext } from '../context';
import { getMemberId, getStudentNameId } from '../database/ids';
import { getDocument, listDocuments } from '../database/queries';
import { readDocuments, updateDocument } from '../database/transactions';

// A student who is not removed holds a name claim, one of the class's 200 roster slots, and an entry in the
// family's member document. Claims and slots are read without a lock and taken with `create`, so the limits
// are exact and simultaneous joins share no counter.

export function listEnrolledStudents(context: ServerContext, classId: string): Promise<Student[]> {
  return listDocuments(
    context.collections.students.where('classId', '==', classId).where('removed', '==', false),
  );
}

/** Picks at random, so that simultaneous joins rarely pick the same slot. */
async function pickFreeSlotId(context: ServerContext, classId: string): Promise<string> {
  const takenSlots = await listDocuments(context.collections.rosterSlots.where('classId', '==', classId));
  const takenIds = new Set(takenSlots.map((slot) => slot.id));
  const allIds = Array.from({ length: LIMITS.maxStudentsPerClass }, (_, index) => `${classId}_${index}`);
  const freeIds = allIds.filter((id) => !takenIds.has(id));
  const slotId = freeIds[Math.floor(Math.random() * freeIds.length)];
  if (slotId === undefined) throw new AppError('class-full', { max: LIMITS.maxStudentsPerClass });
  return slotId;
}

export async function claimName(
  context: ServerContext,
  transaction: Transaction,
  { classId, name }: Pick<Student, 'classId' | 'name'>,
  rosterSlotId: string,
): Promise<void> {
  const reference = context.collections.studentNames.doc(getStudentNameId(classId, name));
  if (await getDocument(reference)) throw new AppError('name-taken');
  transaction.create(reference, { id: reference.id, classId, rosterSlotId });
}

export async function enrollStudent(
  context: ServerContext,
  transaction: Transaction,
  student: Student,
): Promise<void> {
  const { rosterSlots, members } = context.collections;
  const { classId, parentUserId } = student;
  const slotId = await pickFreeSlotId(context, classId);
  await claimName(context, transaction, student, slotId);
  transaction.create(rosterSlots.doc(slotId), { id: slotId, classId });
  transaction.set(
    members.doc(getMemberId(classId, parentUserId)),
    { classId, parentUserId, studentIds: FieldValue.arrayUnion(student.id) },
    { merge: true },
  );
}

/** Reads through `transaction`, so call it before the transaction's first write. */
export async function unenrollStudent(
  context: ServerContext,
  transaction: Transaction,
  student: Student,
): Promise<void> {
  const { studentNames, rosterSlots, members } = context.collections;
  const claimReference = studentNames.doc(getStudentNameId(student.classId, student.name));
  const memberReference = members.doc(getMemberId(student.classId, student.parentUserId));
  const [claim, member] = await readDocuments(transaction, claimReference, memberReference);

  transaction.delete(claimReference);
  if (claim) transaction.delete(rosterSlots.doc(claim.rosterSlotId));
  const studentIds = member?.studentIds.filter((id) => id !== student.id) ?? [];
  if (studentIds.length > 0) updateDocument(transaction, memberReference, { studentIds });
  else transaction.delete(memberReference);
}
