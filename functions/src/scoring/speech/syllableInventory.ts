import { pinyin } from 'pinyin-pro';

import { toTonelessPinyin } from '../../../../src/domain/library/pinyin';

/** The toneless syllables that a model's tokens cover. */
export interface SyllableInventory {
  idsBySyllable: Map<string, number>;
  /** For each token, the ids of all its readings. Empty for a token that is not one Han character. */
  idsByToken: number[][];
}

const HAN_CHARACTER = /^\p{Script=Han}$/u;

/** Returns the toneless dictionary readings of `character`, the most common first. */
export function listSyllables(character: string): string[] {
  if (!HAN_CHARACTER.test(character)) return [];
  return [...new Set(pinyin(character, { multiple: true, type: 'array' }).map(toTonelessPinyin))];
}

export function createSyllableInventory(tokens: readonly string[]): SyllableInventory {
  const syllablesByToken = tokens.map(listSyllables);
  const idsBySyllable = new Map([...new Set(syllablesByToken.flat())].map((syllable, id) => [syllable, id]));
  const idsByToken = syllablesByToken.map((syllables) =>
    syllables.flatMap((syllable) => idsBySyllable.get(syllable) ?? []),
  );
  return { idsBySyllable, idsByToken };
}
