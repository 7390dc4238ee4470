import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import { decode as decodeJpeg } from 'jpeg-js';

import type { BoundingBox } from '../domain/entities';
import { AppError } from '../domain/errors';
import { LIMITS } from '../domain/limits';
import { findPageBox, THUMBNAIL_EDGE_PX } from '../domain/pageCrop';
import { convertToPixels, limitLongEdge } from '../domain/photoLayout';
import { describeFile } from './files';

/** Tried in turn until the file is within `LIMITS.maxPhotoBytes`. */
const JPEG_QUALITIES = [0.85, 0.7, 0.5, 0.3];

/** Passes the result of `context` to `consume`, then frees both native bitmaps. */
async function renderImage<T>(
  context: ImageManipulatorContext,
  consume: (image: ImageRef) => Promise<T>,
): Promise<T> {
  const image = await context
    .renderAsync()
    .catch((cause: unknown) => Promise.reject(new AppError('media-unsupported', {}, { cause })))
    .finally(() => context.release());
  return consume(image).finally(() => image.release());
}

function detectPage(photo: ImageRef): Promise<BoundingBox> {
  const context = ImageManipulator.manipulate(photo).resize(limitLongEdge(photo, THUMBNAIL_EDGE_PX));
  return renderImage(context, async (thumbnail) => {
    const { base64 = '' } = await thumbnail.saveAsync({
      format: SaveFormat.JPEG,
      compress: 0.95,
      base64: true,
    });
    const bytes = Uint8Array.from(atob(base64), (char) => char.charCodeAt(0));
    return findPageBox(decodeJpeg(bytes, { useTArray: true }));
  });
}

async function saveWithinLimit(image: ImageRef): Promise<string> {
  for (const compress of JPEG_QUALITIES) {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
    if ((await describeFile(uri)).byteCount <= LIMITS.maxPhotoBytes) return uri;
  }
  throw new AppError('media-too-large');
}

/**
 * Returns a temporary JPEG of the page in the photo at `sourceUri`, within the upload limits. Decoding applies
 * the EXIF orientation and reads HEIC; encoding from the bitmap drops all metadata, the location included.
 */
export function preparePhoto(sourceUri: string): Promise<string> {
  // Sizes come from the decoded bitmap, because the picker can report a turned photo's sides swapped.
  return renderImage(ImageManipulator.manipulate(sourceUri), async (photo) => {
    const { x: originX, y: originY, width, height } = convertToPixels(await detectPage(photo), photo);
    const crop = { originX, originY, width, height };
    const size = limitLongEdge(crop, LIMITS.maxPhotoEdgePx);
    return renderImage(ImageManipulator.manipulate(photo).crop(crop).resize(size), saveWithinLimit);
  });
}
