import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { AppError } from '../domain/errors';
import type { MediaContentType } from '../domain/media';

export interface FileDescription {
  contentType: MediaContentType;
  byteCount: number;
}

const DIRECTORY_NAME = 'work';

/** `File.type` is not used, because the platforms disagree on the MIME type of .m4a. */
const CONTENT_TYPES_BY_EXTENSION: Record<string, MediaContentType> = {
  '.m4a': 'audio/mp4',
  '.jpg': 'image/jpeg',
  '.jpeg': 'image/jpeg',
};

/** Resolved on every use: iOS changes the absolute path of the documents directory on an app update. */
function resolveFile(fileName: string): File {
  return new File(Paths.document, DIRECTORY_NAME, fileName);
}

/** Moves the temporary file at `sourceUri` into persistent storage and returns its relative name. */
export async function storeFile(sourceUri: string): Promise<string> {
  const source = new File(sourceUri);
  const fileName = `${randomUUID()}${source.extension}`;
  new Directory(Paths.document, DIRECTORY_NAME).create({ idempotent: true });
  await source.move(resolveFile(fileName));
  return fileName;
}

/** Returns a URI that is valid until the app exits, or null if `fileName` is not stored. Do not persist it. */
export async function getFileUri(fileName: string): Promise<string | null> {
  const file = resolveFile(fileName);
  return file.exists ? file.uri : null;
}

export async function deleteFile(fileName: string): Promise<void> {
  const file = resolveFile(fileName);
  if (file.exists) file.delete();
}

/** Throws `media-missing` for a missing or empty file and `media-unsupported` for an unknown type. */
export async function describeFile(localUri: string): Promise<FileDescription> {
  const file = new File(localUri);
  if (!file.exists || file.size === 0) throw new AppError('media-missing');
  const contentType = CONTENT_TYPES_BY_EXTENSION[file.extension.toLowerCase()];
  if (!contentType) throw new AppError('media-unsupported');
  return { contentType, byteCount: file.size };
}
