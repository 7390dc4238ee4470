import type { UnscorableReason } from '../../../../src/domain/entities';
import { GRID_CHARACTERS } from './ruleFragments';

export interface SeenCharacter {
  char: string;
  isClear: boolean;
}

/** With fewer targets missing, the score is fair enough to show, and the report lists the missing ones. */
const MIN_MISSING_FRACTION = 0.15;
/** The writing is too unclear to blame the child when this fraction of it is doubtful. */
const MAX_UNCLEAR_FRACTION = 0.4;
/** Another page of homework can hold up to this fraction of the targets by chance. */
const CHANCE_MATCH_FRACTION = 0.25;

/** Returns why the teacher should score the work instead, or null when the missing targets are really missing. */
export function findUnscorableReason(
  seen: readonly SeenCharacter[],
  targets: readonly string[],
): UnscorableReason | null {
  const copies = seen.filter(({ char }) => targets.includes(char));
  const foundCount = new Set(copies.map(({ char }) => char)).size;
  if (foundCount === 0) return 'no-targets-found';
  if (targets.length - foundCount < targets.length * MIN_MISSING_FRACTION) return null;

  const isUnclear = seen.filter(({ isClear }) => !isClear).length >= seen.length * MAX_UNCLEAR_FRACTION;
  const isAnotherPage =
    foundCount <= targets.length * CHANCE_MATCH_FRACTION && copies.length < seen.length / 2;
  const mayBeBlank =
    foundCount < targets.length / 2 && copies.every(({ char }) => GRID_CHARACTERS.includes(char));
  return isUnclear || isAnotherPage || mayBeBlank ? 'low-confidence' : null;
}
