import { randomUUID } from 'expo-crypto';
import { createStore, del, get, set } from 'idb-keyval';

import { AppError } from '../domain/errors';
import { MEDIA_CONTENT_TYPES } from '../domain/media';
import type { FileDescription } from './files';

const blobStore = createStore('inksprout-work', 'files');

/** One object URL per stored file, revoked when the file is deleted. */
const objectUrls = new Map<string, string>();

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Stores the bytes behind `sourceUri`, because a `blob:` URL does not survive a reload. */
export async function storeFile(sourceUri: string): Promise<string> {
  const fileName = randomUUID();
  await set(fileName, await readBlob(sourceUri), blobStore);
  return fileName;
}

export async function getFileUri(fileName: string): Promise<string | null> {
  const blob = await get<Blob>(fileName, blobStore);
  if (!blob) return null;
  const url = objectUrls.get(fileName) ?? URL.createObjectURL(blob);
  objectUrls.set(fileName, url);
  return url;
}

export async function deleteFile(fileName: string): Promise<void> {
  await del(fileName, blobStore);
  const url = objectUrls.get(fileName);
  if (url) URL.revokeObjectURL(url);
  objectUrls.delete(fileName);
}

export async function describeFile(localUri: string): Promise<FileDescription> {
  const blob = await readBlob(localUri);
  if (blob.size === 0) throw new AppError('media-missing');
  // MediaRecorder appends parameters, as in "audio/webm;codecs=opus".
  const contentType = MEDIA_CONTENT_TYPES.find((type) => blob.type.startsWith(type));
  if (!contentType) throw new AppError('media-unsupported');
  return { contentType, byteCount: blob.size };
}
