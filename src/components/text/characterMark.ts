import type { Tint } from '../../theme/tokens';

export interface CharacterMark {
  tint: Tint;
  /** One to three characters, drawn under the marked character. */
  caption?: string;
  /** What a screen reader says after the character. */
  label?: string;
}

/** Keyed by index in `getScoredCharacters(text)`. */
export type CharacterMarks = ReadonlyMap<number, CharacterMark>;
