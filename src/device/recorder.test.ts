import { setAudioModeAsync, type AudioRecorder, type RecorderState } from 'expo-audio';
import { AppState, type AppStateStatus } from 'react-native';

import { recordSpeech } from './recorder';

jest.mock('expo-audio', () => ({
  AudioQuality: { HIGH: 96 },
  IOSOutputFormat: { MPEG4AAC: 'aac ' },
  setAudioModeAsync: jest.fn(),
}));

const MAX_DURATION_MS = 5000;

/** Starts a recording on a fake recorder whose `status` the test can change. */
function startRecording() {
  const startedAt = Date.now();
  const status: Partial<RecorderState> = { isRecording: true, metering: -30, mediaServicesDidReset: false };
  const recorder = {
    uri: 'file:///cache/take.m4a',
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(),
    getStatus: () => ({ durationMillis: Date.now() - startedAt, ...status }),
  };
  const stopController = new AbortController();
  const onMeter = jest.fn();
  const result = recordSpeech(recorder as unknown as AudioRecorder, {
    maxDurationMs: MAX_DURATION_MS,
    stopSignal: stopController.signal,
    onMeter,
  });
  return { recorder, status, stopController, onMeter, result };
}

function emitAppState(appState: AppStateStatus): void {
  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(appState));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

it('records mono .m4a with metering', async () => {
  const { recorder } = startRecording();
  await jest.runAllTimersAsync();
  expect(recorder.prepareToRecordAsync).toHaveBeenCalledWith(
    expect.objectContaining({ extension: '.m4a', numberOfChannels: 1, isMeteringEnabled: true }),
  );
});

it('returns the file and the duration when the user stops', async () => {
  const { stopController, result } = startRecording();
  await jest.advanceTimersByTimeAsync(2000);
  stopController.abort();
  expect(await result).toMatchObject({ uri: 'file:///cache/take.m4a', durationMs: 2000, stopReason: 'user' });
});

it('honours a stop that arrives while the recorder is being prepared', async () => {
  const { stopController, result } = startRecording();
  stopController.abort();
  expect(await result).toMatchObject({ durationMs: 0, stopReason: 'user' });
});

it('reports each level to the meter', async () => {
  const { onMeter } = startRecording();
  await jest.advanceTimersByTimeAsync(200);
  expect(onMeter.mock.calls).toEqual([
    [{ durationMs: 100, levelDb: -30 }],
    [{ durationMs: 200, levelDb: -30 }],
  ]);
});

it('returns the highest level of the take', async () => {
  const { status, result } = startRecording();
  await jest.advanceTimersByTimeAsync(100);
  status.metering = -70;
  await jest.runAllTimersAsync();
  expect(await result).toMatchObject({ peakDb: -30 });
});

it('stops at maxDurationMs', async () => {
  const { recorder, result } = startRecording();
  await jest.advanceTimersByTimeAsync(MAX_DURATION_MS);
  expect(await result).toMatchObject({ durationMs: MAX_DURATION_MS, stopReason: 'limit' });
  expect(recorder.stop).toHaveBeenCalledTimes(1);
});

it('keeps the take when a call pauses the recorder', async () => {
  const { status, result } = startRecording();
  await jest.advanceTimersByTimeAsync(3000);
  Object.assign(status, { isRecording: false, durationMillis: 0 });
  await jest.advanceTimersByTimeAsync(100);
  expect(await result).toMatchObject({ durationMs: 3000, stopReason: 'interruption' });
});

it('keeps the take when the app moves to the background', async () => {
  const { result } = startRecording();
  await jest.advanceTimersByTimeAsync(3000);
  emitAppState('background');
  expect(await result).toMatchObject({ durationMs: 3000, stopReason: 'interruption' });
});

it('continues while the app is only inactive', async () => {
  const { result } = startRecording();
  await jest.advanceTimersByTimeAsync(1000);
  emitAppState('inactive');
  await jest.runAllTimersAsync();
  expect(await result).toMatchObject({ stopReason: 'limit' });
});

it('rejects after a media services reset', async () => {
  const { status, stopController, result } = startRecording();
  status.mediaServicesDidReset = true;
  stopController.abort();
  await expect(result).rejects.toThrow('no audio file');
});

it('allows recording in the audio mode only for the duration of the take', async () => {
  startRecording();
  await jest.runAllTimersAsync();
  expect(jest.mocked(setAudioModeAsync).mock.calls).toMatchObject([
    [{ allowsRecording: true }],
    [{ allowsRecording: false }],
  ]);
});

it('resets the audio mode when the recorder cannot be prepared', async () => {
  const { recorder, result } = startRecording();
  recorder.prepareToRecordAsync.mockRejectedValue(new Error('Microphone is busy'));
  await expect(result).rejects.toThrow('Microphone is busy');
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(expect.objectContaining({ allowsRecording: false }));
});

it('resets a prepared recorder that fails to start', async () => {
  const { recorder, result } = startRecording();
  recorder.record.mockImplementation(() => {
    throw new Error('start failed');
  });
  await expect(result).rejects.toThrow('start failed');
  expect(recorder.stop).toHaveBeenCalledTimes(1);
});
