import { queries, type QuerySpec } from '../../../src/firebase/queries';
import { SIGNED_IN_ACTORS, type Actor } from './fixture';

interface QueryCase {
  spec: QuerySpec;
  allowedActors: readonly Actor[];
}

const LIMIT = 20;
const WORK_COLLECTIONS = ['submissions', 'reports', 'flowers', 'taskProgress', 'readingLogs'] as const;
const WORK_SCOPES = [
  { classId: 'class' },
  { taskId: 'task' },
  { studentId: 'student' },
  { taskId: 'task', studentId: 'student' },
];

const allowTeacher = (spec: QuerySpec): QueryCase => ({ spec, allowedActors: ['ownTeacher'] });
const allowParent = (spec: QuerySpec): QueryCase => ({ spec, allowedActors: ['ownParent'] });
const allowMembers = (spec: QuerySpec): QueryCase => ({
  spec,
  allowedActors: ['ownParent', 'classmateParent'],
});
const allowTeacherAndMembers = (spec: QuerySpec): QueryCase => ({
  spec,
  allowedActors: ['ownTeacher', 'ownParent', 'classmateParent'],
});

/** Each query of the app, built for the fixture's owners. */
export const QUERY_CASES: Record<keyof typeof queries, QueryCase[]> = {
  schoolsInCity: [{ spec: queries.schoolsInCity('浙江省', '杭州市'), allowedActors: SIGNED_IN_ACTORS }],
  libraryItems: [{ spec: queries.libraryItems('classic'), allowedActors: ['ownTeacher', 'otherTeacher'] }],
  teacherClasses: [allowTeacher(queries.teacherClasses('ownTeacher'))],
  classStudents: [allowTeacher(queries.classStudents('ownTeacher', 'class'))],
  viewerStudents: [
    allowTeacher(queries.viewerStudents({ teacherId: 'ownTeacher' })),
    allowParent(queries.viewerStudents({ parentUserId: 'ownParent' })),
  ],
  teacherOpenTasks: [allowTeacher(queries.teacherOpenTasks('ownTeacher'))],
  teacherEndedTasks: [allowTeacher(queries.teacherEndedTasks('ownTeacher', LIMIT))],
  teacherClassEndedTasks: [
    allowTeacherAndMembers(queries.teacherClassEndedTasks('ownTeacher', 'class', LIMIT)),
  ],
  teacherClassTasks: [allowTeacherAndMembers(queries.teacherClassTasks('ownTeacher', 'class'))],
  batchTasks: [allowTeacher(queries.batchTasks('ownTeacher', 'batch'))],
  taskReminders: [allowTeacher(queries.taskReminders('ownTeacher', 'task'))],
  classReportsSince: [allowTeacher(queries.classReportsSince('ownTeacher', 'class', 0))],
  familyOpenTasks: [allowMembers(queries.familyOpenTasks('class'))],
  familyEndedTasks: [allowMembers(queries.familyEndedTasks('class', LIMIT))],
  work: WORK_COLLECTIONS.flatMap((name) =>
    WORK_SCOPES.flatMap((scope) => [
      allowTeacher(queries.work(name, { teacherId: 'ownTeacher' }, scope)),
      allowParent(queries.work(name, { parentUserId: 'ownParent' }, scope)),
    ]),
  ),
  latestStudentWork: (['submissions', 'reports', 'flowers'] as const).map((name) =>
    allowParent(queries.latestStudentWork(name, 'ownParent', 'student', LIMIT)),
  ),
};
