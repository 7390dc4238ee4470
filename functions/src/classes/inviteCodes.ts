import type { Transaction } from 'firebase-admin/firestore';
import { randomInt } from 'node:crypto';

import { AppError } from '../../../src/domain/errors';
import { INVITE_CODE_ALPHABET } from '../../../src/domain/input/inviteCode';
import { LIMITS } from '../../../src/domain/limits';
import type { CallHandler, ServerContext } from '../context';
import { readDocuments, runTransaction, updateDocument } from '../database/transactions';
import { assertOwnedByTeacher, assertRoleAvailable } from '../guards';
import { createRateLimiter } from '../rateLimits';

/** Creates a random code. If another class has it, the commit fails and `runTransaction` tries again. */
export function issueInviteCode(
  context: ServerContext,
  transaction: Transaction,
  classId: string,
  requestId: string,
): string {
  const pickCharacter = () => INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length));
  const code = Array.from({ length: LIMITS.inviteCodeLength }, pickCharacter).join('');
  transaction.create(context.collections.inviteCodes.doc(code), { id: code, classId, requestId });
  return code;
}

/** Returns the id of the class that has `code`. An unknown code counts against the caller's rate limit. */
export async function resolveInviteCode(
  context: ServerContext,
  callerId: string,
  code: string,
): Promise<string> {
  const { users, inviteCodes, rateLimits } = context.collections;
  const limiter = createRateLimiter('unknownInviteCodes', callerId);
  const classId = await runTransaction(context.firestore, async (transaction) => {
    const [user, invite, log] = await readDocuments(
      transaction,
      users.doc(callerId),
      inviteCodes.doc(code),
      rateLimits.doc(limiter.id),
    );
    assertRoleAvailable(user, 'parent');
    limiter.assertBelowLimit(log, context.now());
    if (!invite) transaction.set(rateLimits.doc(limiter.id), limiter.appendEvent(log, context.now()));
    return invite?.classId;
  });
  // Thrown after the commit, because throwing inside the transaction would roll the count back.
  if (classId === undefined) throw new AppError('invite-code-unknown');
  return classId;
}

export const resetInviteCode: CallHandler<'resetInviteCode'> = (
  context,
  callerId,
  { classId, requestId },
) => {
  const { classes, inviteCodes } = context.collections;
  return runTransaction(context.firestore, async (transaction) => {
    const [schoolClass] = await readDocuments(transaction, classes.doc(classId));
    assertOwnedByTeacher(schoolClass, callerId);
    const [currentInvite] = await readDocuments(transaction, inviteCodes.doc(schoolClass.inviteCode));
    if (currentInvite?.requestId === requestId) return { inviteCode: schoolClass.inviteCode };

    const inviteCode = issueInviteCode(context, transaction, classId, requestId);
    transaction.delete(inviteCodes.doc(schoolClass.inviteCode));
    updateDocument(transaction, classes.doc(classId), { inviteCode });
    return { inviteCode };
  });
};
