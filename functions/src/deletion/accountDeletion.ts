import { HOUR_MS } from '../../../src/domain/durations';
import type { CallHandler, ServerContext } from '../context';
import { listDocuments, visitDocuments } from '../database/queries';
import { hasErrorCode } from '../errorCodes';
import { createRateLimiter } from '../rateLimits';
import { purgeClass, startClassDeletion } from './classDeletion';
import { purgeStudent, withdrawChild } from './studentDeletion';
import { purgeWork } from './workData';

const ID_TOKEN_LIFETIME_MS = HOUR_MS;

/** Ends access at once: the callables require the user document, and the rules deny a uid in `deletions`. */
export const deleteAccount: CallHandler<'deleteAccount'> = async (context, callerId) => {
  const { users, teacherProfiles, pushTokens, deletions } = context.collections;
  await context.firestore
    .batch()
    .delete(users.doc(callerId))
    .delete(teacherProfiles.doc(callerId))
    .delete(pushTokens.doc(callerId))
    .set(deletions.doc(callerId), { id: callerId, kind: 'account', dueAt: context.now() })
    .commit();
  return null;
};

async function deleteAuthUser(context: ServerContext, userId: string): Promise<void> {
  try {
    await context.auth.deleteUser(userId);
  } catch (error) {
    if (!hasErrorCode(error, 'auth/user-not-found')) throw error;
  }
}

export async function purgeAccount(context: ServerContext, userId: string): Promise<void> {
  const { classes, students, schools, rateLimits, deletions } = context.collections;
  await deleteAuthUser(context, userId);

  await visitDocuments(classes.where('teacherId', '==', userId), async (schoolClass) => {
    await startClassDeletion(context, schoolClass);
    await purgeClass(context, schoolClass.id);
  });
  // One at a time, because siblings in a class share a member document.
  for (const { id: studentId } of await listDocuments(students.where('parentUserId', '==', userId))) {
    await withdrawChild(context, userId, { studentId });
    await purgeStudent(context, studentId);
  }
  await purgeWork(context, 'parentUserId', userId);
  await visitDocuments(schools.where('addedByUserId', '==', userId), ({ id }) =>
    schools.doc(id).update({ addedByUserId: null }),
  );
  await rateLimits.doc(createRateLimiter('unknownInviteCodes', userId).id).delete();
  await rateLimits.doc(createRateLimiter('schoolsAdded', userId).id).delete();

  await deletions
    .doc(userId)
    .set({ id: userId, kind: 'tombstone', dueAt: context.now() + ID_TOKEN_LIFETIME_MS });
}
