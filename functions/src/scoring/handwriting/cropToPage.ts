import sharp from 'sharp';

import type { BoundingBox } from '../../../../src/domain/entities';
import { findPageBox, THUMBNAIL_EDGE_PX } from '../../../../src/domain/pageCrop';
import { convertToPixels } from '../../../../src/domain/photoLayout';
import type { RgbImage } from './decodePhoto';

export interface CroppedPhoto {
  pixels: RgbImage;
  /** Maps a box of the cropped image to the whole photo. */
  mapToPhoto(box: BoundingBox): BoundingBox;
}

/** The app has cropped its photos already, and a second crop of a thin margin would gain nothing. */
const MAX_CROPPED_AREA = 0.75;

export async function cropToPage(photo: RgbImage): Promise<CroppedPhoto> {
  const openPhoto = () =>
    sharp(photo.data, { raw: { width: photo.width, height: photo.height, channels: 3 } });
  const thumbnail = await openPhoto()
    .resize(THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const page = findPageBox({ ...thumbnail.info, data: thumbnail.data });
  if (page.width * page.height > MAX_CROPPED_AREA) return { pixels: photo, mapToPhoto: (box) => box };

  const { x: left, y: top, width, height } = convertToPixels(page, photo);
  return {
    pixels: { width, height, data: await openPhoto().extract({ left, top, width, height }).raw().toBuffer() },
    mapToPhoto: (box) => ({
      x: page.x + box.x * page.width,
      y: page.y + box.y * page.height,
      width: box.width * page.width,
      height: box.height * page.height,
    }),
  };
}
