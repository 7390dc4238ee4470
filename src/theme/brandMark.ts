/** The mark, a sprout rising from an ink drop, as SVG paths in a 100 × 100 box. */
export const brandMarkPaths = {
  drop: 'M52 43C52 53 71 60 71 75C71 86.5 61.6 95 50 95C38.4 95 29 86.5 29 75C29 60 48 53 48 43Z',
  /** Stroked. */
  glint: 'M37.5 75C37.5 81 41.5 85.5 47 86.7',
  /** Stroked. */
  stem: 'M50 54V44C50 36 54 30 62 23M50 46C50 40 45 35 38 30',
  leaves: 'M45 36C31 40 19 32 16 17C32 14 45 21 45 36ZM54.5 31C52 15 65 3 84 5C84 23 72 35 54.5 31Z',
} as const;

export const BRAND_MARK_STROKE_WIDTH = 4;

/** The light disc behind the mark on a coloured background, centred on the box. */
export const BRAND_MARK_DISC_RADIUS = 67;
