import { Timestamp } from 'firebase-admin/firestore';

import { HOUR_MS } from '../../src/domain/durations';
import type { ServerContext } from './context';
import { deleteDocuments, throwIfAnyRejected } from './database/queries';
import { purgeDueDeletions } from './deletion/purgeDueDeletions';
import { recoverDueJobs } from './jobs/recoverDueJobs';
import { purgeExpiredUploads } from './media/uploads';
import { advanceTaskStatuses } from './tasks/schedule';

/** While an expired code is stored, `verifyCode` reports it as expired instead of invalid. */
const EXPIRED_CODE_RETENTION_MS = HOUR_MS;

/** Runs the periodic maintenance. A failed step does not stop the others, and overlapping ticks are safe. */
export async function runTick(context: ServerContext): Promise<void> {
  const { smsCodes, rateLimits } = context.collections;
  const now = context.now();
  const results = await Promise.allSettled([
    advanceTaskStatuses(context),
    recoverDueJobs(context),
    purgeDueDeletions(context),
    purgeExpiredUploads(context),
    deleteDocuments(smsCodes.where('expiresAt', '<=', Timestamp.fromMillis(now - EXPIRED_CODE_RETENTION_MS))),
    deleteDocuments(rateLimits.where('expiresAt', '<=', Timestamp.fromMillis(now))),
  ]);
  throwIfAnyRejected(results);
}
