import type { BoundingBox } from './entities';

/** Four bytes per pixel (red, green, blue, alpha), row by row. */
export interface Thumbnail {
  width: number;
  height: number;
  data: Uint8Array;
}

/** The long edge at which a pencil stroke is still visible. */
export const THUMBNAIL_EDGE_PX = 320;

/** Fractions of the paper's brightness. A pixel of another hue must be brighter to count as paper. */
const MIN_PAPER_BRIGHTNESS = { sameHue: 0.55, anyHue: 0.85 };
const MAX_WARMTH_DIFFERENCE = 0.2;
/** A stroke is darker than the pixels at this distance on both sides of it. */
const STROKE_RADIUS = 2;
const MIN_STROKE_CONTRAST = 6;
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

function isDarkerThanSides(brightness: Uint8Array, pixel: number, sideOffset: number): boolean {
  const ground = Math.min(brightness[pixel - sideOffset] ?? 0, brightness[pixel + sideOffset] ?? 0);
  return ground - brightness[pixel]! >= MIN_STROKE_CONTRAST;
}

/** Returns the start and the length, as fractions, of the lines that hold the page. */
function findExtent(isPageLine: boolean[]): [number, number] {
  const start = Math.max(0, isPageLine.indexOf(true) / isPageLine.length - MARGIN);
  const end = Math.min(1, (isPageLine.lastIndexOf(true) + 1) / isPageLine.length + MARGIN);
  return [start, end - start];
}

/**
 * Returns the part of the photo that holds the page. Only margins with neither paper nor anything like a
 * stroke are left out, so writing in a deep shadow is kept, and a doubtful photo stays whole.
 */
export function findPageBox(thumbnail: Thumbnail): BoundingBox {
  const { width, height } = thumbnail;
  const brightness = new Uint8Array(width * height).map((_, pixel) => getBrightness(thumbnail, pixel));
  const paperPixel = findPaperPixel(thumbnail, brightness);
  const paperWarmth = getWarmth(thumbnail, paperPixel);

  const hasPaperHue = (pixel: number) =>
    Math.abs(getWarmth(thumbnail, pixel) - paperWarmth) <= MAX_WARMTH_DIFFERENCE;

  function isPaper(pixel: number): boolean {
    const minFraction = hasPaperHue(pixel) ? MIN_PAPER_BRIGHTNESS.sameHue : MIN_PAPER_BRIGHTNESS.anyHue;
    return brightness[pixel]! >= brightness[paperPixel]! * minFraction;
  }

  /** `across` and `along` are index offsets of one pixel. A stroke is at least two pixels long; noise is not. */
  function isStroke(pixel: number, across: number, along: number): boolean {
    const sideOffset = across * STROKE_RADIUS;
    return (
      isDarkerThanSides(brightness, pixel, sideOffset) &&
      isDarkerThanSides(brightness, pixel + along, sideOffset) &&
      hasPaperHue(pixel + sideOffset)
    );
  }

  const isPageColumn = new Array<boolean>(width).fill(false);
  const isPageRow = new Array<boolean>(height).fill(false);
  for (let pixel = 0; pixel < brightness.length; pixel++) {
    if (isPaper(pixel) || isStroke(pixel, 1, width) || isStroke(pixel, width, 1)) {
      isPageColumn[pixel % width] = true;
      isPageRow[Math.floor(pixel / width)] = true;
    }
  }
  const [x, boxWidth] = findExtent(isPageColumn);
  const [y, boxHeight] = findExtent(isPageRow);
  return { x, y, width: boxWidth, height: boxHeight };
}
