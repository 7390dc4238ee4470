import type { RgbImage } from './decodePhoto';
import { blurImage, createImage, dilateImage, erodeImage, type GrayImage } from './grayImage';

/** The paper is estimated on blocks of 4×4 pixels. */
const BLOCK_SHIFT = 2;
/** In blocks. Marks up to twice this thick are ink; anything thicker is shadow or desk. */
const CLOSING_RADIUS = 3;
/** Dividing by a paper level below this would amplify the sensor noise of a dark desk. */
const MIN_PAPER_LEVEL = 56;
/** Density removed per unit by which a mark absorbs more green than red light, or the reverse. */
const COLOR_SUPPRESSION = 1.5;
/** Red and green densities of gray ink differ by up to this much, from JPEG chroma noise. */
const COLOR_TOLERANCE = { absolute: 8, relative: 0.12 };

/** Returns the brightness of bare paper in one channel: a morphological closing of the block means. */
function estimatePaper({ width, height, data }: RgbImage, channel: number): GrayImage {
  const means = createImage(((width - 1) >> BLOCK_SHIFT) + 1, ((height - 1) >> BLOCK_SHIFT) + 1);
  const sums = new Uint16Array(means.data.length);
  const counts = new Uint8Array(means.data.length);
  for (let y = 0; y < height; y++) {
    const rowOffset = (y >> BLOCK_SHIFT) * means.width;
    for (let x = 0; x < width; x++) {
      sums[rowOffset + (x >> BLOCK_SHIFT)]! += data[(y * width + x) * 3 + channel]!;
      counts[rowOffset + (x >> BLOCK_SHIFT)]!++;
    }
  }
  for (let index = 0; index < sums.length; index++) means.data[index] = sums[index]! / counts[index]!;
  return blurImage(erodeImage(dilateImage(means, CLOSING_RADIUS), CLOSING_RADIUS));
}

/**
 * Returns how much light each pixel absorbs relative to the paper around it, from 0 to 255. Shadows and the
 * desk cancel out. Red and green marks (printed grids, the teacher's pen) are dropped; blue ink is kept.
 */
export function computeInkDensity(photo: RgbImage): GrayImage {
  const { width, height, data } = photo;
  const redPaper = estimatePaper(photo, 0);
  const greenPaper = estimatePaper(photo, 1);
  const gains = Float32Array.from({ length: 256 }, (_, level) => 255 / Math.max(level, MIN_PAPER_LEVEL));
  const output = createImage(width, height);
  for (let y = 0, index = 0; y < height; y++) {
    const rowOffset = (y >> BLOCK_SHIFT) * redPaper.width;
    for (let x = 0; x < width; x++, index++) {
      const redLevel = redPaper.data[rowOffset + (x >> BLOCK_SHIFT)]!;
      const greenLevel = greenPaper.data[rowOffset + (x >> BLOCK_SHIFT)]!;
      const red = (redLevel - data[index * 3]!) * gains[redLevel]!;
      const green = (greenLevel - data[index * 3 + 1]!) * gains[greenLevel]!;
      const gray = red < green ? red : green;
      const tint = red + green - 2 * gray - COLOR_TOLERANCE.absolute - gray * COLOR_TOLERANCE.relative;
      const density = tint > 0 ? gray - tint * COLOR_SUPPRESSION : gray;
      if (density > 0) output.data[index] = density;
    }
  }
  return output;
}
