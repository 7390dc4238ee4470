import {
  clampViewport,
  INITIAL_VIEWPORT,
  limitLongEdge,
  MAX_ZOOM,
  rotateBox,
  zoomViewport,
} from './photoLayout';

describe('limitLongEdge', () => {
  it('shrinks the long edge to the limit', () => {
    expect(limitLongEdge({ width: 3024, height: 4032 }, 1600)).toEqual({ width: 1200, height: 1600 });
  });

  it('does not enlarge', () => {
    expect(limitLongEdge({ width: 640, height: 480 }, 1600)).toEqual({ width: 640, height: 480 });
  });
});

describe('rotateBox', () => {
  it.each([
    [90, { x: 0.75, y: 0, width: 0.25, height: 0.5 }],
    [180, { x: 0.5, y: 0.75, width: 0.5, height: 0.25 }],
    [270, { x: 0, y: 0.5, width: 0.25, height: 0.5 }],
  ])('moves the top left corner clockwise by %i degrees', (degrees, expected) => {
    expect(rotateBox({ x: 0, y: 0, width: 0.5, height: 0.25 }, degrees)).toEqual(expected);
  });
});

describe('zoomViewport', () => {
  it('keeps the point under the fingers still', () => {
    expect(zoomViewport(INITIAL_VIEWPORT, 3, { x: 50, y: -20 })).toEqual({ scale: 3, x: -100, y: 40 });
  });

  it.each([
    [0.1, 1],
    [100, MAX_ZOOM],
  ])('limits a factor of %d to a scale of %d', (factor, scale) => {
    expect(zoomViewport(INITIAL_VIEWPORT, factor).scale).toBe(scale);
  });
});

describe('clampViewport', () => {
  it('pans only as far as the content overflows the frame', () => {
    const viewport = clampViewport(
      { scale: 2, x: 900, y: 900 },
      { width: 400, height: 300 },
      { width: 400, height: 800 },
    );
    expect(viewport).toEqual({ scale: 2, x: 200, y: 0 });
  });
});
