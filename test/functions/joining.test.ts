import { DAY_MS, HOUR_MS } from '../../src/domain/durations';
import { CONSENT_VERSION } from '../../src/domain/entities';
import {
  createAccount,
  createClass,
  joinClass,
  joinStudents,
  setRemoved,
  type TestClass,
} from './support/classes';
import { countOutcomes, getOutcome, mapRange } from './support/outcomes';
import { setUpServer, START_TIME } from './support/TestServer';

const server = setUpServer('joining');
const UNKNOWN_CODE = 'AB3K7M';
let schoolClass: TestClass;

beforeEach(async () => {
  schoolClass = await createClass(server);
});

function previewInvite(userId: string, code = schoolClass.inviteCode) {
  return server.call('previewInvite', userId, { code });
}

async function enterUnknownCodes(userId: string, count: number): Promise<void> {
  for (let index = 0; index < count; index++) {
    expect(await getOutcome(previewInvite(userId, UNKNOWN_CODE))).toBe('invite-code-unknown');
  }
}

describe('previewInvite', () => {
  test("shows the school, the class, the teacher and only the caller's children", async () => {
    const { parentUserId } = await joinClass(server, schoolClass, '小明');
    await joinClass(server, schoolClass, '小红');
    expect(await previewInvite(parentUserId)).toEqual({
      schoolName: '实验小学',
      className: '三年级2班',
      classColor: 'mint',
      teacherName: '林老师',
      joinedChildNames: ['小明'],
    });
  });

  test('shows a newcomer nothing of a closed class', async () => {
    await server.call('updateClass', schoolClass.teacherId, {
      classId: schoolClass.classId,
      inviteActive: false,
    });
    expect(await getOutcome(previewInvite(await createAccount(server)))).toBe('invite-closed');
  });
});

describe('the limit on unknown codes', () => {
  test('refuses even a valid code after 10 misses in an hour', async () => {
    const userId = await createAccount(server);
    await enterUnknownCodes(userId, 10);
    await expect(joinClass(server, schoolClass, '小明', userId)).rejects.toMatchObject({
      code: 'rate-limited',
      details: { retryAt: START_TIME + HOUR_MS },
    });
  });

  test('allows 20 misses a day', async () => {
    const userId = await createAccount(server);
    await enterUnknownCodes(userId, 10);
    server.now += HOUR_MS;
    await enterUnknownCodes(userId, 10);
    await expect(previewInvite(userId)).rejects.toMatchObject({ details: { retryAt: START_TIME + DAY_MS } });
  });

  test('holds for simultaneous misses', async () => {
    const userId = await createAccount(server);
    await enterUnknownCodes(userId, 9);
    expect(await countOutcomes(mapRange(4, () => previewInvite(userId, UNKNOWN_CODE)))).toEqual({
      'invite-code-unknown': 1,
      'rate-limited': 3,
    });
  });
});

describe('joinClass', () => {
  test('stores the normalized name, its pinyin and the consent', async () => {
    const { studentId } = await joinClass(server, schoolClass, ' 单　明 ');
    expect(await server.getDocument('students', studentId)).toMatchObject({
      name: '单明',
      namePinyin: 'shan ming',
      consentAt: START_TIME,
      consentVersion: CONSENT_VERSION,
    });
  });

  test('sets the parent role', async () => {
    const { parentUserId } = await joinClass(server, schoolClass, '小明');
    expect(await server.getDocument('users', parentUserId)).toMatchObject({ role: 'parent' });
  });

  test('leaves the role unset when it refuses', async () => {
    await joinClass(server, schoolClass, '小明');
    const userId = await createAccount(server);
    await getOutcome(joinClass(server, schoolClass, '小明', userId));
    expect(await server.getDocument('users', userId)).toMatchObject({ role: null });
  });

  test('returns the existing child to the same parent', async () => {
    const { parentUserId, studentId } = await joinClass(server, schoolClass, '小明');
    const request = { code: schoolClass.inviteCode, childName: '小 明', consentVersion: CONSENT_VERSION };
    expect(await server.call('joinClass', parentUserId, request)).toEqual({ studentId, alreadyJoined: true });
  });

  test('gives a double tap the same child twice', async () => {
    const userId = await createAccount(server);
    const [first, second] = await Promise.all(
      mapRange(2, () => joinClass(server, schoolClass, '小明', userId)),
    );
    expect(second).toEqual(first);
  });

  test('tells another parent that an equal name is taken', async () => {
    await joinClass(server, schoolClass, '阿依古丽·买买提');
    expect(await getOutcome(joinClass(server, schoolClass, '阿依古丽 • 买买提'))).toBe('name-taken');
  });

  test('allows a name that is taken only in another class', async () => {
    await joinClass(server, await createClass(server), '小明');
    expect(await getOutcome(joinClass(server, schoolClass, '小明'))).toBe('ok');
  });

  test('makes 40 students of 50 simultaneous joins with 40 names', async () => {
    const joins = mapRange(50, (index) => joinClass(server, schoolClass, `学生${index % 40}`));
    expect(await countOutcomes(joins)).toEqual({ ok: 40, 'name-taken': 10 });
    expect(await server.listDocuments('students')).toHaveLength(40);
  });
});

describe('a class with 195 of its 200 roster slots taken', () => {
  beforeEach(async () => {
    const { classId } = schoolClass;
    await server.writeDocuments(
      'rosterSlots',
      mapRange(195, (index) => ({ id: `${classId}_${index}`, classId })),
    );
  });

  test('admits exactly 5 of 10 simultaneous joins', async () => {
    const joins = mapRange(10, (index) => joinClass(server, schoolClass, `学生${index}`));
    expect(await countOutcomes(joins)).toEqual({ ok: 5, 'class-full': 5 });
  });

  test("gives a removed student's slot to a newcomer, and then cannot undo the removal", async () => {
    const student = { ...schoolClass, ...(await joinClass(server, schoolClass, '小明')) };
    await setRemoved(server, student, true);
    await joinStudents(server, schoolClass, 5);
    expect(await getOutcome(setRemoved(server, student, false))).toBe('class-full');
  });
});
