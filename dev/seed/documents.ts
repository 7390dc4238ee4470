import type { DocumentReference } from 'firebase-admin/firestore';

import { getDocument } from '../../functions/src/database/queries';

export async function requireDocument<T>(reference: DocumentReference<T>): Promise<T> {
  const document = await getDocument(reference);
  if (!document) throw new Error(`Document ${reference.path} does not exist`);
  return document;
}
