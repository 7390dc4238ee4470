/** The mark, a sprout rising from an ink drop, as SVG paths in a 100 × 100 box. */
export const brandMarkPaths = {
  drop: 'M50 40C53 52 71 60 71 75C71 86.5 61.6 95 50 95C38.4 95 29 86.5 29 75C29 60 47 52 50 40Z',
  /** Stroked. */
  glint: 'M37.5 75C37.5 81 41.5 85.5 47 86.7',
  /** Stroked. */
  stem: 'M50 54C50 44 49.5 38 55 29',
  leftLeaf: 'M49 42C34 44 22 36 20 20C37 18 49 26 49 42Z',
  rightLeaf: 'M52 34C50 16 63 4 83 5C83 24 71 36 52 34Z',
} as const;

export const BRAND_MARK_STROKE_WIDTH = 4;
