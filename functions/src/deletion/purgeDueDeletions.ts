import { Timestamp } from 'firebase-admin/firestore';

import type { ServerContext } from '../context';
import type { Deletion } from '../database/documents';
import { visitDocuments } from '../database/queries';
import { purgeAccount } from './accountDeletion';
import { purgeClass } from './classDeletion';
import { purgeStudent } from './studentDeletion';
import { deleteByField } from './workData';

async function deleteDeletionRecord(context: ServerContext, id: string): Promise<void> {
  await context.collections.deletions.doc(id).delete();
}

/** A withdrawn task has no submissions or logs. Its flowers stay, so `flowersTotal` remains their count. */
async function purgeTask(context: ServerContext, taskId: string): Promise<void> {
  await deleteByField(context, ['taskProgress', 'reminders'], 'taskId', taskId);
  await deleteDeletionRecord(context, taskId);
}

/** Each purge is idempotent and removes its `deletions` document last, so the next tick resumes after a crash. */
const PURGES: Record<Deletion['kind'], (context: ServerContext, id: string) => Promise<void>> = {
  account: purgeAccount,
  tombstone: deleteDeletionRecord,
  class: purgeClass,
  student: purgeStudent,
  task: purgeTask,
};

export function purgeDueDeletions(context: ServerContext): Promise<void> {
  const dueDeletions = context.collections.deletions.where(
    'dueAt',
    '<=',
    Timestamp.fromMillis(context.now()),
  );
  return visitDocuments(dueDeletions, ({ id, kind }) => PURGES[kind](context, id));
}
