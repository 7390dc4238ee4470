import { listDocuments } from '../../functions/src/database/queries';
import type { TaskContent } from '../../src/domain/calls/tasks';
import { DAY_MS } from '../../src/domain/durations';
import type { SchoolClass, Student, Task, User } from '../../src/domain/entities';
import { fromShanghaiClock, toDateKey, type EpochMs } from '../../src/domain/time';
import { createAccount, createClass, createFamily, createTeacher } from '../seed/accounts';
import { buildBookContent, buildHandwritingContent, buildReadingContent, publishTasks } from '../seed/tasks';
import type { LocalBackend } from '../stack/localBackend';
import { PARENT_LOGIN, TEACHER_LOGIN, TWO_CHILD_PARENT_LOGIN } from './logins';
import { seedFlowers, seedWork } from './seedWork';
import { FIRST_CLASS_NAMES, SECOND_CLASS_NAMES, UNJOINED_NAMES } from './studentNames';

const PARENT_PHONES_BY_CHILD_NAME: Record<string, string> = {
  林小满: PARENT_LOGIN.phone,
  周安安: TWO_CHILD_PARENT_LOGIN.phone,
  周乐乐: TWO_CHILD_PARENT_LOGIN.phone,
};

/** These children have not started the active tasks, so that a newcomer has work to try. */
const IDLE_CHILD_NAMES = ['林小满', '周乐乐'];

/** `startDay` and `endDay` count days from today. */
const TASK_PLAN: { content: TaskContent; startDay: number; endDay: number }[] = [
  { content: buildReadingContent('jing-ye-si'), startDay: -26, endDay: -25 },
  {
    content: buildHandwritingContent('晨绒球汉艳服装扮', '生字：大青树下的小学'),
    startDay: -22,
    endDay: -21,
  },
  { content: buildReadingContent('shan-xing'), startDay: -19, endDay: -18 },
  { content: buildReadingContent('si-ma-guang'), startDay: -15, endDay: -14 },
  { content: buildHandwritingContent('寒径斜霜赠刘盖菊', '生字：古诗三首'), startDay: -12, endDay: -11 },
  { content: buildReadingContent('yin-hu-shang-chu-qing-hou-yu'), startDay: -8, endDay: -7 },
  { content: buildReadingContent('wang-dong-ting'), startDay: -4, endDay: -3 },
  { content: buildBookContent('xi-you-ji', 1, 3), startDay: -5, endDay: 2 },
  { content: buildHandwritingContent('断楚至孤帆饮初镜', '生字：望天门山'), startDay: -2, endDay: 2 },
  { content: buildReadingContent('wang-tian-men-shan'), startDay: -1, endDay: 1 },
  { content: buildReadingContent('chun-xiao'), startDay: 2, endDay: 4 },
];

function getTimeOnDay(dayOffset: number, clockTime: string): EpochMs {
  return fromShanghaiClock(`${toDateKey(Date.now() + dayOffset * DAY_MS)}T${clockTime}`);
}

async function seedRoster(
  backend: LocalBackend,
  schoolClass: SchoolClass,
  names: string[],
): Promise<Student[]> {
  const students: Student[] = [];
  for (const name of names) {
    const parent = await createAccount(backend, PARENT_PHONES_BY_CHILD_NAME[name]);
    const family = await createFamily(backend, schoolClass, {
      name,
      parent,
      joinedAt: getTimeOnDay(-28, '19:30'),
    });
    students.push(family.student);
  }
  return students;
}

function listParticipants(task: Task, students: Student[]): Student[] {
  const roster = students.filter((student) => student.classId === task.classId);
  if (task.status === 'scheduled') return [];
  return task.status === 'ended' ? roster : roster.filter(({ name }) => !IDLE_CHILD_NAMES.includes(name));
}

async function seedDemoSchool(backend: LocalBackend): Promise<void> {
  const teacher = await createTeacher(backend, TEACHER_LOGIN.phone);
  const firstClass = await createClass(backend, teacher, { number: 1, color: 'sky' });
  const secondClass = await createClass(backend, teacher, { number: 2, color: 'apricot' });
  const students = [
    ...(await seedRoster(backend, firstClass, FIRST_CLASS_NAMES)),
    ...(await seedRoster(backend, secondClass, SECOND_CLASS_NAMES)),
  ];
  const expectedNames = [...FIRST_CLASS_NAMES, ...UNJOINED_NAMES];
  await backend.call('updateClass', teacher.userId, { classId: firstClass.id, expectedNames });

  const tasks: Task[] = [];
  for (const { content, startDay, endDay } of TASK_PLAN) {
    const schedule = { startsAt: getTimeOnDay(startDay, '16:00'), deadline: getTimeOnDay(endDay, '21:00') };
    tasks.push(...(await publishTasks(backend, [firstClass, secondClass], { content, ...schedule })));
  }
  await Promise.all(tasks.map((task) => seedWork(backend, task, listParticipants(task, students))));
  for (const task of tasks.filter(({ status }) => status === 'ended'))
    await seedFlowers(backend, task, students);
}

export async function findDemoTeacher(backend: LocalBackend): Promise<User | undefined> {
  const [teacher] = await listDocuments(backend.collections.users.where('phone', '==', TEACHER_LOGIN.phone));
  return teacher;
}

/** Seeds one teacher, two classes of 48 and four weeks of work, unless the teacher already exists. */
export async function seedDemoSchoolOnce(backend: LocalBackend): Promise<void> {
  if (await findDemoTeacher(backend)) return;
  console.log('Creating the demo school…');
  await seedDemoSchool(backend);
}
