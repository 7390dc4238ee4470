import type { School } from '../../../src/domain/entities';
import { AppError } from '../../../src/domain/errors';
import { getNameKey } from '../../../src/domain/input/names';
import type { CallHandler } from '../context';
import { deriveId } from '../database/ids';
import { readDocuments, runTransaction, updateDocument } from '../database/transactions';
import { assertRoleAvailable } from '../guards';
import { createRateLimiter } from '../rateLimits';

/** Returns the existing school when the city has one of that name. */
export const addSchool: CallHandler<'addSchool'> = (context, callerId, request) => {
  const { users, schools, rateLimits } = context.collections;
  const id = deriveId(request.province, request.city, getNameKey(request.name));
  const limiter = createRateLimiter('schoolsAdded', callerId);
  return runTransaction(context.firestore, async (transaction) => {
    const [user, existingSchool, log] = await readDocuments(
      transaction,
      users.doc(callerId),
      schools.doc(id),
      rateLimits.doc(limiter.id),
    );
    assertRoleAvailable(user, 'teacher');
    if (existingSchool) return existingSchool;
    limiter.assertBelowLimit(log, context.now());

    const school: School = { ...request, id, addedByUserId: callerId };
    transaction.create(schools.doc(id), school);
    transaction.set(rateLimits.doc(limiter.id), limiter.appendEvent(log, context.now()));
    return school;
  });
};

export const saveTeacherProfile: CallHandler<'saveTeacherProfile'> = (context, callerId, request) => {
  const { users, schools, teacherProfiles } = context.collections;
  return runTransaction(context.firestore, async (transaction) => {
    const [user, school] = await readDocuments(
      transaction,
      users.doc(callerId),
      schools.doc(request.schoolId),
    );
    assertRoleAvailable(user, 'teacher');
    if (!school) throw new AppError('not-found');

    updateDocument(transaction, users.doc(callerId), { role: 'teacher' });
    transaction.set(teacherProfiles.doc(callerId), { ...request, id: callerId, userId: callerId });
    return null;
  });
};
