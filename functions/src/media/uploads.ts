import { randomUUID } from 'node:crypto';

import { DAY_MS } from '../../../src/domain/durations';
import { AppError } from '../../../src/domain/errors';
import { LIMITS } from '../../../src/domain/limits';
import { PHOTO_CONTENT_TYPE } from '../../../src/domain/media';
import { requireMediaStore, type CallHandler, type ServerContext } from '../context';
import { getDocument, listDocuments, visitDocuments } from '../database/queries';
import { pickShard, selectDueInAllShards } from '../database/shards';
import { readDocuments, runTransaction, updateDocument } from '../database/transactions';
import { assertOwnedByParent } from '../guards';

const PENDING_UPLOAD_LIFETIME_MS = DAY_MS;

export const createUpload: CallHandler<'createUpload'> = async (
  context,
  callerId,
  { contentType, byteCount },
) => {
  const { members, media } = context.collections;
  const mediaStore = requireMediaStore(context);
  const maxByteCount = contentType === PHOTO_CONTENT_TYPE ? LIMITS.maxPhotoBytes : LIMITS.maxAudioBytes;
  if (byteCount > maxByteCount) throw new AppError('media-too-large', { max: maxByteCount });
  const [member] = await listDocuments(members.where('parentUserId', '==', callerId).limit(1));
  if (!member) throw new AppError('family-removed');

  const key = randomUUID();
  const now = context.now();
  await media.doc(key).create({
    id: key,
    parentUserId: callerId,
    contentType,
    byteCount,
    state: 'pending',
    expiresAt: now + PENDING_UPLOAD_LIFETIME_MS,
    shard: pickShard(),
  });
  const expiresAt = now + LIMITS.mediaUrlLifetimeMs;
  return { key, target: await mediaStore.createUploadTarget(key, { contentType, byteCount, expiresAt }) };
};

export const getMediaUrl: CallHandler<'getMediaUrl'> = async (context, callerId, { key }) => {
  const mediaStore = requireMediaStore(context);
  const file = await getDocument(context.collections.media.doc(key));
  if (!file || file.state === 'discarded') throw new AppError('media-missing');
  if (callerId !== file.parentUserId && callerId !== file.teacherId) throw new AppError('forbidden');
  const expiresAt = context.now() + LIMITS.mediaUrlLifetimeMs;
  return { url: await mediaStore.getUrl(key, expiresAt), expiresAt };
};

/** Prevents a submission from attaching the upload. Resolves to false if one already has. */
function markDiscarded(context: ServerContext, key: string): Promise<boolean> {
  const reference = context.collections.media.doc(key);
  return runTransaction(context.firestore, async (transaction) => {
    const [file] = await readDocuments(transaction, reference);
    if (!file || file.state === 'attached') return false;
    updateDocument(transaction, reference, { state: 'discarded' });
    return true;
  });
}

/** The document stays until it expires, so the tick also removes bytes that arrive after this call. */
export const discardUpload: CallHandler<'discardUpload'> = async (context, callerId, { key }) => {
  const file = await getDocument(context.collections.media.doc(key));
  if (!file) return null;
  assertOwnedByParent(file, callerId);
  if (await markDiscarded(context, key)) await requireMediaStore(context).remove(key);
  return null;
};

/** Removes the bytes before the document, so an interrupted deletion leaves no file without a record. */
export async function deleteMedia(context: ServerContext, key: string): Promise<void> {
  await requireMediaStore(context).remove(key);
  await context.collections.media.doc(key).delete();
}

export function purgeExpiredUploads(context: ServerContext): Promise<void> {
  const expiredUploads = selectDueInAllShards(context.collections.media, 'expiresAt', context.now());
  return visitDocuments(expiredUploads, async ({ id }) => {
    if (await markDiscarded(context, id)) await deleteMedia(context, id);
  });
}
