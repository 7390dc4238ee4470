import sharp from 'sharp';

import { LIMITS } from '../../../../src/domain/limits';

/** Three bytes per pixel, row by row. */
export interface RgbImage {
  width: number;
  height: number;
  data: Uint8Array;
}

export interface DecodedPhoto {
  /** Pixel size of the file after its EXIF orientation. */
  width: number;
  height: number;
  /** At most `LIMITS.maxPhotoEdgePx` on the long edge. */
  pixels: RgbImage;
}

/** Admits a camera original for the scoring command. It is checked against the header, before decoding. */
const MAX_INPUT_PIXELS = 4096 * 4096;
const MIN_EDGE_PX = 32;
const FILE_SIGNATURES = { jpeg: [0xff, 0xd8, 0xff], png: [0x89, 0x50, 0x4e, 0x47] };

function hasPhotoSignature(bytes: Uint8Array): boolean {
  return Object.values(FILE_SIGNATURES).some((signature) =>
    signature.every((value, index) => bytes[index] === value),
  );
}

/** Returns null when `bytes` is not a complete JPEG or PNG file of a plausible size. */
export async function decodePhoto(bytes: Uint8Array): Promise<DecodedPhoto | null> {
  if (!hasPhotoSignature(bytes)) return null;
  try {
    const image = sharp(bytes, { limitInputPixels: MAX_INPUT_PIXELS, autoOrient: true });
    const { width, height } = (await image.metadata()).autoOrient;
    const { data, info } = await image
      .resize(LIMITS.maxPhotoEdgePx, LIMITS.maxPhotoEdgePx, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .toColorspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
    if (Math.min(info.width, info.height) < MIN_EDGE_PX) return null;
    return { width, height, pixels: { width: info.width, height: info.height, data } };
  } catch {
    return null;
  }
}

export async function resizePhoto({ width, height, data }: RgbImage, longEdge: number): Promise<RgbImage> {
  const { data: resized, info } = await sharp(data, { raw: { width, height, channels: 3 } })
    .resize(longEdge, longEdge, { fit: 'inside' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data: resized };
}
