import type { SchoolClass, Student } from '../../../src/domain/entities';
import { AppError } from '../../../src/domain/errors';
import { getNameKey } from '../../../src/domain/input/names';
import type { CallHandler, ServerContext } from '../context';
import { getMemberId } from '../database/ids';
import { getDocument, listDocuments } from '../database/queries';
import { readDocuments, runTransaction, updateDocument } from '../database/transactions';
import { assertRoleAvailable } from '../guards';
import { deriveNamePinyin } from '../tasks/readings';
import { enrollStudent } from './enrollment';
import { resolveInviteCode } from './inviteCodes';

function assertCodeIsCurrent(schoolClass: SchoolClass | undefined, code: string): asserts schoolClass {
  if (schoolClass?.inviteCode !== code) throw new AppError('invite-code-unknown');
}

/** Includes removed children. */
function listFamilyStudents(
  context: ServerContext,
  classId: string,
  parentUserId: string,
): Promise<Student[]> {
  const { students } = context.collections;
  return listDocuments(students.where('classId', '==', classId).where('parentUserId', '==', parentUserId));
}

export const previewInvite: CallHandler<'previewInvite'> = async (context, callerId, { code }) => {
  const { classes, schools, teacherProfiles } = context.collections;
  const classId = await resolveInviteCode(context, callerId, code);
  const schoolClass = await getDocument(classes.doc(classId));
  assertCodeIsCurrent(schoolClass, code);
  const [school, profile, children] = await Promise.all([
    getDocument(schools.doc(schoolClass.schoolId)),
    getDocument(teacherProfiles.doc(schoolClass.teacherId)),
    listFamilyStudents(context, classId, callerId),
  ]);
  if (!school || !profile) throw new AppError('invite-code-unknown');

  const joinedChildNames = children.filter((child) => !child.removed).map((child) => child.name);
  if (joinedChildNames.length === 0) {
    if (children.length > 0) throw new AppError('family-removed');
    if (!schoolClass.inviteActive) throw new AppError('invite-closed');
  }
  return {
    schoolName: school.name,
    className: schoolClass.name,
    classColor: schoolClass.color,
    teacherName: profile.realName,
    joinedChildNames,
  };
};

export const joinClass: CallHandler<'joinClass'> = async (context, callerId, request) => {
  const { users, classes, members, students } = context.collections;
  const classId = await resolveInviteCode(context, callerId, request.code);
  const namePinyin = await deriveNamePinyin(request.childName);

  return runTransaction(context.firestore, async (transaction) => {
    // The member document is read only for its lock, which serializes one family's joins and removals.
    const [user, schoolClass] = await readDocuments(
      transaction,
      users.doc(callerId),
      classes.doc(classId),
      members.doc(getMemberId(classId, callerId)),
    );
    assertRoleAvailable(user, 'parent');
    assertCodeIsCurrent(schoolClass, request.code);
    const children = await listFamilyStudents(context, classId, callerId);
    const nameKey = getNameKey(request.childName);
    const joinedChild = children.find((child) => !child.removed && getNameKey(child.name) === nameKey);
    if (joinedChild) return { studentId: joinedChild.id, alreadyJoined: true };
    if (children.some((child) => child.removed)) throw new AppError('family-removed');
    if (!schoolClass.inviteActive) throw new AppError('invite-closed');

    const now = context.now();
    const student: Student = {
      id: students.doc().id,
      classId,
      teacherId: schoolClass.teacherId,
      parentUserId: callerId,
      name: request.childName,
      namePinyin,
      className: schoolClass.name,
      classColor: schoolClass.color,
      grade: schoolClass.grade,
      flowersTotal: 0,
      joinedAt: now,
      removed: false,
      consentAt: now,
      consentVersion: request.consentVersion,
    };
    await enrollStudent(context, transaction, student);
    transaction.create(students.doc(student.id), student);
    if (user.role === null) updateDocument(transaction, users.doc(callerId), { role: 'parent' });
    return { studentId: student.id, alreadyJoined: false };
  });
};
