export interface Point {
  x: number;
  y: number;
}

/** Pixel bounds; `right` and `bottom` are exclusive. */
export interface Rectangle {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function getWidth(rectangle: Rectangle): number {
  return rectangle.right - rectangle.left;
}

export function getHeight(rectangle: Rectangle): number {
  return rectangle.bottom - rectangle.top;
}

export function getLongSide(rectangle: Rectangle): number {
  return Math.max(getWidth(rectangle), getHeight(rectangle));
}

export function getShortSide(rectangle: Rectangle): number {
  return Math.min(getWidth(rectangle), getHeight(rectangle));
}

export function getCenter({ left, top, right, bottom }: Rectangle): Point {
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

export function uniteRectangles(a: Rectangle, b: Rectangle): Rectangle {
  return {
    left: Math.min(a.left, b.left),
    top: Math.min(a.top, b.top),
    right: Math.max(a.right, b.right),
    bottom: Math.max(a.bottom, b.bottom),
  };
}

/** Returns the larger of the horizontal and the vertical gap; negative when the rectangles overlap. */
export function computeGap(a: Rectangle, b: Rectangle): number {
  return Math.max(a.left - b.right, b.left - a.right, a.top - b.bottom, b.top - a.bottom);
}

/** Returns the intersection's area as a fraction of the smaller rectangle's area. */
export function computeOverlap(a: Rectangle, b: Rectangle): number {
  const width = Math.min(a.right, b.right) - Math.max(a.left, b.left);
  const height = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
  if (width <= 0 || height <= 0) return 0;
  return (width * height) / Math.min(getWidth(a) * getHeight(a), getWidth(b) * getHeight(b));
}
