import { act, renderHook } from '@testing-library/react-native';
import { setAudioModeAsync, useAudioPlayer, type AudioStatus } from 'expo-audio';

import { usePlayer } from './player';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  useAudioPlayer: jest.fn(),
  useAudioPlayerStatus: (player: FakeNativePlayer) =>
    jest.requireActual('expo').useEvent(player, 'playbackStatusUpdate', player.currentStatus),
}));

class FakeNativePlayer {
  id = 'player';
  playing = false;
  currentTime = 0;
  duration = 10;
  setPlaybackRate = jest.fn();
  private listeners = new Set<(status: Partial<AudioStatus>) => void>();

  get currentStatus(): Partial<AudioStatus> {
    const { id, playing, currentTime, duration } = this;
    return { id, playing, currentTime, duration, isLoaded: true, error: null };
  }

  addListener(_eventName: string, listener: (status: Partial<AudioStatus>) => void) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  emitStatus(overrides: Partial<AudioStatus> = {}) {
    this.listeners.forEach((listener) => listener({ ...this.currentStatus, ...overrides }));
  }

  play() {
    this.playing = true;
    this.emitStatus();
  }

  pause() {
    this.playing = false;
    this.emitStatus();
  }

  async seekTo(seconds: number) {
    this.currentTime = seconds;
    this.emitStatus();
  }
}

const SPAN = { startMs: 2000, endMs: 5000 };
const nativePlayersByUri = new Map<string, FakeNativePlayer>();

function renderPlayer(uri = 'first.m4a') {
  const nativePlayer = new FakeNativePlayer();
  nativePlayersByUri.set(uri, nativePlayer);
  return { nativePlayer, ...renderHook(() => usePlayer(uri, { durationMs: 8000 })) };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  (useAudioPlayer as jest.Mock).mockImplementation((uri: string) => nativePlayersByUri.get(uri));
});

it('leaves the recording audio mode when it plays', async () => {
  const { result } = renderPlayer();
  await act(() => result.current.play());
  expect(setAudioModeAsync).toHaveBeenCalledWith({ allowsRecording: false, playsInSilentMode: true });
});

it('starts a span at its start', async () => {
  const { result } = renderPlayer();
  await act(() => result.current.playSpan(SPAN));
  expect(result.current).toMatchObject({ isPlaying: true, positionMs: SPAN.startMs });
});

it.each([
  [1, 3000],
  [1.5, 2000],
])('at rate %d pauses a 3-second span after %d ms', async (rate, expectedDelayMs) => {
  const { result } = renderPlayer();
  act(() => result.current.setRate(rate));
  await act(() => result.current.playSpan(SPAN));
  act(() => jest.advanceTimersByTime(expectedDelayMs - 1));
  expect(result.current.isPlaying).toBe(true);
  act(() => jest.advanceTimersByTime(1));
  expect(result.current.isPlaying).toBe(false);
});

it('plays past the end of a span after a seek', async () => {
  const { result } = renderPlayer();
  await act(() => result.current.playSpan(SPAN));
  await act(() => result.current.seekTo(4000));
  act(() => jest.advanceTimersByTime(5000));
  expect(result.current.isPlaying).toBe(true);
});

it('restarts a finished recording', async () => {
  const { result } = renderPlayer();
  await act(() => result.current.seekTo(10_000));
  await act(() => result.current.play());
  expect(result.current.positionMs).toBe(0);
});

it('pauses another player when it starts', async () => {
  const first = renderPlayer();
  const second = renderPlayer('second.m4a');
  await act(() => first.result.current.play());
  await act(() => second.result.current.play());
  expect([first.nativePlayer.playing, second.nativePlayer.playing]).toEqual([false, true]);
});

it('does not start after it has unmounted', async () => {
  const { result, nativePlayer, unmount } = renderPlayer();
  const playback = result.current.play();
  unmount();
  await playback;
  expect(nativePlayer.playing).toBe(false);
});

it('uses the given duration for a file that declares none', () => {
  const { result, nativePlayer } = renderPlayer();
  act(() => nativePlayer.emitStatus({ duration: 0 }));
  expect(result.current.durationMs).toBe(8000);
});

it('stays loaded while it buffers', () => {
  const { result, nativePlayer } = renderPlayer();
  act(() => nativePlayer.emitStatus({ isLoaded: false, isBuffering: true }));
  expect(result.current.isLoaded).toBe(true);
});

it('stays failed after a later status without an error', () => {
  const { result, nativePlayer } = renderPlayer();
  act(() => nativePlayer.emitStatus({ error: 'Source error' }));
  act(() => nativePlayer.emitStatus());
  expect(result.current.hasFailed).toBe(true);
});

it('seeks to startMs once it has loaded', () => {
  const nativePlayer = new FakeNativePlayer();
  nativePlayersByUri.set('renewed.m4a', nativePlayer);
  renderHook(() => usePlayer('renewed.m4a', { startMs: 4000 }));
  expect(nativePlayer.currentTime).toBe(4);
});
