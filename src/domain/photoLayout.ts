import type { BoundingBox, PhotoGeometry } from './entities';

export interface Size {
  width: number;
  height: number;
}

export interface Offset {
  x: number;
  y: number;
}

/** Content scaled about its centre, then moved by the offset from the centre of its frame. */
export interface Viewport extends Offset {
  scale: number;
}

export const INITIAL_VIEWPORT: Viewport = { scale: 1, x: 0, y: 0 };
export const MAX_ZOOM = 6;

export function scaleSize({ width, height }: Size, scale: number): Size {
  return { width: width * scale, height: height * scale };
}

/** Returns the largest size with the proportions of `content` that fits in `frame`. */
export function fitSize(content: Size, frame: Size): Size {
  return scaleSize(content, Math.min(frame.width / content.width, frame.height / content.height));
}

/** Shrinks `size` to whole pixels, at most `maxEdge` each way. It never enlarges. */
export function limitLongEdge(size: Size, maxEdge: number): Size {
  const { width, height } = scaleSize(size, Math.min(1, maxEdge / Math.max(size.width, size.height)));
  return { width: Math.max(1, Math.round(width)), height: Math.max(1, Math.round(height)) };
}

/** Rounds down, so that the result never extends past the photo. */
export function convertToPixels(box: BoundingBox, photo: Size): Offset & Size {
  return {
    x: Math.floor(box.x * photo.width),
    y: Math.floor(box.y * photo.height),
    width: Math.floor(box.width * photo.width),
    height: Math.floor(box.height * photo.height),
  };
}

export function rotateSize({ width, height }: Size, rotation: PhotoGeometry['rotation']): Size {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Returns where `box` lies once its photo is turned clockwise by `degrees`, a multiple of 90. */
export function rotateBox(box: BoundingBox, degrees: number): BoundingBox {
  if (degrees === 0) return box;
  return rotateBox(
    { x: 1 - box.y - box.height, y: box.x, width: box.height, height: box.width },
    degrees - 90,
  );
}

/** Multiplies the scale by `factor`, within its limits. `focus`, an offset from the frame's centre, stays put. */
export function zoomViewport(viewport: Viewport, factor: number, focus: Offset = { x: 0, y: 0 }): Viewport {
  const scale = Math.min(MAX_ZOOM, Math.max(1, viewport.scale * factor));
  const ratio = scale / viewport.scale;
  return { scale, x: focus.x + (viewport.x - focus.x) * ratio, y: focus.y + (viewport.y - focus.y) * ratio };
}

/** Keeps the content centred along an axis where it fits, and covering the frame where it does not. */
export function clampViewport({ scale, x, y }: Viewport, content: Size, frame: Size): Viewport {
  const clampOffset = (offset: number, side: keyof Size) => {
    const limit = Math.max(0, (content[side] * scale - frame[side]) / 2);
    return Math.min(limit, Math.max(-limit, offset));
  };
  return { scale, x: clampOffset(x, 'width'), y: clampOffset(y, 'height') };
}
