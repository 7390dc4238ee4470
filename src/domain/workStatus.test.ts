import { buildReadAloudTask, NOW } from '../../test/builders';
import { findSubmitBlocker, getLocalWorkStatus, getServerWorkStatus } from './workStatus';

describe('getLocalWorkStatus', () => {
  it.each([
    ['draft', false, 'draft'],
    ['queued', false, 'saved'],
    ['queued', true, 'uploading'],
  ] as const)('maps state %s with isSending=%s to %s', (state, isSending, kind) => {
    expect(getLocalWorkStatus({ state, refusalCode: null, taskRevision: 1 }, isSending, 1)).toEqual({ kind });
  });

  it('carries the code of a refusal', () => {
    expect(getLocalWorkStatus({ state: 'refused', refusalCode: 'task-ended' }, false)).toEqual({
      kind: 'refused',
      code: 'task-ended',
    });
  });

  it('refuses a draft made for an earlier revision', () => {
    expect(getLocalWorkStatus({ state: 'draft', refusalCode: null, taskRevision: 1 }, false, 2)).toEqual({
      kind: 'refused',
      code: 'task-revised',
    });
  });
});

describe('getServerWorkStatus', () => {
  it.each([
    [false, 'todo'],
    [true, 'missed'],
  ])('maps no attempt with isTaskEnded=%s to %s', (isTaskEnded, kind) => {
    expect(getServerWorkStatus(undefined, 0, isTaskEnded)).toEqual({ kind });
  });

  it.each([
    ['scoring', false, 'scoring'],
    ['scored', false, 'scored'],
    ['failed', false, 'delayed'],
    ['failed', true, 'needsTeacher'],
  ] as const)('maps state %s with needsTeacher=%s to %s', (state, needsTeacher, kind) => {
    expect(getServerWorkStatus({ state, needsTeacher }, 1, false)).toEqual({ kind });
  });

  it('reports scoring for an acknowledged attempt whose snapshot has not arrived', () => {
    expect(getServerWorkStatus(undefined, 1, false)).toEqual({ kind: 'scoring' });
  });
});

describe('findSubmitBlocker', () => {
  it.each([
    [{}, 2, null],
    [{}, 3, 'attempts-exhausted'],
    [{ startsAt: NOW + 1 }, 0, 'task-not-started'],
    [{ deadline: NOW }, 3, 'task-ended'],
  ])('maps task %j with %i attempts to %s', (overrides, attemptCount, expected) => {
    expect(findSubmitBlocker(buildReadAloudTask(overrides), attemptCount, NOW)).toBe(expected);
  });
});
