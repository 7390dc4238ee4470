import type { ClientCollections } from '../domain/entities';
import type { EpochMs } from '../domain/time';

export type CollectionName = keyof ClientCollections;

type Filter = readonly [field: string, operator: '==' | 'in', value: string | readonly string[]];

/** A Firestore query as plain data. Its JSON is also its key in the list mirror. */
export interface QuerySpec<Name extends CollectionName = CollectionName> {
  collection: Name;
  filters: readonly Filter[];
  /** Sorts by `field`, descending, and returns the first `limit` documents. */
  latest?: { field: string; limit: number };
  /** Keeps the documents whose `field` is at or after `time`. */
  since?: { field: string; time: EpochMs };
}

export interface DocumentSpec<Name extends CollectionName = CollectionName> {
  collection: Name;
  id: string;
}

/** Rules are not filters, so every query of per-child documents names the caller as teacher or parent. */
export type Viewer = { teacherId: string } | { parentUserId: string };

/** Narrows a query of per-child documents. */
export interface WorkScope {
  classId?: string;
  taskId?: string;
  studentId?: string;
}

type WorkCollection = 'submissions' | 'reports' | 'flowers' | 'taskProgress' | 'readingLogs';

function selectWhereEqual<Name extends CollectionName>(collection: Name, values: object): QuerySpec<Name> {
  const entries: [string, string][] = Object.entries(values).sort(([a], [b]) => a.localeCompare(b));
  return { collection, filters: entries.map(([field, value]) => [field, '==', value]) };
}

function selectOpenTasks(values: object): QuerySpec<'tasks'> {
  const { collection, filters } = selectWhereEqual('tasks', values);
  return { collection, filters: [...filters, ['status', 'in', ['scheduled', 'active']]] };
}

function selectEndedTasks(values: object, limit: number): QuerySpec<'tasks'> {
  return {
    ...selectWhereEqual('tasks', { ...values, status: 'ended' }),
    latest: { field: 'deadline', limit },
  };
}

/** Every query that the app runs. A test checks that `firestore.indexes.json` covers this table. */
export const queries = {
  schoolsInCity: (province: string, city: string) => selectWhereEqual('schools', { province, city }),
  libraryItems: (kind: 'classic' | 'book') => selectWhereEqual('libraryItems', { kind }),

  teacherClasses: (teacherId: string) => selectWhereEqual('classes', { teacherId }),
  /** Includes removed students. */
  classStudents: (teacherId: string, classId: string) => selectWhereEqual('students', { teacherId, classId }),
  /** Includes removed students. */
  viewerStudents: (viewer: Viewer) => selectWhereEqual('students', viewer),

  teacherOpenTasks: (teacherId: string) => selectOpenTasks({ teacherId }),
  teacherEndedTasks: (teacherId: string, limit: number) => selectEndedTasks({ teacherId }, limit),
  teacherClassEndedTasks: (teacherId: string, classId: string, limit: number) =>
    selectEndedTasks({ teacherId, classId }, limit),
  teacherClassTasks: (teacherId: string, classId: string) =>
    selectWhereEqual('tasks', { teacherId, classId }),
  batchTasks: (teacherId: string, batchId: string) => selectWhereEqual('tasks', { teacherId, batchId }),
  taskReminders: (teacherId: string, taskId: string) => selectWhereEqual('reminders', { teacherId, taskId }),

  classReportsSince: (teacherId: string, classId: string, time: EpochMs): QuerySpec<'reports'> => ({
    ...selectWhereEqual('reports', { teacherId, classId }),
    since: { field: 'submittedAt', time },
  }),

  familyOpenTasks: (classId: string) => selectOpenTasks({ classId }),
  familyEndedTasks: (classId: string, limit: number) => selectEndedTasks({ classId }, limit),

  work: <Name extends WorkCollection>(collection: Name, viewer: Viewer, scope: WorkScope) =>
    selectWhereEqual(collection, { ...viewer, ...scope }),
  latestStudentWork: <Name extends 'submissions' | 'reports' | 'flowers'>(
    collection: Name,
    parentUserId: string,
    studentId: string,
    limit: number,
  ): QuerySpec<Name> => ({
    ...selectWhereEqual(collection, { parentUserId, studentId }),
    latest: { field: collection === 'flowers' ? 'createdAt' : 'submittedAt', limit },
  }),
};
