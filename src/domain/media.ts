export const AUDIO_CONTENT_TYPES = ['audio/mp4', 'audio/webm', 'audio/wav'] as const;
export const PHOTO_CONTENT_TYPE = 'image/jpeg';
export const MEDIA_CONTENT_TYPES = [...AUDIO_CONTENT_TYPES, PHOTO_CONTENT_TYPE] as const;
export type MediaContentType = (typeof MEDIA_CONTENT_TYPES)[number];

/** A short-lived permission to upload the bytes of one media key. */
export interface UploadTarget {
  url: string;
  headers: Record<string, string>;
}
