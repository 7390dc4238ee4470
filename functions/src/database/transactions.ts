import {
  GrpcStatus,
  type DocumentData,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';

import { hasErrorCode } from '../errorCodes';
import { toStoredFields } from './collections';

/** The SDK's default of 5 is too few when one caller sends a burst of calls that lock the same document. */
const MAX_CONTENTION_ATTEMPTS = 12;
const MAX_CONFLICT_ATTEMPTS = 20;

/**
 * Runs a transaction, and runs it again when a `create` finds that the document exists. That lets a claim be
 * read outside the transaction and created inside it, so that competing callers share no lock.
 */
export async function runTransaction<T>(
  firestore: Firestore,
  update: (transaction: Transaction) => Promise<T>,
): Promise<T> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await firestore.runTransaction(update, { maxAttempts: MAX_CONTENTION_ATTEMPTS });
    } catch (error) {
      if (!hasErrorCode(error, GrpcStatus.ALREADY_EXISTS) || attempt === MAX_CONFLICT_ATTEMPTS) throw error;
    }
  }
}

type ReadResult<Target> = Target extends DocumentReference<infer T>[]
  ? T[]
  : Target extends DocumentReference<infer T>
    ? T | undefined
    : never;

/**
 * Reads all `targets` in one round trip. A reference gives its document or undefined. An array of references
 * gives those of its documents that exist, in order.
 */
export async function readDocuments<Targets extends (DocumentReference | DocumentReference[])[]>(
  transaction: Transaction,
  ...targets: Targets
): Promise<{ [Index in keyof Targets]: ReadResult<Targets[Index]> }> {
  const snapshots = await transaction.getAll(...targets.flatMap((target) => target));
  const documentsByPath = new Map(snapshots.map((snapshot) => [snapshot.ref.path, snapshot.data()]));
  const results = targets.map((target) =>
    Array.isArray(target)
      ? target.flatMap(({ path }) => documentsByPath.get(path) ?? [])
      : documentsByPath.get(target.path),
  );
  return results as { [Index in keyof Targets]: ReadResult<Targets[Index]> };
}

/** `Transaction.update` bypasses the collection's converter; this applies it. */
export function updateDocument<T extends DocumentData>(
  transaction: Transaction,
  reference: DocumentReference<T>,
  changes: Partial<NoInfer<T>>,
): void {
  transaction.update(reference, toStoredFields(changes));
}
