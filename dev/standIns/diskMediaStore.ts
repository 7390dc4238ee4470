import { createHmac } from 'node:crypto';
import { link, readFile, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { MediaStore, UploadConstraints } from '../../functions/src/ports/MediaStore';

/** What a signed URL permits. */
export type MediaGrant = { key: string; expiresAt: number } & (
  { method: 'GET' } | ({ method: 'PUT' } & UploadConstraints)
);

export interface DiskMediaStore extends MediaStore {
  getFilePath(key: string): string;
  /** Returns the grant in `token`, or null if its signature is wrong or it has expired. */
  verifyToken(token: string): MediaGrant | null;
  /** Stores `bytes` atomically. Rejects with EEXIST when `key` is already stored. */
  write(key: string, bytes: Uint8Array): Promise<void>;
}

export interface DiskMediaStoreOptions {
  directory: string;
  /** The URL at which `createMediaRouter` is mounted. */
  baseUrl: string;
  signingSecret: string;
}

export function createDiskMediaStore({
  directory,
  baseUrl,
  signingSecret,
}: DiskMediaStoreOptions): DiskMediaStore {
  const getFilePath = (key: string) => path.join(directory, encodeURIComponent(key));
  const signPayload = (payload: string) =>
    createHmac('sha256', signingSecret).update(payload).digest('base64url');

  function buildSignedUrl(grant: MediaGrant): string {
    const payload = Buffer.from(JSON.stringify(grant)).toString('base64url');
    return `${baseUrl}/${payload}~${signPayload(payload)}`;
  }

  return {
    getFilePath,
    verifyToken(token) {
      const [payload = '', signature] = token.split('~');
      if (signature !== signPayload(payload)) return null;
      const grant: MediaGrant = JSON.parse(Buffer.from(payload, 'base64url').toString());
      return Date.now() < grant.expiresAt ? grant : null;
    },
    async write(key, bytes) {
      const temporaryPath = `${getFilePath(key)}.${crypto.randomUUID()}`;
      await writeFile(temporaryPath, bytes);
      await link(temporaryPath, getFilePath(key)).finally(() => rm(temporaryPath));
    },
    createUploadTarget: async (key, constraints) => ({
      url: buildSignedUrl({ method: 'PUT', key, ...constraints }),
      headers: { 'Content-Type': constraints.contentType },
    }),
    getUrl: async (key, expiresAt) => buildSignedUrl({ method: 'GET', key, expiresAt }),
    getByteCount: (key) =>
      stat(getFilePath(key)).then(
        (stats) => stats.size,
        () => null,
      ),
    read: (key) => readFile(getFilePath(key)),
    remove: (key) => rm(getFilePath(key), { force: true }),
  };
}
