import type { Point } from './rectangle';
import { readStrokeOutline } from './strokeData';

/** A character as schools teach it: each stroke's centre line, in a y-down em square of 64 units. */
export type ModelForm = Point[][];

const UNITS_PER_FONT_UNIT = 64 / 1024;
const POINT_SPACING = 2;
/** A median begins with the brush's sideways entry, which a pencil does not make. */
const ENTRY_LENGTH = 2;

function resamplePolyline(vertices: Point[]): Point[] {
  const points: Point[] = [];
  let offset = 0;
  for (let index = 1; index < vertices.length; index++) {
    const start = vertices[index - 1]!;
    const dx = vertices[index]!.x - start.x;
    const dy = vertices[index]!.y - start.y;
    const length = Math.hypot(dx, dy);
    for (; offset < length; offset += POINT_SPACING) {
      points.push({ x: start.x + (dx * offset) / length, y: start.y + (dy * offset) / length });
    }
    offset -= length;
  }
  return points.length >= 2 ? points : vertices;
}

function readModelForm(char: string): ModelForm | null {
  const outline = readStrokeOutline(char);
  if (!outline) return null;
  return outline.medians.map((median) => {
    const points = resamplePolyline(
      median.map(([x, y]) => ({ x: x * UNITS_PER_FONT_UNIT, y: (900 - y) * UNITS_PER_FONT_UNIT })),
    );
    return points.length > 4 ? points.slice(ENTRY_LENGTH / POINT_SPACING) : points;
  });
}

const formsByChar = new Map<string, ModelForm | null>();

/** Returns null when `char` has no stroke data. */
export function loadModelForm(char: string): ModelForm | null {
  if (!formsByChar.has(char)) formsByChar.set(char, readModelForm(char));
  return formsByChar.get(char) ?? null;
}
