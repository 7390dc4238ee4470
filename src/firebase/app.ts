import { initializeApp, type FirebaseApp, type FirebaseOptions } from 'firebase/app';

export interface FirebaseSettings {
  options: FirebaseOptions;
  /** The region in which the functions are deployed. */
  region: string;
  /** The address of a Firebase Emulator Suite to use instead of the hosted services. */
  emulators?: { host: string; authPort: number; firestorePort: number; functionsPort: number };
}

let connection: { app: FirebaseApp; settings: FirebaseSettings } | undefined;

export function initializeFirebase(settings: FirebaseSettings): void {
  connection = { app: initializeApp(settings.options), settings };
}

export function getFirebase(): { app: FirebaseApp; settings: FirebaseSettings } {
  if (!connection) throw new Error('getFirebase() was called before initializeFirebase()');
  return connection;
}
