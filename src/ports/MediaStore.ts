import type { UploadTarget } from '../domain/media';

/** The app's side of media storage. An entry point supplies the implementation. */
export interface MediaStore {
  /** Uploads the file at `localUri` and resolves to its key. Rejects if the upload fails or times out. */
  put(localUri: string): Promise<string>;
  /** Resolves to a URL that is valid for 10 minutes. */
  getUrl(key: string): Promise<string>;
  /** Deletes an upload that no submission uses. */
  remove(key: string): Promise<void>;
}

/** The server calls that authorize a MediaStore's transfers. */
export interface MediaAuthorizer {
  createUpload(localUri: string): Promise<{ key: string; target: UploadTarget }>;
  getMediaUrl(key: string): Promise<string>;
  discardUpload(key: string): Promise<void>;
}

export type MediaStoreFactory = (authorizer: MediaAuthorizer) => MediaStore;
