import {
  collection,
  doc,
  limit,
  onSnapshot,
  orderBy,
  query,
  Timestamp,
  where,
  type DocumentSnapshot,
  type Firestore,
  type Query,
} from 'firebase/firestore';

import type { ClientCollections } from '../domain/entities';
import type { AppError } from '../domain/errors';
import { convertFirebaseError } from './errors';
import { getFirestoreClient } from './firestore';
import type { CollectionName, DocumentSpec, QuerySpec } from './queries';

export interface SnapshotObserver<T> {
  /** Receives data that the server has confirmed. */
  onData(data: T): void;
  /** The listener is not in sync with the server. The SDK's cache may be partial, so no data is passed. */
  onStale(): void;
  /** The listener has stopped. */
  onError(error: AppError): void;
}

/** Replaces every Timestamp in `value` with epoch milliseconds. */
function decodeValue(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (value instanceof Timestamp) return Math.round(value.toMillis());
  if (Array.isArray(value)) return value.map(decodeValue);
  return Object.fromEntries(Object.entries(value).map(([key, field]) => [key, decodeValue(field)]));
}

function decodeDocument<T>(snapshot: DocumentSnapshot): T {
  return decodeValue({ ...snapshot.data({ serverTimestamps: 'estimate' }), id: snapshot.id }) as T;
}

export function buildQuery(firestore: Firestore, spec: QuerySpec): Query {
  const filters = spec.filters.map(([field, operator, value]) => where(field, operator, value));
  if (spec.since) filters.push(where(spec.since.field, '>=', Timestamp.fromMillis(spec.since.time)));
  const ordering = spec.latest ? [orderBy(spec.latest.field, 'desc'), limit(spec.latest.limit)] : [];
  return query(collection(firestore, spec.collection), ...filters, ...ordering);
}

/** Listens to a query. A document that did not change keeps its object identity between snapshots. */
export function listenToQuery<Name extends CollectionName>(
  spec: QuerySpec<Name>,
  observer: SnapshotObserver<ClientCollections[Name][]>,
): () => void {
  let documents: ClientCollections[Name][] = [];
  return onSnapshot(
    buildQuery(getFirestoreClient(), spec),
    { includeMetadataChanges: true },
    (snapshot) => {
      const changes = snapshot.docChanges();
      if (changes.length > 0) documents = [...documents];
      for (const change of changes) {
        if (change.type !== 'added') documents.splice(change.oldIndex, 1);
        if (change.type !== 'removed') documents.splice(change.newIndex, 0, decodeDocument(change.doc));
      }
      if (snapshot.metadata.fromCache) observer.onStale();
      else observer.onData(documents);
    },
    (error) => observer.onError(convertFirebaseError(error)),
  );
}

/** Listens to one document. The data is null when the server confirms that it does not exist. */
export function listenToDocument<Name extends CollectionName>(
  spec: DocumentSpec<Name>,
  observer: SnapshotObserver<ClientCollections[Name] | null>,
): () => void {
  return onSnapshot(
    doc(getFirestoreClient(), spec.collection, spec.id),
    { includeMetadataChanges: true },
    (snapshot) => {
      if (snapshot.metadata.fromCache) observer.onStale();
      else observer.onData(snapshot.exists() ? decodeDocument(snapshot) : null);
    },
    (error) => observer.onError(convertFirebaseError(error)),
  );
}
