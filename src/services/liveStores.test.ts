import { subscribeToForeground } from '../device/appState';
import { subscribeToNetwork } from '../device/network';
import { AppError } from '../domain/errors';
import { restartFirestoreConnection } from '../firebase/firestore';
import { listenToQuery } from '../firebase/listeners';
import { queries } from '../firebase/queries';
import { getQueryStore, startReconnecting, stopAllListeners } from './liveStores';

jest.mock('../device/appState');
jest.mock('../device/network', () => ({ isOnline: () => true, subscribeToNetwork: jest.fn() }));
jest.mock('../firebase/firestore', () => ({ restartFirestoreConnection: jest.fn() }));
jest.mock('../firebase/listeners', () => ({ listenToQuery: jest.fn(() => () => {}) }));
jest.mock('./mirror', () => ({ readMirror: jest.fn(), writeMirror: jest.fn(), removeFromMirror: jest.fn() }));

/** Stores are shared by query, so each test passes a `classId` of its own. */
function subscribeToTasks(classId: string) {
  const store = getQueryStore(queries.familyOpenTasks(classId));
  const unsubscribe = store.subscribe(() => {});
  return { store, unsubscribe, observer: listenToQuery.mock.lastCall[1] };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

it('runs one listener for two subscribers', () => {
  subscribeToTasks('shared');
  subscribeToTasks('shared');
  expect(listenToQuery).toHaveBeenCalledTimes(1);
});

it('restarts the connection when a failed query is retried', async () => {
  const { store } = subscribeToTasks('unreachable');
  await jest.runAllTimersAsync();
  store.get().retry();
  expect(restartFirestoreConnection).toHaveBeenCalledTimes(1);
});

it('restarts a denied listener for its next subscriber', () => {
  const { observer, unsubscribe } = subscribeToTasks('denied');
  observer.onError(new AppError('forbidden'));
  unsubscribe();
  subscribeToTasks('denied');
  expect(listenToQuery).toHaveBeenCalledTimes(2);
});

it('drops the data of every store when all listeners stop', () => {
  const { store, observer } = subscribeToTasks('signed-out');
  observer.onData([{ id: 'task' }]);
  stopAllListeners();
  expect(store.get()).toEqual({ status: 'loading' });
});

it.each([
  ['on return to the foreground', subscribeToForeground],
  ['when the network state changes', subscribeToNetwork],
])('restarts the connection %s', (_description, subscribe) => {
  startReconnecting();
  jest.mocked(subscribe).mock.lastCall?.[0]();
  expect(restartFirestoreConnection).toHaveBeenCalledTimes(1);
});
