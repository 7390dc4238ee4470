import type { HandwritingEntry } from '../src/domain/handwritingResults';
import { buildReport, buildStudent } from './builders';

const CHARACTERS = '春眠不觉晓处闻啼';

/** `scores` has one item per target; null is an illegible one. */
export function buildEntry(name: string, scores: (number | null)[], looksPrinted = false): HandwritingEntry {
  const box = { x: 0, y: 0, width: 0.1, height: 0.1 };
  const matches = scores.flatMap((score, index) =>
    score === null ? [] : [{ index, photoIndex: 0, box, stroke: score, structure: score, neatness: score }],
  );
  const report = buildReport(name, {
    type: 'handwriting',
    text: CHARACTERS.slice(0, scores.length),
    evidence: {
      type: 'handwriting',
      photos: [{ width: 900, height: 1200, rotation: 0 }],
      matches,
      looksPrinted,
    },
  });
  return { student: buildStudent(name), report, mediaKeys: ['photo'] };
}
