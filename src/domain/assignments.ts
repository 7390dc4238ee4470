import { getWorkId, type Student, type Task, type WorkOwnership } from './entities';

/** One task as set for one child. */
export interface Assignment {
  task: Task;
  student: Student;
}

export function getAssignmentId({ task, student }: Assignment): string {
  return getWorkId(task.id, student.id);
}

export function getWorkOwnership({ task, student }: Assignment): WorkOwnership {
  const { classId, teacherId, parentUserId } = student;
  return { taskId: task.id, studentId: student.id, classId, teacherId, parentUserId };
}

export function belongsToAssignment(
  work: Pick<WorkOwnership, 'taskId' | 'studentId'>,
  { task, student }: Assignment,
): boolean {
  return work.taskId === task.id && work.studentId === student.id;
}

/** Pairs each distinct task with each non-removed student of its class. */
export function listAssignments(tasks: readonly Task[], students: readonly Student[]): Assignment[] {
  const distinctTasks = new Map(tasks.map((task) => [task.id, task]));
  return [...distinctTasks.values()].flatMap((task) =>
    students
      .filter((student) => student.classId === task.classId && !student.removed)
      .map((student) => ({ task, student })),
  );
}
