import { createClass, joinClass, setRemoved } from './support/classes';
import { getOutcome } from './support/outcomes';
import { addClassmate, createAssignment, publishTask, setFlower, type Assignment } from './support/tasks';
import { setUpServer } from './support/TestServer';

const server = setUpServer('flowers');
let assignment: Assignment;

beforeEach(async () => {
  assignment = await createAssignment(server);
});

async function countFlowers() {
  const flowers = await server.listDocuments('flowers');
  const student = await server.getDocument('students', assignment.studentId);
  return { documentCount: flowers.length, flowersTotal: student?.flowersTotal };
}

test.each([
  [[true], 1],
  [[true, true], 1],
  [[true, false], 0],
  [[true, false, false], 0],
])('the toggles %j leave %i flower(s)', async (states, expectedCount) => {
  for (const on of states) await setFlower(server, assignment, on);
  expect(await countFlowers()).toEqual({ documentCount: expectedCount, flowersTotal: expectedCount });
});

test('simultaneous toggles on two tasks keep flowersTotal equal to the number of flowers', async () => {
  const secondAssignment = { ...assignment, taskId: await publishTask(server, assignment) };
  await Promise.all(
    [assignment, secondAssignment].flatMap((target) =>
      [true, false, true].map((on) => setFlower(server, target, on)),
    ),
  );
  const { documentCount, flowersTotal } = await countFlowers();
  expect(flowersTotal).toBe(documentCount);
});

test('one call gives each listed student one flower', async () => {
  const { teacherId, taskId, studentId } = assignment;
  const classmate = await addClassmate(server, assignment);
  await server.call('toggleFlower', teacherId, {
    taskId,
    studentIds: [studentId, classmate.studentId, studentId],
    on: true,
  });
  expect(await server.listDocuments('students')).toMatchObject([{ flowersTotal: 1 }, { flowersTotal: 1 }]);
});

test('a removed student gets no flower', async () => {
  await setRemoved(server, assignment, true);
  await setFlower(server, assignment, true);
  expect(await countFlowers()).toEqual({ documentCount: 0, flowersTotal: 0 });
});

test('a student of another class is refused', async () => {
  const outsider = await joinClass(server, await createClass(server), '小红');
  expect(await getOutcome(setFlower(server, { ...assignment, ...outsider }, true))).toBe('forbidden');
});
