import { getWorkId } from '../../../src/domain/entities';
import { AppError } from '../../../src/domain/errors';
import type { CallHandler } from '../context';
import { buildOwnership } from '../database/ids';
import { readDocuments, runTransaction, updateDocument } from '../database/transactions';
import { assertOwnedByTeacher } from '../guards';

/** A student who was removed or withdrawn since the teacher's list was drawn gets no flower. */
export const toggleFlower: CallHandler<'toggleFlower'> = (context, callerId, request) => {
  const { tasks, students, flowers } = context.collections;
  const { taskId, on } = request;
  const studentIds = [...new Set(request.studentIds)];

  return runTransaction(context.firestore, async (transaction) => {
    const [task, recipients, existingFlowers] = await readDocuments(
      transaction,
      tasks.doc(taskId),
      studentIds.map((studentId) => students.doc(studentId)),
      studentIds.map((studentId) => flowers.doc(getWorkId(taskId, studentId))),
    );
    assertOwnedByTeacher(task, callerId);
    if (recipients.some((student) => student.classId !== task.classId)) throw new AppError('forbidden');

    for (const student of recipients) {
      const id = getWorkId(taskId, student.id);
      const hasFlower = existingFlowers.some((flower) => flower.id === id);
      if (hasFlower === on || (on && student.removed)) continue;
      if (on) {
        transaction.create(flowers.doc(id), {
          ...buildOwnership(taskId, student),
          id,
          taskTitle: task.title,
          createdAt: context.now(),
        });
      } else {
        transaction.delete(flowers.doc(id));
      }
      updateDocument(transaction, students.doc(student.id), {
        flowersTotal: student.flowersTotal + (on ? 1 : -1),
      });
    }
    return null;
  });
};
