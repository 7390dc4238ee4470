import { subscribeToForeground } from '../device/appState';
import { subscribeToNetwork } from '../device/network';
import type { ClientCollections } from '../domain/entities';
import { restartFirestoreConnection } from '../firebase/firestore';
import { listenToDocument, listenToQuery } from '../firebase/listeners';
import type { CollectionName, DocumentSpec, QuerySpec } from '../firebase/queries';
import { combineLiveList, LOADING, type Live } from './live';
import { startMirroredListener, type ListenFunction } from './mirroredListener';
import { createStore, type ReadableStore } from './store';

/** A listener outlives its last subscriber by this long, so returning to a screen costs no reads. */
const IDLE_TIMEOUT_MS = 30_000;

export type LiveStore<T> = ReadableStore<Live<T>>;

const storesByKey = new Map<string, LiveStore<unknown>>();
const stopFunctionsByKey = new Map<string, () => void>();

function stopListener(key: string): void {
  stopFunctionsByKey.get(key)?.();
  stopFunctionsByKey.delete(key);
}

/** Creates a store that runs one Firestore listener for all of its subscribers. */
function createSharedStore<T>(key: string, listen: ListenFunction<T>): LiveStore<T> {
  const state = createStore<Live<T>>(LOADING);
  let subscriberCount = 0;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function retryListener(): void {
    void restartFirestoreConnection();
    startListener();
  }

  function startListener(): void {
    stopListener(key);
    const stopMirroredListener = startMirroredListener({
      mirrorKey: key,
      listen,
      state,
      retry: retryListener,
    });
    stopFunctionsByKey.set(key, () => {
      stopMirroredListener();
      state.set(LOADING);
    });
  }

  return {
    get: state.get,
    subscribe(listener) {
      const unsubscribe = state.subscribe(listener);
      subscriberCount++;
      clearTimeout(idleTimer);
      const failedWhileIdle = subscriberCount === 1 && state.get().status === 'failed';
      if (!stopFunctionsByKey.has(key) || failedWhileIdle) startListener();
      return () => {
        unsubscribe();
        subscriberCount--;
        if (subscriberCount === 0) idleTimer = setTimeout(() => stopListener(key), IDLE_TIMEOUT_MS);
      };
    },
  };
}

/** Creates a store that lists the data of `stores`. Its value changes only when one of theirs does. */
function createCombinedStore<T>(stores: LiveStore<T>[]): LiveStore<T[]> {
  let previous: { parts: Live<T>[]; result: Live<T[]> } | undefined;
  return {
    get() {
      const parts = stores.map((store) => store.get());
      if (!previous?.parts.every((part, index) => part === parts[index])) {
        previous = { parts, result: combineLiveList(parts) };
      }
      return previous.result;
    },
    subscribe(listener) {
      const unsubscribers = stores.map((store) => store.subscribe(listener));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}

function getOrCreateStore<T>(spec: object, create: (key: string) => LiveStore<T>): LiveStore<T> {
  const key = JSON.stringify(spec);
  if (!storesByKey.has(key)) storesByKey.set(key, create(key));
  return storesByKey.get(key) as LiveStore<T>;
}

export function getQueryStore<Name extends CollectionName>(
  spec: QuerySpec<Name>,
): LiveStore<ClientCollections[Name][]> {
  return getOrCreateStore(spec, (key) => createSharedStore(key, (observer) => listenToQuery(spec, observer)));
}

export function getQueriesStore<Name extends CollectionName>(
  specs: readonly QuerySpec<Name>[],
): LiveStore<ClientCollections[Name][][]> {
  return getOrCreateStore(specs, () => createCombinedStore(specs.map(getQueryStore)));
}

export function getDocumentStore<Name extends CollectionName>(
  spec: DocumentSpec<Name>,
): LiveStore<ClientCollections[Name] | null> {
  return getOrCreateStore(spec, (key) =>
    createSharedStore(key, (observer) => listenToDocument(spec, observer)),
  );
}

/** Stops every listener and drops its data, so that nothing carries over to the next account. */
export function stopAllListeners(): void {
  [...stopFunctionsByKey.keys()].forEach(stopListener);
}

/** Reconnects when the network changes or the app returns, since a connection can die without an error. */
export function startReconnecting(): () => void {
  const reconnect = () => void restartFirestoreConnection();
  const unsubscribers = [subscribeToNetwork(reconnect), subscribeToForeground(reconnect)];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
