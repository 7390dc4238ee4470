import { createAccount, createClass, createTeacher, joinClass, PROFILE, SCHOOL } from './support/classes';
import { getOutcome } from './support/outcomes';
import { setUpServer } from './support/TestServer';

const server = setUpServer('teacher-profile');

describe('addSchool', () => {
  test('stores the school with its city and its author', async () => {
    const userId = await createAccount(server);
    const { id } = await server.call('addSchool', userId, SCHOOL);
    expect(await server.listDocuments('schools')).toEqual([{ ...SCHOOL, id, addedByUserId: userId }]);
  });

  test('returns the existing school for an equal name in the same city', async () => {
    const school = await server.call('addSchool', await createAccount(server), SCHOOL);
    const request = { ...SCHOOL, name: ' 实验 小学' };
    expect(await server.call('addSchool', await createAccount(server), request)).toEqual(school);
  });

  test('does not set the role', async () => {
    const userId = await createAccount(server);
    await server.call('addSchool', userId, SCHOOL);
    expect(await server.getDocument('users', userId)).toMatchObject({ role: null });
  });

  test('allows an account 10 new schools a day', async () => {
    const userId = await createAccount(server);
    const addNumberedSchool = (number: number) =>
      server.call('addSchool', userId, { ...SCHOOL, name: `第${number}小学` });
    for (let number = 1; number <= 10; number++) await addNumberedSchool(number);
    expect(await getOutcome(addNumberedSchool(11))).toBe('rate-limited');
  });
});

describe('saveTeacherProfile', () => {
  test('stores the profile and sets the role', async () => {
    const userId = await createTeacher(server);
    expect(await server.getDocument('teacherProfiles', userId)).toMatchObject({ ...PROFILE, userId });
    expect(await server.getDocument('users', userId)).toMatchObject({ role: 'teacher' });
  });

  test('refuses an unknown school', async () => {
    const call = server.call('saveTeacherProfile', await createAccount(server), {
      ...PROFILE,
      schoolId: 'unknown',
    });
    expect(await getOutcome(call)).toBe('not-found');
  });

  test('gives an account one role when it races a first join', async () => {
    const schoolClass = await createClass(server);
    const userId = await createAccount(server);
    const school = await server.call('addSchool', userId, SCHOOL);
    const outcomes = await Promise.all([
      getOutcome(joinClass(server, schoolClass, '小明', userId)),
      getOutcome(server.call('saveTeacherProfile', userId, { ...PROFILE, schoolId: school.id })),
    ]);
    expect(outcomes.sort()).toEqual(['ok', 'role-conflict']);
  });
});
