import { PARENT_LOGIN, TEACHER_LOGIN, TWO_CHILD_PARENT_LOGIN } from '../../dev/demo/logins';
import { createAccount as findAccount } from '../../dev/seed/accounts';
import type { Student, Task } from '../../src/domain/entities';
import {
  backend,
  buildBookContent,
  buildHandwritingContent,
  buildReadingContent,
  createAccount,
  createClassroom,
  createTeacher,
  getDocument,
  listDocuments,
  publishTask,
  type Account,
} from '../e2e/support/data';

/** The screens to capture as one account, as paths keyed by file name. */
export interface ScreenList {
  account?: Account;
  paths: Record<string, string>;
}

const TEACHER_TAB_PATHS = { classes: '/classes', tasks: '/tasks', publish: '/publish' };
const PARENT_TAB_PATHS = { 'my-tasks': '/tasks', results: '/results' };

function getClassPaths(classId: string) {
  return {
    'class-detail': `/classes/${classId}`,
    'class-name-list': `/classes/${classId}/names`,
    'class-invite-card': `/classes/${classId}/card`,
    'class-statistics': `/classes/${classId}/statistics`,
  };
}

function getTeacherTaskPaths({ id, type }: Task, student: Student) {
  const views = {
    read_aloud: ['board', 'priority', 'characters', 'activity'],
    handwriting: ['characters'],
    book_reading: ['logs'],
  };
  return {
    [`${type}-detail`]: `/tasks/${id}`,
    ...Object.fromEntries(views[type].map((view) => [`${type}-${view}`, `/tasks/${id}/insights/${view}`])),
    [`${type}-timeline`]: `/tasks/${id}/timeline/${student.id}`,
    [`${type}-review`]: `/tasks/${id}/review/${student.id}`,
    'student-detail': `/students/${student.id}`,
  };
}

function getParentTaskPaths({ id, type }: Task, student: Student) {
  return { [`${type}-do`]: `/task/${id}/${student.id}`, [`${type}-report`]: `/results/${id}/${student.id}` };
}

function mergeTaskPaths(tasks: Task[], student: Student, getPaths: (task: Task, student: Student) => object) {
  return Object.assign({}, ...tasks.map((task) => getPaths(task, student)));
}

export async function listDemoScreens(): Promise<ScreenList[]> {
  const { classes, students, tasks } = backend.collections;
  const [teacher, parent, twoChildParent] = await Promise.all(
    [TEACHER_LOGIN, PARENT_LOGIN, TWO_CHILD_PARENT_LOGIN].map(({ phone }) => findAccount(backend, phone)),
  );
  const [student] = await listDocuments(
    students.where('parentUserId', '==', twoChildParent.userId).where('name', '==', '周安安'),
  );
  const activeTasks = await listDocuments(
    tasks.where('classId', '==', student.classId).where('status', '==', 'active'),
  );
  const { inviteCode } = await getDocument(classes.doc(student.classId));
  return [
    { paths: { 'sign-in': '/' } },
    {
      account: await createAccount(),
      paths: { 'role-choice': '/role', 'teacher-profile': '/profile', 'join-class': `/join/${inviteCode}` },
    },
    {
      account: teacher,
      paths: {
        ...TEACHER_TAB_PATHS,
        publish: '/publish?libraryItemId=wang-dong-ting',
        'create-class': '/new-class',
        library: '/library',
        'library-classic': '/library/wang-dong-ting',
        'library-book': '/library/xi-you-ji',
        'teacher-me': '/me',
        ...getClassPaths(student.classId),
        ...mergeTaskPaths(activeTasks, student, getTeacherTaskPaths),
      },
    },
    { account: parent, paths: { ...PARENT_TAB_PATHS, 'privacy-notice': '/privacy' } },
    {
      account: twoChildParent,
      paths: {
        'my-tasks-two-children': '/tasks',
        'parent-me': '/me',
        ...mergeTaskPaths(activeTasks, student, getParentTaskPaths),
      },
    },
  ];
}

export async function listEmptyScreens(): Promise<ScreenList[]> {
  const [withoutStudents, withoutTasks, withoutWork] = await Promise.all([
    createClassroom([]),
    createClassroom(),
    createClassroom(),
  ]);
  const contents = [buildReadingContent(), buildHandwritingContent(), buildBookContent()];
  const tasks = await Promise.all(
    contents.map((content) => publishTask(withoutWork.schoolClass, { content })),
  );
  return [
    { account: await createAccount(), paths: { 'join-class': '/join' } },
    { account: await createTeacher(), paths: TEACHER_TAB_PATHS },
    { account: withoutStudents.teacher, paths: getClassPaths(withoutStudents.schoolClass.id) },
    { account: withoutTasks.parent, paths: PARENT_TAB_PATHS },
    { account: withoutWork.teacher, paths: mergeTaskPaths(tasks, withoutWork.student, getTeacherTaskPaths) },
    { account: withoutWork.parent, paths: mergeTaskPaths(tasks, withoutWork.student, getParentTaskPaths) },
  ];
}
