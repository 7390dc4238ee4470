import { buildReadAloudTask, buildStudent, NOW } from '../../test/builders';
import { getAssignmentId, groupAssignments, listAssignments } from './assignments';
import { DAY_MS, HOUR_MS } from './durations';
import type { ReadAloudTask } from './entities';

const NO_WORK = { submissions: [], unsentWork: [] };
const MING_WORK = [{ taskId: 'task', studentId: 'ming' }];

function buildAssignment(overrides: Partial<ReadAloudTask> = {}, studentId = 'ming') {
  return { task: buildReadAloudTask(overrides), student: buildStudent(studentId) };
}

describe('listAssignments', () => {
  it('pairs a task with each active child of its class', () => {
    const students = [
      buildStudent('ming'),
      buildStudent('twin'),
      buildStudent('removed', { removed: true }),
      buildStudent('older', { classId: 'other-class' }),
    ];
    expect(listAssignments([buildReadAloudTask()], students).map(getAssignmentId)).toEqual([
      'task_ming',
      'task_twin',
    ]);
  });
});

describe('groupAssignments', () => {
  it('lists a scheduled task from its start time, whatever its stored status', () => {
    const assignments = [buildAssignment({ status: 'scheduled', startsAt: NOW })];
    expect(groupAssignments(assignments, NO_WORK, NOW - 1).todo).toEqual([]);
    expect(groupAssignments(assignments, NO_WORK, NOW).todo).toEqual(assignments);
  });

  it('groups siblings by their own submissions', () => {
    const [ming, twin] = [buildAssignment(), buildAssignment({}, 'twin')];
    const groups = groupAssignments([ming, twin], { ...NO_WORK, submissions: MING_WORK }, NOW);
    expect(groups).toMatchObject({ todo: [twin], submitted: [ming] });
  });

  it('keeps an ended task with unsent work out of the history', () => {
    const assignments = [buildAssignment({ deadline: NOW - HOUR_MS })];
    const groups = groupAssignments(assignments, { ...NO_WORK, unsentWork: MING_WORK }, NOW);
    expect(groups).toMatchObject({ unsent: assignments, ended: [] });
  });

  it('sorts tasks to do by nearest deadline', () => {
    const later = buildAssignment({ id: 'later', deadline: NOW + DAY_MS });
    const sooner = buildAssignment({ id: 'sooner', deadline: NOW + HOUR_MS });
    expect(groupAssignments([later, sooner], NO_WORK, NOW).todo).toEqual([sooner, later]);
  });

  it('sorts ended tasks by latest end, counting an early end', () => {
    const endedEarly = buildAssignment({ id: 'early', deadline: NOW + DAY_MS, endedAt: NOW - 2 * HOUR_MS });
    const expired = buildAssignment({ id: 'expired', deadline: NOW - HOUR_MS });
    expect(groupAssignments([endedEarly, expired], NO_WORK, NOW).ended).toEqual([expired, endedEarly]);
  });

  it('lists a task once when two queries return it', () => {
    expect(groupAssignments([buildAssignment(), buildAssignment()], NO_WORK, NOW).todo).toHaveLength(1);
  });
});
