import { warn as logWarning } from 'firebase-functions/logger';

import type { Student, Task } from '../../../src/domain/entities';
import { buildTaskLink } from '../../../src/domain/links';
import type { ServerContext } from '../context';
import { getDocument } from '../database/queries';
import { logProviderFailure } from '../logging';
import { composeNotification, type NotificationKind } from './messages';

/** Sends one push per student. A failed push is logged and does not affect the others. */
export async function notifyFamilies(
  context: ServerContext,
  kind: NotificationKind,
  task: Task,
  students: Student[],
): Promise<void> {
  const { pushSender } = context.ports;
  if (!pushSender) {
    logWarning('No PushSender is configured; no notification was sent', { kind, taskId: task.id });
    return;
  }
  const notifyFamily = async (student: Student) => {
    const pushToken = await getDocument(context.collections.pushTokens.doc(student.parentUserId));
    const { title, body } = composeNotification(kind, pushToken?.language ?? 'zh', task, student.name);
    await pushSender.send(student.parentUserId, title, body, buildTaskLink(task.id, student.id));
  };
  await Promise.all(
    students.map((student) =>
      notifyFamily(student).catch((error) => logProviderFailure('PushSender', error)),
    ),
  );
}
