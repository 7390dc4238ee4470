import { splitSyllables, toTonelessPinyin } from '../../../../src/domain/library/pinyin';
import { tokenizeText } from '../../../../src/domain/text';
import type { Observation } from './observation';
import { listSyllables, type SyllableInventory } from './syllableInventory';

/** One syllable of a text, in terms of a model's syllable ids. */
export interface ExpectedSyllable {
  /** Index into `getScoredCharacters(text)`. */
  characterIndex: number;
  /** The accepted readings. Empty when no token of the model has the given reading. */
  readings: { id: number; weight: number }[];
}

/** Readings that are as correct as the given one: disputed ones in the classics, then spoken variants. */
const EQUIVALENT_READINGS: Record<string, string[]> = {
  衰: ['shuai', 'cui'],
  斜: ['xie', 'xia'],
  景: ['jing', 'ying'],
  骑: ['qi', 'ji'],
  谁: ['shui', 'shei'],
  啊: ['a', 'ya', 'wa', 'na'],
  啦: ['la', 'le'],
  1: ['yi', 'yao'],
  2: ['er', 'liang'],
};

const ERHUA_SUFFIX = '儿';

/** Another dictionary reading is accepted when it is heard clearly, because a derived reading can be wrong. */
const ALTERNATIVE_READING_WEIGHT = 0.05;
/** A syllable that the model cannot output matches any clear observation, with this likelihood. */
const UNKNOWN_SYLLABLE_LIKELIHOOD = 0.05;

/** `pinyin` has the format of `ReadAloudTask.pinyin`. */
export function listExpectedSyllables(
  text: string,
  pinyin: readonly string[],
  inventory: SyllableInventory,
): ExpectedSyllable[] {
  const tokens = tokenizeText(text);
  return tokens.flatMap(({ char, index }, offset) => {
    // A suffix 儿 can merge into the syllable before it, which may then be heard as "er".
    const isSuffix = char === ERHUA_SUFFIX && typeof tokens[offset - 1]?.index === 'number';
    if (index === null || isSuffix) return [];
    const variants = [
      ...(EQUIVALENT_READINGS[char.normalize('NFKC')] ?? []),
      ...(tokens[offset + 1]?.char === ERHUA_SUFFIX ? ['er'] : []),
    ];
    return splitSyllables(pinyin[index] ?? '')
      .map(toTonelessPinyin)
      .map((syllable) => ({
        characterIndex: index,
        readings: inventory.syllables.includes(syllable)
          ? weighReadings(char, [syllable, ...variants], inventory)
          : [],
      }));
  });
}

function weighReadings(
  character: string,
  correctSyllables: string[],
  { syllables, relativePriors }: SyllableInventory,
): ExpectedSyllable['readings'] {
  return [...new Set([...correctSyllables, ...listSyllables(character)])].flatMap((syllable) => {
    const id = syllables.indexOf(syllable);
    const prior = relativePriors[id];
    if (prior === undefined) return [];
    // Dividing by the prior keeps the rare syllables of classical texts from being judged more harshly.
    return [{ id, weight: (correctSyllables.includes(syllable) ? 1 : ALTERNATIVE_READING_WEIGHT) / prior }];
  });
}

/** Returns the posterior probability of `expected` in `observation`, divided by its relative prior. */
export function computeLikelihood(
  { readings }: ExpectedSyllable,
  { probabilities, strength }: Observation,
): number {
  if (readings.length === 0) return UNKNOWN_SYLLABLE_LIKELIHOOD * strength;
  let likelihood = 0;
  for (const { id, weight } of readings) likelihood = Math.max(likelihood, weight * probabilities[id]!);
  return likelihood;
}

/** Returns 0 for a certain match, and more in natural-log units for a worse one. */
export function computeMatchCost(expected: ExpectedSyllable, observation: Observation): number {
  return Math.max(0, -Math.log(computeLikelihood(expected, observation)));
}
