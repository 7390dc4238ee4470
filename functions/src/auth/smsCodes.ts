import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';

import { AppError } from '../../../src/domain/errors';
import { LIMITS } from '../../../src/domain/limits';
import type { PublicCallHandler, ServerContext } from '../context';
import { readDocuments, runTransaction, updateDocument } from '../database/transactions';
import { logProviderFailure } from '../logging';
import { createRateLimiter } from '../rateLimits';
import { findOrCreateUser } from './users';

const MAX_TRIES_PER_CODE = 5;

/** Keyed, because an unkeyed hash of a phone number or of six digits can be reversed by enumeration. */
function computeHmac(context: ServerContext, ...parts: string[]): string {
  return createHmac('sha256', context.getSmsCodeSecret()).update(parts.join(':')).digest('hex');
}

async function storeCode(context: ServerContext, phone: string, code: string): Promise<void> {
  const { smsCodes, rateLimits } = context.collections;
  const id = computeHmac(context, phone);
  const sendLimiter = createRateLimiter('smsCodesSent', id);
  const tryLimiter = createRateLimiter('wrongSmsCodes', id);
  await runTransaction(context.firestore, async (transaction) => {
    const [previousCode, sendLog, tryLog] = await readDocuments(
      transaction,
      smsCodes.doc(id),
      rateLimits.doc(sendLimiter.id),
      rateLimits.doc(tryLimiter.id),
    );
    const now = context.now();
    tryLimiter.assertBelowLimit(tryLog, now);
    sendLimiter.assertBelowLimit(sendLog, now);
    const retryAt = (previousCode?.issuedAt ?? -Infinity) + LIMITS.smsResendIntervalMs;
    if (retryAt > now) throw new AppError('rate-limited', { retryAt });

    transaction.set(rateLimits.doc(sendLimiter.id), sendLimiter.appendEvent(sendLog, now));
    transaction.set(smsCodes.doc(id), {
      id,
      codeHash: computeHmac(context, phone, code),
      wrongTryCount: 0,
      issuedAt: now,
      expiresAt: now + LIMITS.smsCodeLifetimeMs,
    });
  });
}

/** Resolves to false for a wrong code: throwing inside the transaction would roll the try counters back. */
function consumeCode(context: ServerContext, phone: string, code: string): Promise<boolean> {
  const { smsCodes, rateLimits } = context.collections;
  const reference = smsCodes.doc(computeHmac(context, phone));
  const tryLimiter = createRateLimiter('wrongSmsCodes', reference.id);
  return runTransaction(context.firestore, async (transaction) => {
    const [issuedCode, tryLog] = await readDocuments(transaction, reference, rateLimits.doc(tryLimiter.id));
    const now = context.now();
    tryLimiter.assertBelowLimit(tryLog, now);
    if (!issuedCode) return false;
    if (now >= issuedCode.expiresAt) throw new AppError('code-expired');
    if (issuedCode.wrongTryCount >= MAX_TRIES_PER_CODE) {
      throw new AppError('rate-limited', {
        retryAt: Math.max(now, issuedCode.issuedAt + LIMITS.smsResendIntervalMs),
      });
    }

    if (timingSafeEqual(Buffer.from(issuedCode.codeHash), Buffer.from(computeHmac(context, phone, code)))) {
      transaction.delete(reference);
      return true;
    }
    updateDocument(transaction, reference, { wrongTryCount: issuedCode.wrongTryCount + 1 });
    transaction.set(rateLimits.doc(tryLimiter.id), tryLimiter.appendEvent(tryLog, now));
    return false;
  });
}

export const requestCode: PublicCallHandler<'requestCode'> = async (context, _callerId, { phone }) => {
  const { smsSender } = context.ports;
  if (!smsSender) throw new AppError('provider-missing', { provider: 'SmsSender' });
  const code = String(randomInt(10 ** LIMITS.smsCodeLength)).padStart(LIMITS.smsCodeLength, '0');
  await storeCode(context, phone, code);
  try {
    await smsSender.send(phone, code);
  } catch (error) {
    logProviderFailure('SmsSender', error);
    // Deleting the code lifts the resend interval. The hourly and daily counts keep this try.
    await context.collections.smsCodes.doc(computeHmac(context, phone)).delete();
    throw new AppError('sms-failed');
  }
  return null;
};

export const verifyCode: PublicCallHandler<'verifyCode'> = async (context, _callerId, { phone, code }) => {
  if (!(await consumeCode(context, phone, code))) throw new AppError('invalid');
  const userId = await findOrCreateUser(context, phone);
  return { token: await context.auth.createCustomToken(userId) };
};
