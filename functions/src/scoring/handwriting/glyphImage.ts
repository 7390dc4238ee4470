import type { Glyph } from './glyphs';
import { createImage, rotateImage, sampleImage, scaleImage, type GrayImage } from './grayImage';
import { getHeight, getWidth } from './rectangle';

/** This fraction of a glyph's pixels is fainter than full black after normalisation. */
const CONTRAST_QUANTILE = 0.85;

const REGION_MARGIN_PX = 3;

function computeContrastGain({ blobs, pixelCount }: Glyph, image: GrayImage): number {
  const histogram = new Int32Array(256);
  for (const { pixels } of blobs) {
    for (const pixel of pixels) histogram[image.data[pixel]!]!++;
  }
  let fainterCount = 0;
  const blackLevel = histogram.findIndex((count) => (fainterCount += count) > pixelCount * CONTRAST_QUANTILE);
  return 255 / Math.max(1, blackLevel);
}

/** Returns the glyph's own ink, upright and at full contrast, without its neighbours or the paper. */
export function cropGlyph(glyph: Glyph, ink: GrayImage, rotation: number): GrayImage {
  const { blobs, bounds } = glyph;
  const gain = computeContrastGain(glyph, ink);
  const crop = createImage(getWidth(bounds), getHeight(bounds));
  for (const { pixels } of blobs) {
    for (const pixel of pixels) {
      const x = pixel % ink.width;
      const y = (pixel - x) / ink.width;
      crop.data[(y - bounds.top) * crop.width + x - bounds.left] = Math.min(255, ink.data[pixel]! * gain);
    }
  }
  return rotateImage(crop, rotation);
}

/** Returns everything in and just around the glyph's bounds, upright and at full contrast. */
export function cropRegion(glyph: Glyph, image: GrayImage, rotation: number): GrayImage {
  const { bounds } = glyph;
  const gain = computeContrastGain(glyph, image);
  const crop = createImage(getWidth(bounds) + 2 * REGION_MARGIN_PX, getHeight(bounds) + 2 * REGION_MARGIN_PX);
  for (let y = 0; y < crop.height; y++) {
    for (let x = 0; x < crop.width; x++) {
      const density = sampleImage(
        image,
        bounds.left + x - REGION_MARGIN_PX,
        bounds.top + y - REGION_MARGIN_PX,
      );
      crop.data[y * crop.width + x] = Math.min(255, density * gain);
    }
  }
  return rotateImage(crop, rotation);
}

/** Centres `crop` on a square of `tileSize` pixels, scaled so that its long side is `inkSize` pixels. */
export function createTile(crop: GrayImage, tileSize: number, inkSize: number): GrayImage {
  const { width, height, data } = scaleImage(crop, inkSize / Math.max(crop.width, crop.height));
  const tile = createImage(tileSize, tileSize);
  const origin = ((tileSize - height) >> 1) * tileSize + ((tileSize - width) >> 1);
  for (let y = 0; y < height; y++) {
    tile.data.set(data.subarray(y * width, (y + 1) * width), origin + y * tileSize);
  }
  return tile;
}
