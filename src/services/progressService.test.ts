import { isOnline } from '../device/network';
import { ACTIVITY_HEARTBEAT_MS } from '../domain/entities';
import { mergeDocument } from '../firebase/writes';
import { reportTake, startActivity } from './progressService';

jest.mock('../device/network', () => ({ isOnline: jest.fn() }));
jest.mock('../firebase/writes', () => ({
  mergeDocument: jest.fn(async () => {}),
  increment: (amount: number) => `increment(${amount})`,
  serverTimestamp: () => 'serverTimestamp',
}));

const OWNERSHIP = {
  taskId: 'task',
  studentId: 'ming',
  classId: 'class',
  teacherId: 'teacher',
  parentUserId: 'parent',
};

const listWrittenFields = () => jest.mocked(mergeDocument).mock.calls.map(([, , fields]) => fields);
const toActivityFields = (activities: string[]) => activities.map((activity) => ({ activity }));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.mocked(isOnline).mockReturnValue(true);
});

it('counts a take and writes no field that the rules do not list', () => {
  const record = { ...OWNERSHIP, taskTitle: '静夜思' };
  reportTake(record);
  expect(mergeDocument).toHaveBeenCalledWith('taskProgress', 'task_ming', {
    ...OWNERSHIP,
    takeCount: 'increment(1)',
    lastTakeAt: 'serverTimestamp',
  });
});

it('repeats the activity at each heartbeat until it stops', () => {
  const stopActivity = startActivity(OWNERSHIP, 'practising');
  jest.advanceTimersByTime(ACTIVITY_HEARTBEAT_MS);
  stopActivity();
  jest.advanceTimersByTime(ACTIVITY_HEARTBEAT_MS);
  expect(listWrittenFields()).toMatchObject(toActivityFields(['practising', 'practising', 'idle']));
});

it('keeps reporting an upload after the practice stops', () => {
  const stopPractising = startActivity(OWNERSHIP, 'practising');
  const stopUploading = startActivity(OWNERSHIP, 'uploading');
  stopPractising();
  stopUploading();
  expect(listWrittenFields()).toMatchObject(
    toActivityFields(['practising', 'uploading', 'uploading', 'idle']),
  );
});

it('writes no activity while offline', () => {
  jest.mocked(isOnline).mockReturnValue(false);
  startActivity(OWNERSHIP, 'practising')();
  expect(mergeDocument).not.toHaveBeenCalled();
});
