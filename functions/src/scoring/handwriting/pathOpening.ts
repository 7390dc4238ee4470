import { createImage, type GrayImage } from './grayImage';

/** A line is traced in segments of 8 pixels and may drift by one pixel per segment, as on a curved page. */
export const SEGMENT_SHIFT = 3;
/** Fainter segments are paper noise. Clearing them lets the opening skip most of the image. */
const MIN_SEGMENT_DENSITY = 5;

/** Returns the mean density of each horizontal segment. */
export function averageSegments({ width, height, data }: GrayImage): GrayImage {
  const output = createImage(((width - 1) >> SEGMENT_SHIFT) + 1, height);
  for (let y = 0; y < height; y++) {
    for (let segment = 0; segment < output.width; segment++) {
      const start = segment << SEGMENT_SHIFT;
      const end = segment === output.width - 1 ? width : (segment + 1) << SEGMENT_SHIFT;
      let sum = 0;
      for (let x = start; x < end; x++) sum += data[y * width + x]!;
      const density = sum / (end - start);
      if (density >= MIN_SEGMENT_DENSITY) output.data[y * output.width + segment] = density;
    }
  }
  return output;
}

/** Lists the segments that hold ink. The first and last rows are left out, so that each has neighbours. */
function listInkSegments({ width, data }: GrayImage): Int32Array {
  const indexes = new Int32Array(data.length);
  let count = 0;
  for (let index = width; index < data.length - width; index++) {
    if (data[index]! > 0) indexes[count++] = index;
  }
  return indexes.subarray(0, count);
}

/** Lengthens every path by one segment, towards the column at `offset`. */
function extendPaths(
  { width, data }: GrayImage,
  indexes: Int32Array,
  paths: Uint8Array,
  offset: 1 | -1,
): Uint8Array {
  const extended = new Uint8Array(data.length);
  for (let position = 0; position < indexes.length; position++) {
    const index = indexes[position]!;
    // A path is never denser than the shorter path that it extends.
    if (paths[index] === 0) continue;
    const next = index + offset;
    extended[index] = Math.min(
      data[index]!,
      Math.max(paths[next - width] ?? 0, paths[next]!, paths[next + width] ?? 0),
    );
  }
  // A path ends at the image's side instead of wrapping to the next row.
  for (let index = offset > 0 ? width - 1 : 0; index < data.length; index += width) extended[index] = 0;
  return extended;
}

/** Grayscale path opening: the highest density that a path of `segmentCount` segments keeps throughout. */
export function openPaths(segments: GrayImage, segmentCount: number): Uint8Array {
  const indexes = listInkSegments(segments);
  const leftPaths = [segments.data];
  while (leftPaths.length < segmentCount)
    leftPaths.push(extendPaths(segments, indexes, leftPaths.at(-1)!, -1));
  const opened = new Uint8Array(segments.data.length);
  let right = segments.data;
  for (const left of leftPaths.reverse()) {
    for (let position = 0; position < indexes.length; position++) {
      const index = indexes[position]!;
      opened[index] = Math.max(opened[index]!, Math.min(left[index]!, right[index]!));
    }
    right = extendPaths(segments, indexes, right, 1);
  }
  return opened;
}
