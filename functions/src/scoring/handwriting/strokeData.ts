import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { StrokeOutline } from '../../../../src/domain/entities';

const DATA_DIRECTORY = path.dirname(require.resolve('hanzi-writer-data/package.json'));
const HAN_CHARACTER = /^\p{Script=Han}$/u;

/** Returns the model form of `char`, or null when `hanzi-writer-data` has none. */
export function readStrokeOutline(char: string): StrokeOutline | null {
  const filePath = path.join(DATA_DIRECTORY, `${char}.json`);
  if (!HAN_CHARACTER.test(char) || !existsSync(filePath)) return null;
  const { strokes, medians }: StrokeOutline = JSON.parse(readFileSync(filePath, 'utf8'));
  return { strokes, medians };
}
