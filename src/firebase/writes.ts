import { deleteDoc, doc, setDoc, type FieldValue } from 'firebase/firestore';

import type { ClientCollections } from '../domain/entities';
import { convertFirebaseError } from './errors';
import { getFirestoreClient } from './firestore';

export { increment, serverTimestamp } from 'firebase/firestore';

/** The collections that the app writes directly. Every other write goes through a callable. */
type WritableCollection = 'taskProgress' | 'pushTokens';

export type DocumentFields<Name extends WritableCollection> = {
  [Field in Exclude<keyof ClientCollections[Name], 'id'>]?: ClientCollections[Name][Field] | FieldValue;
};

function rethrowAsAppError(error: unknown): never {
  throw convertFirebaseError(error);
}

/** Creates the document or merges `fields` into it. Offline, the promise stays pending until reconnection. */
export function mergeDocument<Name extends WritableCollection>(
  collection: Name,
  id: string,
  fields: DocumentFields<Name>,
): Promise<void> {
  return setDoc(doc(getFirestoreClient(), collection, id), fields, { merge: true }).catch(rethrowAsAppError);
}

/** Offline, the promise stays pending until reconnection. */
export function deleteDocument(collection: WritableCollection, id: string): Promise<void> {
  return deleteDoc(doc(getFirestoreClient(), collection, id)).catch(rethrowAsAppError);
}
