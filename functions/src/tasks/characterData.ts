import type { StrokeOutline } from '../../../src/domain/entities';
import type { CallHandler } from '../context';
import { readStrokeOutline } from '../scoring/handwriting/strokeData';
import { deriveReadings, listAlternativeReadings } from './readings';

export const getStrokeOutlines: CallHandler<'getStrokeOutlines'> = async (
  _context,
  _callerId,
  { characters },
) => {
  const outlines: Record<string, StrokeOutline> = {};
  for (const char of characters) {
    const outline = readStrokeOutline(char);
    if (outline) outlines[char] = outline;
  }
  return outlines;
};

export const annotateText: CallHandler<'annotateText'> = async (_context, _callerId, { text }) => ({
  pinyin: await deriveReadings(text),
  alternatives: await listAlternativeReadings(text),
});
