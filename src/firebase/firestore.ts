import {
  connectFirestoreEmulator,
  disableNetwork,
  enableNetwork,
  getFirestore,
  setLogLevel,
  type Firestore,
} from 'firebase/firestore';

import { getFirebase } from './app';

let firestore: Firestore | undefined;
let pendingRestart: Promise<void> | undefined;

export function getFirestoreClient(): Firestore {
  if (firestore) return firestore;
  const { app, settings } = getFirebase();
  // The SDK logs every lost connection as an error. Being offline is a normal state that the screens show.
  setLogLevel('silent');
  firestore = getFirestore(app);
  if (settings.emulators) {
    connectFirestoreEmulator(firestore, settings.emulators.host, settings.emulators.firestorePort);
  }
  return firestore;
}

/**
 * Drops the current connection and opens a new one at once, skipping the SDK's reconnection back-off.
 * Concurrent calls share one restart.
 */
export function restartFirestoreConnection(): Promise<void> {
  pendingRestart ??= disableNetwork(getFirestoreClient()).then(() => {
    pendingRestart = undefined;
    return enableNetwork(getFirestoreClient());
  });
  return pendingRestart;
}
