import { describeFile } from '../device/files';
import { AppError } from '../domain/errors';
import { LIMITS } from '../domain/limits';
import type { EpochMs } from '../domain/time';
import { callFunction } from '../firebase/calls';
import type { MediaAuthorizer, MediaStore } from '../ports/MediaStore';
import { getAppConfig } from './appConfig';

/** A URL is reused only while a whole recording can still be played from it. */
const URL_REUSE_MS = LIMITS.mediaUrlLifetimeMs - LIMITS.maxReadingDurationMs;

const urlsByKey = new Map<string, { url: Promise<string>; requestedAt: EpochMs }>();

function getMediaUrl(key: string): Promise<string> {
  const cached = urlsByKey.get(key);
  if (cached && Date.now() - cached.requestedAt < URL_REUSE_MS) return cached.url;
  const url = callFunction('getMediaUrl', { key }).then((response) => response.url);
  urlsByKey.set(key, { url, requestedAt: Date.now() });
  url.catch(() => urlsByKey.delete(key));
  return url;
}

const authorizer: MediaAuthorizer = {
  getMediaUrl,
  createUpload: async (localUri) => callFunction('createUpload', await describeFile(localUri)),
  async discardUpload(key) {
    await callFunction('discardUpload', { key });
  },
};

function rejectMissingProvider(): Promise<never> {
  return Promise.reject(new AppError('provider-missing', { provider: 'MediaStore' }));
}

export function getMediaStore(): MediaStore {
  return (
    getAppConfig().createMediaStore?.(authorizer) ?? {
      put: rejectMissingProvider,
      getUrl: rejectMissingProvider,
      remove: rejectMissingProvider,
    }
  );
}

export function clearMediaUrls(): void {
  urlsByKey.clear();
}
