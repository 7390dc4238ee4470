import { AppError } from '../../src/domain/errors';
import type { MediaAuthorizer, MediaStore } from '../../src/ports/MediaStore';
import { readLocalFile } from './readLocalFile';

const UPLOAD_TIMEOUT_MS = 60_000;

/** Uploads to the disk store's signed endpoint. */
export function createLocalMediaStore(authorizer: MediaAuthorizer): MediaStore {
  return {
    async put(localUri) {
      const { key, target } = await authorizer.createUpload(localUri);
      const body = await readLocalFile(localUri);
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), UPLOAD_TIMEOUT_MS);
      try {
        const response = await fetch(target.url, {
          method: 'PUT',
          headers: target.headers,
          body,
          signal: controller.signal,
        });
        if (!response.ok) throw new Error(`PUT of key ${key} returned HTTP ${response.status}`);
        return key;
      } catch (cause) {
        throw new AppError('unreachable', {}, { cause });
      } finally {
        clearTimeout(timer);
      }
    },
    getUrl: authorizer.getMediaUrl,
    remove: authorizer.discardUpload,
  };
}
