import { fromShanghaiClock } from '../../src/domain/time';
import { buildClassRequest, createClass, createTeacher, joinClass } from './support/classes';
import { getOutcome, mapRange } from './support/outcomes';
import { setUpServer } from './support/TestServer';

const server = setUpServer('classes');

describe('createClass', () => {
  test('generates the name and a code without O, 0, I or 1', async () => {
    const { classId } = await createClass(server);
    expect(await server.getDocument('classes', classId)).toMatchObject({
      name: '三年级2班',
      schoolYear: 2026,
      inviteCode: expect.stringMatching(/^[A-HJ-NP-Z2-9]{6}$/),
      inviteActive: true,
    });
  });

  test('gives a double tap the same response twice', async () => {
    const teacherId = await createTeacher(server);
    const request = buildClassRequest();
    const [first, second] = await Promise.all(
      mapRange(2, () => server.call('createClass', teacherId, request)),
    );
    expect(second).toEqual({ ...first, isDuplicate: false });
  });

  test('creates one class for simultaneous requests with different ids', async () => {
    const teacherId = await createTeacher(server);
    await Promise.all(mapRange(4, () => createClass(server, { teacherId })));
    expect(await server.listDocuments('classes')).toHaveLength(1);
  });

  test('offers the class that the teacher already has this school year', async () => {
    const { teacherId, classId, inviteCode } = await createClass(server);
    expect(await server.call('createClass', teacherId, buildClassRequest())).toEqual({
      classId,
      inviteCode,
      isDuplicate: true,
    });
  });

  test('creates a new class of the same name from August', async () => {
    const { teacherId } = await createClass(server);
    server.now = fromShanghaiClock('2027-08-01T00:00');
    expect(await server.call('createClass', teacherId, buildClassRequest())).toMatchObject({
      isDuplicate: false,
    });
  });
});

describe('updateClass', () => {
  test('closes and reopens joining', async () => {
    const schoolClass = await createClass(server);
    const { teacherId, classId } = schoolClass;
    await server.call('updateClass', teacherId, { classId, inviteActive: false });
    expect(await getOutcome(joinClass(server, schoolClass, '小明'))).toBe('invite-closed');
    await server.call('updateClass', teacherId, { classId, inviteActive: true });
    expect(await getOutcome(joinClass(server, schoolClass, '小明'))).toBe('ok');
  });

  test('leaves an omitted field unchanged', async () => {
    const { teacherId, classId } = await createClass(server);
    await server.call('updateClass', teacherId, { classId, expectedNames: ['张三'] });
    await server.call('updateClass', teacherId, { classId, inviteActive: false });
    expect(await server.getDocument('classes', classId)).toMatchObject({
      expectedNames: ['张三'],
      inviteActive: false,
    });
  });

  test('refuses a list of 201 names', async () => {
    const { teacherId, classId } = await createClass(server);
    const expectedNames = mapRange(201, (index) => `学生${index}`);
    expect(await getOutcome(server.call('updateClass', teacherId, { classId, expectedNames }))).toBe(
      'name-list-too-long',
    );
  });
});

describe('resetInviteCode', () => {
  test('replaces the old code with a working one', async () => {
    const schoolClass = await createClass(server);
    const { teacherId, classId } = schoolClass;
    const response = await server.call('resetInviteCode', teacherId, { requestId: 'reset', classId });
    expect(await getOutcome(joinClass(server, schoolClass, '小明'))).toBe('invite-code-unknown');
    expect(await getOutcome(joinClass(server, response, '小明'))).toBe('ok');
  });

  test('keeps the members', async () => {
    const { teacherId, classId, inviteCode } = await createClass(server);
    const { studentId } = await joinClass(server, { inviteCode }, '小明');
    await server.call('resetInviteCode', teacherId, { requestId: 'reset', classId });
    expect(await server.listDocuments('members')).toMatchObject([{ studentIds: [studentId] }]);
  });

  test('returns the same code for a repeated request', async () => {
    const { teacherId, classId } = await createClass(server);
    const resetCode = () => server.call('resetInviteCode', teacherId, { requestId: 'reset', classId });
    expect(await resetCode()).toEqual(await resetCode());
  });
});
