import { useEffect, useState } from 'react';

import { useReducedMotion } from '../../hooks/useReducedMotion';

export interface StrokeAnimation {
  /** How many strokes are drawn, with a fraction for the current one. Null when no animation is running. */
  progress: number | null;
  play: () => void;
}

const STROKE_DURATION_MS = 600;

/** With reduced motion, nothing plays unasked, and each stroke appears whole. */
export function useStrokeAnimation(strokeCount: number, autoPlay: boolean): StrokeAnimation {
  const isMotionReduced = useReducedMotion();
  const [playCount, setPlayCount] = useState(autoPlay && !isMotionReduced ? 1 : 0);
  const [progress, setProgress] = useState<number | null>(null);

  useEffect(() => {
    if (playCount === 0) return;
    const startedAt = Date.now();
    let frameId = requestAnimationFrame(function drawFrame() {
      const elapsedStrokes = (Date.now() - startedAt) / STROKE_DURATION_MS;
      if (elapsedStrokes >= strokeCount) return setProgress(null);
      setProgress(isMotionReduced ? Math.ceil(elapsedStrokes) : elapsedStrokes);
      frameId = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [playCount, strokeCount, isMotionReduced]);

  return { progress, play: () => setPlayCount(playCount + 1) };
}
