import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import ReactNative, { type FlatListProps } from 'react-native';

import {
  buildClass,
  buildReadAloudTask,
  buildReport,
  buildStudent,
  buildSubmission,
  NOW,
} from '../../../../test/builders';
import { StudentAvatar } from '../../../components/tasks/StudentAvatar';
import { UiProvider } from '../../../components/ui/UiProvider';
import type { User } from '../../../domain/entities';
import { listenToDocument, listenToQuery, type SnapshotObserver } from '../../../firebase/listeners';
import type { CollectionName } from '../../../firebase/queries';
import { AccountContext } from '../../../hooks/useAccount';
import { stopAllListeners } from '../../../services/liveStores';
import type { RootStackParams } from '../../navigation/routes';
import { TaskDetailScreen } from './TaskDetailScreen';

jest.mock('../../../firebase/listeners', () => ({ listenToQuery: jest.fn(), listenToDocument: jest.fn() }));
jest.mock('../../../firebase/firestore', () => ({}));
jest.mock('../../../firebase/calls', () => ({}));
jest.mock('../../../services/mirror', () => ({ readMirror: jest.fn(), writeMirror: jest.fn() }));
jest.mock('../../../device/network', () => ({ isOnline: () => true, subscribeToNetwork: () => () => {} }));
// Each submitted row renders one avatar, so the avatar's calls are the rows' renders.
jest.mock('../../../components/tasks/StudentAvatar', () => ({ StudentAvatar: jest.fn(() => null) }));

const STUDENT_COUNT = 96;
const TEACHER: User = { id: 'teacher', phone: '13800000000', role: 'teacher', createdAt: 0 };
const STUDENT_IDS = Array.from({ length: STUDENT_COUNT }, (_, index) => `student-${100 + index}`);
const LAST_STUDENT_ID = 'student-195';

const Stack = createNativeStackNavigator<RootStackParams>();
const { FlatList } = ReactNative;

let documents: Partial<Record<CollectionName, { id: string }[]>>;
let observers: Map<CollectionName, SnapshotObserver<unknown>>;

function addDocument(collection: CollectionName, document: { id: string }) {
  documents[collection] = [...(documents[collection] ?? []), document];
  act(() => observers.get(collection)?.onData(documents[collection]));
}

function deliverLastResult() {
  addDocument('submissions', buildSubmission(LAST_STUDENT_ID, { submittedAt: NOW }));
  addDocument('reports', buildReport(LAST_STUDENT_ID, { aiScore: 100, submittedAt: NOW }));
}

function listRenderedStudentIds(): string[] {
  return [...new Set(jest.mocked(StudentAvatar).mock.calls.map(([props]) => props.student.id))];
}

/** Renders a class of 96 in which all but the last student have scored 80. */
beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  const scoredIds = STUDENT_IDS.slice(0, -1);
  observers = new Map();
  documents = {
    classes: [buildClass()],
    tasks: [buildReadAloudTask()],
    students: STUDENT_IDS.map((id) => buildStudent(id)),
    submissions: scoredIds.map((id) => buildSubmission(id, { state: 'scored' })),
    reports: scoredIds.map((id) => buildReport(id, { aiScore: 80 })),
  };
  jest.mocked(listenToQuery).mockImplementation(({ collection }, observer: SnapshotObserver<unknown>) => {
    observers.set(collection, observer);
    observer.onData(documents[collection] ?? []);
    return () => {};
  });
  jest.mocked(listenToDocument).mockImplementation(({ collection }, observer: SnapshotObserver<unknown>) => {
    observer.onData(documents[collection]?.[0]);
    return () => {};
  });
  // Jest has no layout, so a virtualised list would mount only its first ten rows.
  const UnvirtualisedList = (props: FlatListProps<unknown>) => (
    <FlatList {...props} initialNumToRender={STUDENT_COUNT} />
  );
  jest.spyOn(ReactNative, 'FlatList', 'get').mockReturnValue(UnvirtualisedList as unknown as typeof FlatList);

  render(
    <UiProvider>
      <AccountContext value={TEACHER}>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="TaskDetail" component={TaskDetailScreen} initialParams={{ taskId: 'task' }} />
          </Stack.Navigator>
        </NavigationContainer>
      </AccountContext>
    </UiProvider>,
  );
  await act(async () => {});
});

afterEach(() => {
  stopAllListeners();
  jest.clearAllMocks();
  jest.useRealTimers();
});

test('with 96 students, one result re-renders only its own row and the totals', () => {
  expect(listRenderedStudentIds()).toHaveLength(STUDENT_COUNT - 1);
  jest.mocked(StudentAvatar).mockClear();

  deliverLastResult();

  expect(listRenderedStudentIds()).toEqual([LAST_STUDENT_ID]);
  expect(screen.getByLabelText('Completion 100%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Average 80.2')).toBeOnTheScreen();
});

test('a score that daily logs can still change is labelled provisional', () => {
  const logSummary = { metDayCount: 1, taskDayCount: 5, finalAt: NOW + 1 };

  addDocument('submissions', buildSubmission(LAST_STUDENT_ID));
  addDocument('reports', buildReport(LAST_STUDENT_ID, { logSummary }));

  expect(screen.getByText(/Provisional/)).toBeOnTheScreen();
});
