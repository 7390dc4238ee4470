import type { DocumentReference, Query, QuerySnapshot } from 'firebase-admin/firestore';

const PAGE_SIZE = 200;

export async function getDocument<T>(reference: DocumentReference<T>): Promise<T | undefined> {
  return (await reference.get()).data();
}

export async function listDocuments<T>(query: Query<T>): Promise<T[]> {
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}

async function* readPages<T>(query: Query<T>): AsyncGenerator<QuerySnapshot<T>> {
  let page = await query.limit(PAGE_SIZE).get();
  while (!page.empty) {
    yield page;
    if (page.size < PAGE_SIZE) return;
    page = await query.startAfter(page.docs.at(-1)).limit(PAGE_SIZE).get();
  }
}

/** Throws an AggregateError if any of `results` is a rejection. */
export function throwIfAnyRejected(results: PromiseSettledResult<unknown>[]): void {
  const errors = results.flatMap((result) => (result.status === 'rejected' ? [result.reason] : []));
  if (errors.length > 0)
    throw new AggregateError(errors, `${errors.length} of ${results.length} operations failed: ${errors[0]}`);
}

/** Calls `visit` for every match, a page at a time. A failure is thrown only after the other matches are visited. */
export async function visitDocuments<T>(
  query: Query<T>,
  visit: (document: T) => Promise<unknown>,
): Promise<void> {
  const results: PromiseSettledResult<unknown>[] = [];
  for await (const page of readPages(query)) {
    results.push(...(await Promise.allSettled(page.docs.map((snapshot) => visit(snapshot.data())))));
  }
  throwIfAnyRejected(results);
}

/** Deletes every match, one batch per page. */
export async function deleteDocuments(query: Query): Promise<void> {
  for await (const page of readPages(query)) {
    const batch = query.firestore.batch();
    for (const snapshot of page.docs) batch.delete(snapshot.ref);
    await batch.commit();
  }
}
