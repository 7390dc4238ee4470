import { toTonelessPinyin } from '../../../../src/domain/library/pinyin';
import { getScoredCharacters } from '../../../../src/domain/text';
import type { Observation } from './observation';
import { listSyllables, type SyllableInventory } from './syllableInventory';

/** One syllable of a text, in terms of a model's syllable ids. */
export interface ExpectedSyllable {
  /** Index into `getScoredCharacters(text)`. */
  characterIndex: number;
  /** Null when no token of the model has this reading. */
  id: number | null;
  /** The character's other valid readings. */
  alternativeIds: number[];
}

/** Valid readings that the dictionary may lack: disputed ones in the classics, then spoken variants. */
const VARIANT_READINGS: Record<string, string[]> = {
  衰: ['shuai', 'cui'],
  斜: ['xie', 'xia'],
  景: ['jing', 'ying'],
  骑: ['qi', 'ji'],
  谁: ['shui', 'shei'],
  啊: ['ya', 'wa', 'na'],
  1: ['yi', 'yao'],
  2: ['er', 'liang'],
};

/** An alternative reading is accepted only when it was heard more clearly than the given one has to be. */
const ALTERNATIVE_WEIGHT = 0.05;
/** A syllable that the model cannot output matches any clear observation, with this probability. */
const UNKNOWN_SYLLABLE_WEIGHT = 0.05;

/** `readings` has the format of `ReadAloudTask.pinyin`. */
export function listExpectedSyllables(
  text: string,
  readings: readonly string[],
  { idsBySyllable }: SyllableInventory,
): ExpectedSyllable[] {
  return getScoredCharacters(text).flatMap((character, characterIndex) => {
    const alternatives = [
      ...listSyllables(character),
      ...(VARIANT_READINGS[character.normalize('NFKC')] ?? []),
    ];
    const alternativeIds = alternatives.flatMap((syllable) => idsBySyllable.get(syllable) ?? []);
    const syllables = readings[characterIndex]?.match(/\S+/g) ?? [];
    return syllables.map((syllable) => ({
      characterIndex,
      id: idsBySyllable.get(toTonelessPinyin(syllable)) ?? null,
      alternativeIds,
    }));
  });
}

/** Returns the negative natural logarithm of the probability that `observation` is `expected`. */
export function computeMatchCost(
  { id, alternativeIds }: ExpectedSyllable,
  { probabilities, strength }: Observation,
): number {
  let probability = id === null ? UNKNOWN_SYLLABLE_WEIGHT * strength : probabilities[id]!;
  for (const alternativeId of alternativeIds) {
    probability = Math.max(probability, ALTERNATIVE_WEIGHT * probabilities[alternativeId]!);
  }
  return -Math.log(probability);
}
