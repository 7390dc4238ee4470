import type { Sample } from './readings';
import { getCenter, getLongSide, type Point } from './rectangle';
import { computeMean, computeMedian } from './statistics';

interface Placement {
  /** `x` runs along the row of writing. */
  center: Point;
  size: number;
  /** Logarithm of the size, allowing for characters that are naturally small, such as 口. */
  logScale: number;
  slant: number;
  rise: number;
}

/** A character is compared with its nearest neighbours only, so perspective and page curl cost nothing. */
const NEIGHBOR_COUNT = 10;
const ROW_NEIGHBOR_COUNT = 4;
const MIN_SAMPLE_COUNT = 3;
const WEIGHTS = { size: 1, position: 1.5, slant: 0.5 };

function getPlacement({ glyph, fit }: Sample, rotation: number): Placement {
  const { x, y } = getCenter(glyph.bounds);
  const size = getLongSide(glyph.bounds);
  const { xx, xy, yx, yy } = fit?.transform ?? { xx: 1, xy: 0, yx: 0, yy: 1 };
  return {
    center: rotation % 180 === 0 ? { x, y } : { x: y, y: x },
    size,
    logScale: Math.log(size * (fit?.scale ?? 1)),
    slant: xy / yy,
    rise: yx / xx,
  };
}

/** Returns the distance, in character sizes, from the least-squares line through the row's neighbours. */
function measureRowOffset({ center }: Placement, others: readonly Placement[], size: number): number {
  const offsets = others
    .map((other) => ({ x: (other.center.x - center.x) / size, y: (other.center.y - center.y) / size }))
    .filter(({ y }) => Math.abs(y) < 0.8)
    .slice(0, ROW_NEIGHBOR_COUNT);
  const meanX = computeMean(offsets.map(({ x }) => x));
  const meanY = computeMean(offsets.map(({ y }) => y));
  const covariance = computeMean(offsets.map(({ x, y }) => (x - meanX) * (y - meanY)));
  const variance = computeMean(offsets.map(({ x }) => (x - meanX) ** 2));
  // Adding 1 to the variance keeps the line level when the neighbours are too close together to give a slope.
  return Math.abs(meanY - (meanX * covariance) / (variance + 1));
}

/**
 * Returns how far each sample of one page departs from its neighbours in size, position and slant. The
 * values are null when the page has too few samples to compare.
 */
export function measureUnevenness(samples: readonly Sample[], rotation: number): (number | null)[] {
  if (samples.length < MIN_SAMPLE_COUNT) return samples.map(() => null);
  const placements = samples.map((sample) => getPlacement(sample, rotation));
  const departures = placements.map((placement) => {
    const getDistance = ({ center }: Placement) =>
      (center.x - placement.center.x) ** 2 + (center.y - placement.center.y) ** 2;
    const others = placements
      .filter((other) => other !== placement)
      .sort((a, b) => getDistance(a) - getDistance(b));
    const getTypical = (key: Exclude<keyof Placement, 'center'>) =>
      computeMedian(others.slice(0, NEIGHBOR_COUNT).map((other) => other[key]));
    return (
      WEIGHTS.size * Math.abs(placement.logScale - getTypical('logScale')) +
      WEIGHTS.position * measureRowOffset(placement, others, getTypical('size')) +
      WEIGHTS.slant * Math.hypot(placement.slant - getTypical('slant'), placement.rise - getTypical('rise'))
    );
  });
  // Neatness belongs to the page too, and its median is steadier between two photos than one character is.
  const pageDeparture = computeMedian(departures);
  return departures.map((departure) => (departure + pageDeparture) / 2);
}
