import { Timestamp } from 'firebase-admin/firestore';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/durations';
import { createClass, type TestClass } from './support/classes';
import { getOutcome, mapRange } from './support/outcomes';
import { BOOK_CONTENT, DEADLINE, HANDWRITING_CONTENT, POEM_CONTENT, publishTask } from './support/tasks';
import { setUpServer, START_TIME } from './support/TestServer';

const server = setUpServer('publish-tasks');
let schoolClass: TestClass;

beforeEach(async () => {
  schoolClass = await createClass(server);
});

describe('publishTasks', () => {
  test('creates one task per class, in one batch', async () => {
    const secondClass = await createClass(server, { teacherId: schoolClass.teacherId, number: 3 });
    const classIds = [schoolClass.classId, secondClass.classId];
    await publishTask(server, schoolClass, { classIds });
    const tasks = await server.listDocuments('tasks');
    expect(tasks.map((task) => task.classId).sort()).toEqual(classIds.sort());
    expect(new Set(tasks.map((task) => task.batchId)).size).toBe(1);
  });

  test('creates empty stats with the task', async () => {
    const taskId = await publishTask(server, schoolClass);
    expect(await server.getDocument('taskStats', taskId)).toMatchObject({ submittedStudentIds: [] });
  });

  test('stores times as Timestamps and does not store the id', async () => {
    const taskId = await publishTask(server, schoolClass);
    const snapshot = await server.context.firestore.doc(`tasks/${taskId}`).get();
    expect([snapshot.get('startsAt'), snapshot.get('deadline'), snapshot.get('id')]).toEqual([
      Timestamp.fromMillis(START_TIME),
      Timestamp.fromMillis(DEADLINE),
      undefined,
    ]);
  });

  test("creates nothing when one class is another teacher's", async () => {
    const classIds = [schoolClass.classId, (await createClass(server)).classId];
    expect(await getOutcome(publishTask(server, schoolClass, { classIds }))).toBe('forbidden');
    expect(await server.listDocuments('tasks')).toEqual([]);
  });

  test('creates one task for a double tap', async () => {
    await Promise.all(mapRange(2, () => publishTask(server, schoolClass, { requestId: 'request' })));
    expect(await server.listDocuments('tasks')).toHaveLength(1);
  });

  test('acknowledges a known request after its deadline', async () => {
    const taskId = await publishTask(server, schoolClass, { requestId: 'request' });
    server.now = DEADLINE;
    expect(await publishTask(server, schoolClass, { requestId: 'request' })).toBe(taskId);
  });

  test("replaces a start in the past with the server's time", async () => {
    await publishTask(server, schoolClass, { startsAt: START_TIME - HOUR_MS });
    expect(await server.listDocuments('tasks')).toMatchObject([{ startsAt: START_TIME, status: 'active' }]);
  });

  test.each([
    ['exactly 10 minutes', 'deadline-too-soon', 10 * MINUTE_MS],
    ['just over 10 minutes', 'ok', 10 * MINUTE_MS + 1],
    ['exactly 60 days', 'ok', 60 * DAY_MS],
    ['just over 60 days', 'deadline-too-far', 60 * DAY_MS + 1],
  ])('a deadline %s ahead gives %s', async (_description, expectedOutcome, offsetMs) => {
    expect(await getOutcome(publishTask(server, schoolClass, { deadline: START_TIME + offsetMs }))).toBe(
      expectedOutcome,
    );
  });

  test.each([
    ['a text of 2,001 characters', 'text-too-long', { ...POEM_CONTENT, text: '春'.repeat(2001) }],
    ['pinyin of the wrong length', 'invalid-request', { ...POEM_CONTENT, pinyin: ['chuáng'] }],
    ['targets without a Han character', 'text-not-chinese', { ...HANDWRITING_CONTENT, targetChars: 'abc' }],
    ['a reversed chapter range', 'chapter-range', { ...BOOK_CONTENT, chapterFrom: 4 }],
  ])('refuses %s with %s', async (_description, expectedCode, content) => {
    expect(await getOutcome(publishTask(server, schoolClass, { content }))).toBe(expectedCode);
  });

  test.each([
    [
      'derives the readings of a text',
      { ...POEM_CONTENT, text: '銀行，20个' },
      ['yín', 'háng', 'èr shí', '', 'gè'],
    ],
    ["keeps the teacher's readings", { ...POEM_CONTENT, text: '斜', pinyin: ['xiá'] }, ['xiá']],
    ['applies no tone sandhi to targets', { ...HANDWRITING_CONTENT, targetChars: '一个' }, ['yī', 'gè']],
  ])('%s', async (_description, content, expectedPinyin) => {
    await publishTask(server, schoolClass, { content });
    expect(await server.listDocuments('tasks')).toMatchObject([{ pinyin: expectedPinyin }]);
  });

  test('stores key terms only where families cannot read them', async () => {
    const taskId = await publishTask(server, schoolClass, { content: BOOK_CONTENT });
    expect(await server.findDocumentPaths(['花果山'])).toEqual([`taskKeyTerms/${taskId}`]);
  });
});

test('annotateText lists the alternatives of polyphonic characters only', async () => {
  expect(await server.call('annotateText', schoolClass.teacherId, { text: '长江' })).toEqual({
    pinyin: ['cháng', 'jiāng'],
    alternatives: { 长: ['cháng', 'zhǎng'] },
  });
});

test('getStrokeOutlines omits a character without stroke data', async () => {
  expect(await server.call('getStrokeOutlines', schoolClass.teacherId, { characters: '一𠮷' })).toEqual({
    一: { strokes: [expect.any(String)], medians: [expect.any(Array)] },
  });
});
