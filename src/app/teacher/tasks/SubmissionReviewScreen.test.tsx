import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { buildClass, buildReadAloudTask, buildReport, buildSummary, NOW } from '../../../../test/builders';
import { UiProvider } from '../../../components/ui/UiProvider';
import type { Report } from '../../../domain/entities';
import { useStore } from '../../../hooks/useStore';
import { useTaskSummary, type TaskOverview } from '../../../hooks/useTaskSummary';
import type { Live } from '../../../services/live';
import { saveReview } from '../../../services/reviewService';
import { createStore } from '../../../services/store';
import type { RootStackParams } from '../../navigation/routes';
import { SubmissionReviewScreen } from './SubmissionReviewScreen';

jest.mock('../../../hooks/useTaskSummary', () => ({ useTaskSummary: jest.fn() }));
jest.mock('../../../hooks/useBaselines', () => ({ useBaselines: () => new Map() }));
jest.mock('../../../services/reviewService', () => ({ saveReview: jest.fn() }));
jest.mock('../../../firebase/calls', () => ({}));
jest.mock('../../../device/network', () => ({ isOnline: () => true, subscribeToNetwork: () => () => {} }));
jest.mock('../../../components/reports/SubmittedWorkView', () => ({ SubmittedWorkView: () => null }));

const Stack = createNativeStackNavigator<RootStackParams>();
const FIRST_REPORTS = [buildReport('first'), buildReport('second')];

function buildOverview(reports: Report[]): TaskOverview {
  return {
    task: buildReadAloudTask(),
    schoolClass: buildClass(),
    reminders: [],
    summary: buildSummary(['first', 'second'], { reports }),
  };
}

/** Opens the first student's work and returns the store that feeds the screen. */
async function renderReview(initialOverview: Live<TaskOverview>) {
  const store = createStore(initialOverview);
  jest.mocked(useTaskSummary).mockImplementation(function useStoredOverview() {
    return useStore(store);
  });
  render(
    <UiProvider>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen
            name="SubmissionReview"
            component={SubmissionReviewScreen}
            initialParams={{ taskId: 'task', studentId: 'first' }}
          />
        </Stack.Navigator>
      </NavigationContainer>
    </UiProvider>,
  );
  await act(async () => {});
  return store;
}

function typeComment(text: string) {
  return act(async () => fireEvent.changeText(screen.getByLabelText('Comment'), text));
}

/** Returns a function that delivers the server's response. */
async function pressSaveAndNext() {
  let resolveRequest = () => {};
  jest.mocked(saveReview).mockReturnValueOnce(new Promise((resolve) => (resolveRequest = resolve)));
  await act(async () => void fireEvent.press(screen.getByText('Save and next')));
  return () => act(async () => resolveRequest());
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));

test('Save and next opens the next student', async () => {
  await renderReview({ status: 'ready', data: buildOverview(FIRST_REPORTS) });
  await typeComment('有进步');

  const deliverResponse = await pressSaveAndNext();
  await deliverResponse();

  expect(screen.getByText('second')).toBeOnTheScreen();
});

test('Save and next opens the next student when the snapshot precedes the response', async () => {
  const store = await renderReview({ status: 'ready', data: buildOverview(FIRST_REPORTS) });
  const savedReport = buildReport('first', { teacherComment: '有进步', reviewedAt: NOW });
  await typeComment('有进步 ');

  const deliverResponse = await pressSaveAndNext();
  await act(async () =>
    store.set({ status: 'ready', data: buildOverview([savedReport, buildReport('second')]) }),
  );
  await deliverResponse();

  expect(screen.getByText('second')).toBeOnTheScreen();
});

test('Save and next keeps text that was typed during the request', async () => {
  await renderReview({ status: 'ready', data: buildOverview(FIRST_REPORTS) });

  const deliverResponse = await pressSaveAndNext();
  await typeComment('有进步');
  await deliverResponse();

  expect(screen.getByDisplayValue('有进步')).toBeOnTheScreen();
});

test('a comment typed offline survives a resubmission that arrives on reconnecting', async () => {
  const store = await renderReview({ status: 'cached', asOf: NOW, data: buildOverview(FIRST_REPORTS) });
  await typeComment('有进步');

  const reports = [...FIRST_REPORTS, buildReport('first', { attempt: 2 })];
  await act(async () => store.set({ status: 'ready', data: buildOverview(reports) }));

  expect(screen.getByDisplayValue('有进步')).toBeOnTheScreen();
});
