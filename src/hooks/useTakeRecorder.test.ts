import { usePreventRemove } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';

import { ASSIGNMENT, buildTake } from '../../test/app/queueSteps';
import { recordSpeech, type RecordingResult } from '../device/recorder';
import { MINUTE_MS } from '../domain/durations';
import { saveTake } from '../services/workService';
import { useTakeRecorder } from './useTakeRecorder';

const mockNavigation = { dispatch: jest.fn(), addListener: () => () => {} };
jest.mock('@react-navigation/native', () => ({
  useNavigation: () => mockNavigation,
  usePreventRemove: jest.fn(),
}));
jest.mock('../device/recorder', () => ({ useSpeechRecorder: jest.fn(), recordSpeech: jest.fn() }));
jest.mock('../services/workService', () => ({ saveTake: jest.fn() }));
jest.mock('./useMicrophonePermission', () => ({
  useMicrophonePermission: () => ({ requestAccess: async () => true }),
}));

const TAKE: RecordingResult = { ...buildTake('take'), stopReason: 'user' };
const BACK_ACTION = { type: 'GO_BACK' };

async function goBackWhileRecording(options?: { hasUnsavedInput: boolean }) {
  const { result } = renderHook(() => useTakeRecorder(ASSIGNMENT, MINUTE_MS, options));
  await act(async () => result.current.startRecording());
  await act(async () => {
    jest.mocked(usePreventRemove).mock.lastCall?.[1]({ data: { action: BACK_ACTION } });
    await jest.runAllTimersAsync();
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest
    .mocked(recordSpeech)
    .mockImplementation(
      (_recorder, { stopSignal }) =>
        new Promise((resolve) => stopSignal.addEventListener('abort', () => resolve(TAKE))),
    );
});

it('saves the running take when the user goes back', async () => {
  await goBackWhileRecording();
  expect(saveTake).toHaveBeenCalledWith(ASSIGNMENT, TAKE);
});

it('closes the screen once the take is saved', async () => {
  await goBackWhileRecording();
  expect(mockNavigation.dispatch).toHaveBeenCalledWith(BACK_ACTION);
});

it('does not close a screen that has unsaved input', async () => {
  await goBackWhileRecording({ hasUnsavedInput: true });
  expect(mockNavigation.dispatch).not.toHaveBeenCalled();
});
