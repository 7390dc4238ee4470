import type { CharacterError } from '../entities';
import { getScoredCharacters } from '../text';
import { hasCharacterVerdicts, listMissedCharacters } from './missedCharacters';
import type { ScoredWork } from './studentWork';

/** The lowest share of the judged students who missed a character, for heat levels 1, 2 and 3. */
const HEAT_LEVEL_PERCENTS = [10, 25, 40] as const;

/** Keeps one error among the first few readings from being drawn as an error of the whole class. */
const MIN_SAMPLE_SIZE = 8;

export interface CharacterMiss {
  work: ScoredWork;
  kind: CharacterError['kind'];
}

export interface HeatCell {
  char: string;
  /** Index into `getScoredCharacters(text)`. */
  index: number;
  misses: CharacterMiss[];
  level: 0 | 1 | 2 | 3;
}

export interface HeatMap {
  /** Students whose counted report has a verdict per character. */
  judgedCount: number;
  /** The characters that at least one student missed, most missed first, then in text order. */
  cells: HeatCell[];
}

export function buildHeatMap(text: string, scored: readonly ScoredWork[]): HeatMap {
  const judged = scored.filter((work) => hasCharacterVerdicts(work.countedReport));
  const characters = getScoredCharacters(text).map((char, index) => {
    const misses: CharacterMiss[] = [];
    return { char, index, misses };
  });
  for (const work of judged) {
    for (const { index, kind } of listMissedCharacters(work.countedReport)) {
      characters[index]?.misses.push({ work, kind });
    }
  }
  const cells = characters
    .filter(({ misses }) => misses.length > 0)
    .map((cell) => ({ ...cell, level: getHeatLevel(cell.misses.length, judged.length) }))
    .sort((a, b) => b.misses.length - a.misses.length || a.index - b.index);
  return { judgedCount: judged.length, cells };
}

/** Returns up to `limit` distinct characters to reteach, each at the position where it was missed most. */
export function listHardestCharacters({ cells }: HeatMap, limit: number): HeatCell[] {
  const hardestCells = new Map<string, HeatCell>();
  for (const cell of cells) {
    if (cell.level > 0 && !hardestCells.has(cell.char)) hardestCells.set(cell.char, cell);
  }
  return [...hardestCells.values()].slice(0, limit);
}

function getHeatLevel(missCount: number, judgedCount: number): HeatCell['level'] {
  const missedPercent = (100 * missCount) / Math.max(judgedCount, MIN_SAMPLE_SIZE);
  const [low, medium, high] = HEAT_LEVEL_PERCENTS;
  if (missedPercent >= high) return 3;
  if (missedPercent >= medium) return 2;
  return missedPercent >= low ? 1 : 0;
}
