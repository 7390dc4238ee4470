import { getTaskStatus, validateDeadline } from '../../../src/domain/taskSchedule';
import type { CallHandler } from '../context';
import type { StoredTask } from '../database/documents';
import { deriveId } from '../database/ids';
import { readDocuments, runTransaction } from '../database/transactions';
import { assertOwnedByTeacher, assertValid } from '../guards';
import { notifyTaskStarted } from './changeTask';
import { resolveContentFields, writeKeyTerms } from './content';

export const publishTasks: CallHandler<'publishTasks'> = async (context, teacherId, request) => {
  const { classes, tasks, taskStats } = context.collections;
  const { requestId, content, deadline } = request;
  const classIds = [...new Set(request.classIds)];
  const getTaskId = (classId: string) => deriveId(teacherId, requestId, classId);
  const contentFields = await resolveContentFields(content);

  const createdTasks = await runTransaction(context.firestore, async (transaction) => {
    const [targetClasses, existingTasks] = await readDocuments(
      transaction,
      classIds.map((classId) => classes.doc(classId)),
      classIds.map((classId) => tasks.doc(getTaskId(classId))),
    );
    const newClassIds = classIds.filter((classId) => !existingTasks.some((task) => task.classId === classId));
    if (newClassIds.length === 0) return [];
    const classesById = new Map(targetClasses.map((schoolClass) => [schoolClass.id, schoolClass]));
    for (const classId of newClassIds) assertOwnedByTeacher(classesById.get(classId), teacherId);
    const now = context.now();
    const schedule = { startsAt: Math.max(request.startsAt ?? now, now), deadline, endedAt: null };
    assertValid(validateDeadline(schedule.startsAt, deadline, now));

    const newTasks = newClassIds.map((classId): StoredTask => ({
      ...contentFields,
      ...schedule,
      id: getTaskId(classId),
      classId,
      teacherId,
      batchId: deriveId(teacherId, requestId),
      requestId,
      status: getTaskStatus(schedule, now),
      revision: 1,
      createdAt: now,
    }));
    for (const task of newTasks) {
      const { id, classId } = task;
      transaction.create(tasks.doc(id), task);
      transaction.create(taskStats.doc(id), {
        id,
        classId,
        teacherId,
        submittedStudentIds: [],
        loggedStudentIds: [],
      });
      writeKeyTerms(context, transaction, task, content);
    }
    return newTasks;
  });

  const activeTasks = createdTasks.filter((task) => task.status === 'active');
  await Promise.all(activeTasks.map((task) => notifyTaskStarted(context, task)));
  return { taskIds: request.classIds.map(getTaskId) };
};
