import { pinyin } from 'pinyin-pro';

import { toTonelessPinyin } from '../../../../src/domain/library/pinyin';

/** The toneless syllables that a model's tokens cover. */
export interface SyllableInventory {
  /** A syllable's id is its index. */
  syllables: string[];
  /** For each token, the ids of all its readings. Empty for a token that is not one Han character. */
  idsByToken: number[][];
  /** By syllable id: its number of tokens over the mean. It estimates how much the model favours the syllable. */
  relativePriors: number[];
}

const HAN_CHARACTER = /^\p{Script=Han}$/u;

/** Returns the toneless dictionary readings of `character`, the most common first. */
export function listSyllables(character: string): string[] {
  if (!HAN_CHARACTER.test(character)) return [];
  return [...new Set(pinyin(character, { multiple: true, type: 'array' }).map(toTonelessPinyin))];
}

export function createSyllableInventory(tokens: readonly string[]): SyllableInventory {
  const syllablesByToken = tokens.map(listSyllables);
  const readings = syllablesByToken.flat();
  const syllables = [...new Set(readings)];
  const meanTokenCount = readings.length / syllables.length;
  return {
    syllables,
    idsByToken: syllablesByToken.map((tokenSyllables) =>
      tokenSyllables.map((syllable) => syllables.indexOf(syllable)),
    ),
    relativePriors: syllables.map(
      (syllable) => readings.filter((reading) => reading === syllable).length / meanTokenCount,
    ),
  };
}
