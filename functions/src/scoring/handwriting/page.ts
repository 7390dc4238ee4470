import type { BoundingBox } from '../../../../src/domain/entities';
import { resizePhoto, type RgbImage } from './decodePhoto';
import type { GrayImage } from './grayImage';
import { computeInkDensity } from './inkDensity';
import { getCenter, getHeight, getWidth, type Point, type Rectangle } from './rectangle';
import { removeRules } from './removeRules';
import { deskewImage, estimateSkew, mapToSource } from './skew';

/** A photo at one working scale, evenly lit and with its rules parallel to the axes. */
export interface Page {
  /** Ink density with the paper's rules. */
  density: GrayImage;
  /** Ink density without the paper's long rules. */
  ink: GrayImage;
  mapToPhoto(bounds: Rectangle): BoundingBox;
  /** The photo's own green level, from 0 to 255, at a point of the page. It is 0 outside the photo. */
  getBrightness(point: Point): number;
}

/** A smaller image holds so few characters that their strokes, not their rows, would set the angle. */
const MIN_DESKEW_EDGE_PX = 400;

export async function preparePage(photo: RgbImage, longEdge: number): Promise<Page> {
  const resized = await resizePhoto(photo, longEdge);
  const source = computeInkDensity(resized);
  const skew = longEdge >= MIN_DESKEW_EDGE_PX ? estimateSkew(source) : 0;
  const density = deskewImage(source, skew);

  function mapToPhoto(bounds: Rectangle): BoundingBox {
    const center = mapToSource(getCenter(bounds), density, source, skew);
    const x = Math.max(0, (center.x - getWidth(bounds) / 2) / source.width);
    const y = Math.max(0, (center.y - getHeight(bounds) / 2) / source.height);
    return {
      x,
      y,
      width: Math.min(1 - x, getWidth(bounds) / source.width),
      height: Math.min(1 - y, getHeight(bounds) / source.height),
    };
  }

  function getBrightness(point: Point): number {
    const { x, y } = mapToSource(point, density, source, skew);
    if (x < 0 || x >= source.width) return 0;
    return resized.data[(Math.floor(y) * source.width + Math.floor(x)) * 3 + 1] ?? 0;
  }

  return { density, ink: removeRules(density), mapToPhoto, getBrightness };
}
