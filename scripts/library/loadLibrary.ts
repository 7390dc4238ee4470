import type { Firestore } from 'firebase-admin/firestore';

import type { LibraryItem } from '../../src/domain/entities';
import { getLoadAction, toLibraryDocument, type LoadAction } from './libraryDocument';
import { readLibraryContent } from './readContent';

/** The item ids, grouped by the action taken. */
export type LoadResult = Record<LoadAction, string[]>;

/** Writes `items` to `libraryItems` in one transaction, without touching documents edited in the console. */
export async function loadLibrary(
  firestore: Firestore,
  items: LibraryItem[] = readLibraryContent(),
): Promise<LoadResult> {
  const collection = firestore.collection('libraryItems');
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(collection);
    const storedDocuments = new Map(snapshot.docs.map((document) => [document.id, document.data()]));
    const result: LoadResult = { create: [], update: [], skip: [], keepEdit: [] };
    for (const item of items) {
      const document = toLibraryDocument(item);
      const action = getLoadAction(storedDocuments.get(item.id), document);
      if (action === 'create' || action === 'update') transaction.set(collection.doc(item.id), document);
      result[action].push(item.id);
    }
    return result;
  });
}
