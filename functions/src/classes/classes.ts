import { formatClassName } from '../../../src/domain/entities';
import { AppError } from '../../../src/domain/errors';
import { getSchoolYear } from '../../../src/domain/time';
import type { CallHandler } from '../context';
import { deriveId, getClassNameId } from '../database/ids';
import { getDocument } from '../database/queries';
import { readDocuments, runTransaction, updateDocument } from '../database/transactions';
import { assertOwnedByTeacher } from '../guards';
import { issueInviteCode } from './inviteCodes';

export const createClass: CallHandler<'createClass'> = (context, teacherId, request) => {
  const { teacherProfiles, classes, classNames } = context.collections;
  const { requestId, grade, number, color } = request;
  const classId = deriveId(teacherId, requestId);
  const name = formatClassName(grade, number);
  const schoolYear = getSchoolYear(context.now());
  const claimReference = classNames.doc(getClassNameId({ teacherId, schoolYear, name }));

  return runTransaction(context.firestore, async (transaction) => {
    const [profile] = await readDocuments(transaction, teacherProfiles.doc(teacherId));
    if (!profile) throw new AppError('forbidden');
    const nameClaim = await getDocument(claimReference);
    const existingClass = await getDocument(classes.doc(nameClaim?.classId ?? classId));
    if (existingClass) {
      const { id, inviteCode } = existingClass;
      return { classId: id, inviteCode, isDuplicate: id !== classId };
    }

    const inviteCode = issueInviteCode(context, transaction, classId, requestId);
    transaction.create(claimReference, { id: claimReference.id, classId });
    transaction.create(classes.doc(classId), {
      id: classId,
      teacherId,
      schoolId: profile.schoolId,
      grade,
      number,
      name,
      color,
      schoolYear,
      inviteCode,
      inviteActive: true,
      expectedNames: [],
      createdAt: context.now(),
    });
    return { classId, inviteCode, isDuplicate: false };
  });
};

export const updateClass: CallHandler<'updateClass'> = (context, callerId, request) => {
  const reference = context.collections.classes.doc(request.classId);
  return runTransaction(context.firestore, async (transaction) => {
    const [schoolClass] = await readDocuments(transaction, reference);
    assertOwnedByTeacher(schoolClass, callerId);
    updateDocument(transaction, reference, {
      inviteActive: request.inviteActive ?? schoolClass.inviteActive,
      expectedNames: request.expectedNames ?? schoolClass.expectedNames,
    });
    return null;
  });
};
