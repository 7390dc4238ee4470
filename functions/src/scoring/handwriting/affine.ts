import type { Point } from './rectangle';

/** Maps (x, y) to (xx·x + xy·y + dx, yx·x + yy·y + dy). */
export interface Affine {
  xx: number;
  xy: number;
  yx: number;
  yy: number;
  dx: number;
  dy: number;
}

export interface Correspondence {
  source: Point;
  target: Point;
  weight: number;
}

export function applyAffine({ xx, xy, yx, yy, dx, dy }: Affine, { x, y }: Point): Point {
  return { x: xx * x + xy * y + dx, y: yx * x + yy * y + dy };
}

/**
 * Weighted least squares, with the linear part drawn towards `prior`'s by ridge regression. `stiffness` is a
 * variance: along an axis where the sources spread less than that, the prior decides.
 */
export function fitAffine(pairs: readonly Correspondence[], prior: Affine, stiffness: number): Affine {
  let totalWeight = 0;
  const sourceMean = { x: 0, y: 0 };
  const targetMean = { x: 0, y: 0 };
  for (const { weight } of pairs) totalWeight += weight;
  for (const { source, target, weight } of pairs) {
    const share = weight / totalWeight;
    sourceMean.x += share * source.x;
    sourceMean.y += share * source.y;
    targetMean.x += share * target.x;
    targetMean.y += share * target.y;
  }

  const spread = { xx: stiffness, xy: 0, yy: stiffness };
  const cross = {
    xx: stiffness * prior.xx,
    xy: stiffness * prior.xy,
    yx: stiffness * prior.yx,
    yy: stiffness * prior.yy,
  };
  for (const { source, target, weight } of pairs) {
    const share = weight / totalWeight;
    const x = source.x - sourceMean.x;
    const y = source.y - sourceMean.y;
    spread.xx += share * x * x;
    spread.xy += share * x * y;
    spread.yy += share * y * y;
    cross.xx += share * (target.x - targetMean.x) * x;
    cross.xy += share * (target.x - targetMean.x) * y;
    cross.yx += share * (target.y - targetMean.y) * x;
    cross.yy += share * (target.y - targetMean.y) * y;
  }

  const determinant = spread.xx * spread.yy - spread.xy ** 2;
  const xx = (cross.xx * spread.yy - cross.xy * spread.xy) / determinant;
  const xy = (cross.xy * spread.xx - cross.xx * spread.xy) / determinant;
  const yx = (cross.yx * spread.yy - cross.yy * spread.xy) / determinant;
  const yy = (cross.yy * spread.xx - cross.yx * spread.xy) / determinant;
  const dx = targetMean.x - xx * sourceMean.x - xy * sourceMean.y;
  const dy = targetMean.y - yx * sourceMean.x - yy * sourceMean.y;
  return { xx, xy, yx, yy, dx, dy };
}
