import { createClass, joinClass, setRemoved, type TestClass, type TestStudent } from './support/classes';
import { getOutcome } from './support/outcomes';
import { setUpServer } from './support/TestServer';

const server = setUpServer('roster');
let student: TestClass & TestStudent;

beforeEach(async () => {
  const schoolClass = await createClass(server);
  student = { ...schoolClass, ...(await joinClass(server, schoolClass, '小明')) };
});

function renameStudent(name: string) {
  return server.call('renameStudent', student.teacherId, { studentId: student.studentId, name });
}

describe('renameStudent', () => {
  test('updates the name and its pinyin', async () => {
    await renameStudent('李明');
    expect(await server.listDocuments('students')).toMatchObject([{ name: '李明', namePinyin: 'li ming' }]);
  });

  test('moves the claim from the old name to the new one', async () => {
    await renameStudent('李明');
    expect(await getOutcome(joinClass(server, student, '小明'))).toBe('ok');
    expect(await getOutcome(joinClass(server, student, '李明'))).toBe('name-taken');
  });

  test("refuses a classmate's name", async () => {
    await joinClass(server, student, '小红');
    expect(await getOutcome(renameStudent('小红'))).toBe('name-taken');
  });

  test('keeps the claim when the name is unchanged', async () => {
    await renameStudent('小明');
    expect(await getOutcome(joinClass(server, student, '小明'))).toBe('name-taken');
  });
});

describe('removing a student', () => {
  test("deletes the family's membership", async () => {
    await setRemoved(server, student, true);
    expect(await server.listDocuments('members')).toEqual([]);
  });

  test('keeps the membership of a twin', async () => {
    const twin = await joinClass(server, student, '小亮', student.parentUserId);
    await setRemoved(server, student, true);
    expect(await server.listDocuments('members')).toMatchObject([{ studentIds: [twin.studentId] }]);
  });

  test('frees the name', async () => {
    await setRemoved(server, student, true);
    expect(await getOutcome(joinClass(server, student, '小明'))).toBe('ok');
  });

  test.each(['小明', '李明'])('stops the family from joining again as %s', async (childName) => {
    await setRemoved(server, student, true);
    expect(await getOutcome(joinClass(server, student, childName, student.parentUserId))).toBe(
      'family-removed',
    );
  });

  test("twice does not release the claim of the name's next holder", async () => {
    await setRemoved(server, student, true);
    await joinClass(server, student, '小明');
    await setRemoved(server, student, true);
    expect(await getOutcome(joinClass(server, student, '小明'))).toBe('name-taken');
  });
});

describe('undoing a removal', () => {
  beforeEach(() => setRemoved(server, student, true));

  test('restores the membership', async () => {
    await setRemoved(server, student, false);
    expect(await server.listDocuments('members')).toMatchObject([{ studentIds: [student.studentId] }]);
  });

  test('claims the name again', async () => {
    await setRemoved(server, student, false);
    expect(await getOutcome(joinClass(server, student, '小明'))).toBe('name-taken');
  });

  test('needs a rename when another student has taken the name', async () => {
    await joinClass(server, student, '小明');
    expect(await getOutcome(setRemoved(server, student, false))).toBe('name-taken');
    await renameStudent('小明(大)');
    await setRemoved(server, student, false);
    expect(await server.listDocuments('studentNames')).toHaveLength(2);
  });
});
