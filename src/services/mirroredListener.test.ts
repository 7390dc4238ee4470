import { isOnline } from '../device/network';
import { AppError } from '../domain/errors';
import { LOADING } from './live';
import { readMirror, removeFromMirror, writeMirror } from './mirror';
import { startMirroredListener } from './mirroredListener';
import { createStore } from './store';

jest.mock('../device/network', () => ({ isOnline: jest.fn() }));
jest.mock('./mirror', () => ({ readMirror: jest.fn(), writeMirror: jest.fn(), removeFromMirror: jest.fn() }));

const MIRRORED_ENTRY = { data: ['mirrored'], savedAt: 1000 };

function startListener({ online = true, mirroredEntry = null } = {}) {
  isOnline.mockReturnValue(online);
  readMirror.mockResolvedValue(mirroredEntry);
  const state = createStore(LOADING);
  const listen = jest.fn(() => jest.fn());
  const stop = startMirroredListener({ mirrorKey: 'key', listen, state, retry: jest.fn() });
  return { state, stop, observer: listen.mock.calls[0][0] };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: 5000 });
});

afterEach(() => jest.useRealTimers());

test('copies confirmed data to the mirror', async () => {
  const { observer } = startListener();
  observer.onData(['confirmed']);
  await jest.advanceTimersByTimeAsync(0);
  expect(writeMirror).toHaveBeenCalledWith('key', ['confirmed']);
});

test('writes only the last snapshot of a burst to the mirror', async () => {
  const { observer } = startListener();
  observer.onData([1]);
  await jest.advanceTimersByTimeAsync(0);
  observer.onData([2]);
  observer.onData([3]);
  await jest.advanceTimersByTimeAsync(500);
  expect(writeMirror.mock.calls.map(([, data]) => data)).toEqual([[1], [3]]);
});

test('marks data as cached, with the time, when the connection is lost', () => {
  const { state, observer } = startListener();
  observer.onData(['confirmed']);
  observer.onStale();
  expect(state.get()).toEqual({ status: 'cached', data: ['confirmed'], asOf: 5000 });
});

test('shows the mirrored copy at once when offline', async () => {
  const { state } = startListener({ online: false, mirroredEntry: MIRRORED_ENTRY });
  await jest.advanceTimersByTimeAsync(0);
  expect(state.get()).toEqual({ status: 'cached', data: ['mirrored'], asOf: 1000 });
});

test('does not overwrite the mirror with an unconfirmed snapshot', async () => {
  const { observer } = startListener({ online: false, mirroredEntry: MIRRORED_ENTRY });
  observer.onStale();
  await jest.runAllTimersAsync();
  expect(writeMirror).not.toHaveBeenCalled();
});

test('fails with offline when there is no network and no mirrored copy', async () => {
  const { state } = startListener({ online: false });
  await jest.advanceTimersByTimeAsync(0);
  expect(state.get()).toMatchObject({ status: 'failed', error: { code: 'offline' } });
});

test('fails with unreachable when the server does not answer in time', async () => {
  const { state } = startListener();
  await jest.runAllTimersAsync();
  expect(state.get()).toMatchObject({ status: 'failed', error: { code: 'unreachable' } });
});

test('recovers without a retry when the server answers after the timeout', async () => {
  const { state, observer } = startListener();
  await jest.runAllTimersAsync();
  observer.onData(['confirmed']);
  expect(state.get()).toEqual({ status: 'ready', data: ['confirmed'] });
});

test('removes the mirrored copy when access is denied', () => {
  const { observer } = startListener({ mirroredEntry: MIRRORED_ENTRY });
  observer.onError(new AppError('forbidden'));
  expect(removeFromMirror).toHaveBeenCalledWith('key');
});

test('writes nothing to the mirror after it is stopped', async () => {
  const { observer, stop } = startListener();
  observer.onData(['confirmed']);
  stop();
  await jest.runAllTimersAsync();
  expect(writeMirror).not.toHaveBeenCalled();
});

test('marks unchanged data as ready again after a reconnection', () => {
  const { state, observer } = startListener();
  const data = ['confirmed'];
  observer.onData(data);
  observer.onStale();
  observer.onData(data);
  expect(state.get()).toEqual({ status: 'ready', data });
});
