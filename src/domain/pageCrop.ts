import type { BoundingBox } from './entities';

/** Four bytes per pixel (red, green, blue, alpha), row by row. */
export interface Thumbnail {
  width: number;
  height: number;
  data: Uint8Array;
}

/** The long edge at which a pencil stroke is still visible and the search takes a few milliseconds. */
export const THUMBNAIL_EDGE_PX = 320;

/** Fractions of the paper's brightness. A pixel of another hue must be brighter to count as paper. */
const MIN_PAPER_BRIGHTNESS = { sameHue: 0.55, anyHue: 0.85 };
const MAX_WARMTH_DIFFERENCE = 0.2;
/** A stroke is darker than the pixels at this distance on both sides of it. */
const STROKE_RADIUS = 2;
const MIN_STROKE_CONTRAST = 6;
/** A row or a column with fewer page pixels holds only noise. */
const MIN_PIXELS_PER_LINE = 3;
const MARGIN = 0.025;

function getBrightness({ data }: Thumbnail, pixel: number): number {
  return (data[pixel * 4]! + 2 * data[pixel * 4 + 1]! + data[pixel * 4 + 2]!) / 4;
}

/** Runs from -1 for blue to 1 for red. A shadow changes it little; a wooden desk changes it a lot. */
function getWarmth({ data }: Thumbnail, pixel: number): number {
  const red = data[pixel * 4]!;
  const blue = data[pixel * 4 + 2]!;
  return (red - blue) / (red + blue + 1);
}

/** Returns a pixel of bare, well-lit paper: the upper quartile by brightness of the photo's middle. */
function findPaperPixel({ width, height }: Thumbnail, brightness: Uint8Array): number {
  const pixels: number[] = [];
  for (let y = height >> 2; y < height * 0.75; y += 4) {
    for (let x = width >> 2; x < width * 0.75; x += 4) pixels.push(y * width + x);
  }
  return pixels.sort((a, b) => brightness[a]! - brightness[b]!)[Math.floor(pixels.length * 0.75)]!;
}

function isStrokePixel(brightness: Uint8Array, pixel: number, step: number): boolean {
  const ground = Math.min(brightness[pixel - step] ?? 0, brightness[pixel + step] ?? 0);
  return ground - brightness[pixel]! >= MIN_STROKE_CONTRAST;
}

/** Returns the start and the length, as fractions, of the lines that hold the page. */
function findExtent(pixelCounts: number[]): [number, number] {
  const isPageLine = pixelCounts.map((count) => count >= MIN_PIXELS_PER_LINE);
  if (!isPageLine.includes(true)) return [0, 1];
  const start = Math.max(0, isPageLine.indexOf(true) / pixelCounts.length - MARGIN);
  const end = Math.min(1, (isPageLine.lastIndexOf(true) + 1) / pixelCounts.length + MARGIN);
  return [start, end - start];
}

/**
 * Returns the part of the photo that holds the page. Only margins with neither paper nor anything like a
 * stroke are left out, so writing in a deep shadow is kept, and a doubtful photo stays whole.
 */
export function findPageBox(thumbnail: Thumbnail): BoundingBox {
  const brightness = new Uint8Array(thumbnail.width * thumbnail.height).map((_, pixel) =>
    getBrightness(thumbnail, pixel),
  );
  const paperPixel = findPaperPixel(thumbnail, brightness);
  const paperWarmth = getWarmth(thumbnail, paperPixel);

  function isPagePixel(pixel: number): boolean {
    const relativeBrightness = brightness[pixel]! / brightness[paperPixel]!;
    if (relativeBrightness >= MIN_PAPER_BRIGHTNESS.anyHue) return true;
    if (Math.abs(getWarmth(thumbnail, pixel) - paperWarmth) > MAX_WARMTH_DIFFERENCE) return false;
    return (
      relativeBrightness >= MIN_PAPER_BRIGHTNESS.sameHue ||
      isStrokePixel(brightness, pixel, STROKE_RADIUS) ||
      isStrokePixel(brightness, pixel, STROKE_RADIUS * thumbnail.width)
    );
  }

  const columnCounts = new Array<number>(thumbnail.width).fill(0);
  const rowCounts = new Array<number>(thumbnail.height).fill(0);
  for (let pixel = 0; pixel < brightness.length; pixel++) {
    if (!isPagePixel(pixel)) continue;
    columnCounts[pixel % thumbnail.width]!++;
    rowCounts[Math.floor(pixel / thumbnail.width)]!++;
  }
  const [x, width] = findExtent(columnCounts);
  const [y, height] = findExtent(rowCounts);
  return { x, y, width, height };
}
