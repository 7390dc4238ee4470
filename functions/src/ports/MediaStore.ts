import type { MediaContentType, UploadTarget } from '../../../src/domain/media';
import type { EpochMs } from '../../../src/domain/time';

export interface UploadConstraints {
  contentType: MediaContentType;
  byteCount: number;
  expiresAt: EpochMs;
}

/** The server's side of media storage. It authorizes nothing: the callables do. */
export interface MediaStore {
  /** The target must refuse a body that breaks `constraints`, and must not overwrite a stored object. */
  createUploadTarget(key: string, constraints: UploadConstraints): Promise<UploadTarget>;
  /** The URL must stop working at `expiresAt`. */
  getUrl(key: string, expiresAt: EpochMs): Promise<string>;
  /** Resolves to null when no complete object is stored under `key`. */
  getByteCount(key: string): Promise<number | null>;
  read(key: string): Promise<Uint8Array>;
  /** Succeeds when nothing is stored under `key`. */
  remove(key: string): Promise<void>;
}
