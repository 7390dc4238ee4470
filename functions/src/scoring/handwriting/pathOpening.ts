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

/** Returns, per pixel, the least of its own density and the best `paths` value in the column at `offset`. */
function extendPaths({ width, height, data }: GrayImage, paths: Uint8Array, offset: 1 | -1): Uint8Array {
  const extended = new Uint8Array(data.length);
  for (let y = 1; y < height - 1; y++) {
    const end = (y + 1) * width - (offset > 0 ? 1 : 0);
    for (let index = y * width + (offset < 0 ? 1 : 0); index < end; index++) {
      // A path is never denser than the shorter path that it extends.
      if (paths[index] === 0) continue;
      const above = paths[index + offset - width]!;
      const below = paths[index + offset + width]!;
      let best = paths[index + offset]!;
      if (above > best) best = above;
      if (below > best) best = below;
      extended[index] = best < data[index]! ? best : data[index]!;
    }
  }
  return extended;
}

/** Grayscale path opening: the highest density that a path of `segmentCount` segments keeps throughout. */
export function openPaths(segments: GrayImage, segmentCount: number): Uint8Array {
  const leftPaths = [segments.data];
  while (leftPaths.length < segmentCount) leftPaths.push(extendPaths(segments, leftPaths.at(-1)!, -1));
  const opened = new Uint8Array(segments.data.length);
  let right = segments.data;
  for (const left of leftPaths.reverse()) {
    for (let index = 0; index < opened.length; index++) {
      const density = left[index]! < right[index]! ? left[index]! : right[index]!;
      if (density > opened[index]!) opened[index] = density;
    }
    right = extendPaths(segments, right, 1);
  }
  return opened;
}
