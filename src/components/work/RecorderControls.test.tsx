import { act, render, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { ASSIGNMENT } from '../../../test/app/queueSteps';
import { LIMITS } from '../../domain/limits';
import type { AssignmentWork } from '../../hooks/useAssignmentWork';
import type { TakeRecorder } from '../../hooks/useTakeRecorder';
import { createStore } from '../../services/store';
import { RecorderControls } from './RecorderControls';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('../ui/Icon', () => ({ Icon: () => null }));
jest.mock('./RecordPreview', () => ({ RecordPreview: () => null }));
jest.mock('./SubmitButton', () => ({ SubmitButton: () => null }));

const NO_WORK: AssignmentWork = {
  local: null,
  serverStatus: { kind: 'todo' },
  attemptCount: 0,
  score: null,
  hasFlower: false,
  blocker: null,
  isEditable: true,
};

function renderControls(phase: TakeRecorder['phase'], outcome: TakeRecorder['outcome'] = null) {
  const meterStore = createStore({ durationMs: 0, levelDb: -30 });
  const recorder: TakeRecorder = {
    microphone: { isDenied: false, requestAccess: jest.fn() },
    phase,
    maxDurationMs: LIMITS.maxRetellingDurationMs,
    meterStore,
    outcome,
    startRecording: jest.fn(),
    stopRecording: jest.fn(),
  };
  render(<RecorderControls assignment={ASSIGNMENT} work={NO_WORK} recorder={recorder} />);
  return meterStore;
}

afterEach(() => jest.clearAllMocks());

it('lets the screen lock while idle', () => {
  renderControls('idle');
  expect(useKeepAwake).not.toHaveBeenCalled();
});

it('keeps the screen awake while recording', () => {
  renderControls('recording');
  expect(useKeepAwake).toHaveBeenCalled();
});

it('shows the elapsed time against the limit', () => {
  const meterStore = renderControls('recording');
  act(() => meterStore.set({ durationMs: 65_000, levelDb: -30 }));
  expect(screen.getByText('1:05 / 3:00')).toBeOnTheScreen();
});

it('tells the parent that an interrupted take was saved', () => {
  renderControls('idle', 'interruption');
  expect(screen.getByText(/interrupted.*saved/)).toBeOnTheScreen();
});
