import { getWorkId, type Student, type Task, type WorkOwnership } from './entities';
import { getTaskEndTime, getTaskStatus } from './taskSchedule';
import type { EpochMs } from './time';

/** One task as set for one child. */
export interface Assignment<AssignedTask extends Task = Task> {
  task: AssignedTask;
  student: Student;
}

export type WorkReference = Pick<WorkOwnership, 'taskId' | 'studentId'>;

export function getAssignmentId({ task, student }: Assignment): string {
  return getWorkId(task.id, student.id);
}

export function getWorkOwnership({ task, student }: Assignment): WorkOwnership {
  const { classId, teacherId, parentUserId } = student;
  return { taskId: task.id, studentId: student.id, classId, teacherId, parentUserId };
}

export function belongsToAssignment(work: WorkReference, { task, student }: Assignment): boolean {
  return work.taskId === task.id && work.studentId === student.id;
}

/** Pairs each task with each non-removed student of its class. */
export function listAssignments(tasks: readonly Task[], students: readonly Student[]): Assignment[] {
  return tasks.flatMap((task) =>
    students
      .filter((student) => student.classId === task.classId && !student.removed)
      .map((student) => ({ task, student })),
  );
}

export type AssignmentGroups = Record<'todo' | 'unsent' | 'submitted' | 'ended', Assignment[]>;

/**
 * Groups the assignments that have started. Active ones are sorted by nearest deadline, and ended ones by
 * latest end. `unsentWork` is what the phone has queued or the server has refused.
 */
export function groupAssignments(
  assignments: readonly Assignment[],
  { submissions, unsentWork }: Record<'submissions' | 'unsentWork', readonly WorkReference[]>,
  now: EpochMs,
): AssignmentGroups {
  const groups: AssignmentGroups = { todo: [], unsent: [], submitted: [], ended: [] };
  // A task whose stored status has just changed can be in the results of two queries.
  const assignmentsById = new Map(assignments.map((assignment) => [getAssignmentId(assignment), assignment]));
  for (const assignment of [...assignmentsById.values()].sort((a, b) => a.task.deadline - b.task.deadline)) {
    const status = getTaskStatus(assignment.task, now);
    const isOwnWork = (work: WorkReference) => belongsToAssignment(work, assignment);
    if (unsentWork.some(isOwnWork)) groups.unsent.push(assignment);
    else if (status === 'ended') groups.ended.push(assignment);
    else if (status === 'active') groups[submissions.some(isOwnWork) ? 'submitted' : 'todo'].push(assignment);
  }
  groups.ended.sort((a, b) => getTaskEndTime(b.task) - getTaskEndTime(a.task));
  return groups;
}
