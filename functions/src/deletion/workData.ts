import type { WorkOwnership } from '../../../src/domain/entities';
import type { ServerContext } from '../context';
import type { CollectionName } from '../database/collections';
import { deleteDocuments, visitDocuments } from '../database/queries';
import { deleteMedia } from '../media/uploads';

/** Jobs and submissions come first: a report can be written only while one of them exists. */
const WORK_COLLECTIONS: CollectionName[] = [
  'scoringJobs',
  'submissions',
  'reports',
  'readingLogs',
  'flowers',
  'taskProgress',
];

/** Deletes, from each collection in turn, the documents whose `field` equals `id`. */
export async function deleteByField(
  context: ServerContext,
  collectionNames: CollectionName[],
  field: keyof WorkOwnership,
  id: string,
): Promise<void> {
  for (const name of collectionNames) await deleteDocuments(context.collections[name].where(field, '==', id));
}

/** Deletes the per-child documents and the media files whose `field` equals `id`. */
export async function purgeWork(
  context: ServerContext,
  field: keyof WorkOwnership,
  id: string,
): Promise<void> {
  await deleteByField(context, WORK_COLLECTIONS, field, id);
  await visitDocuments(context.collections.media.where(field, '==', id), (file) =>
    deleteMedia(context, file.id),
  );
}
