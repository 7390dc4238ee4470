import { getScoredCharacters } from '../text';
import type { Passage } from './draft';

const SENTENCE = /[^。！？；!?;\n]*(?:[。！？；!?;]+[”’」』）]*\n*|\n+|$)/g;

/** Splits `text` after each sentence and line. A sentence keeps its closing marks and line break. */
export function splitSentences(text: string): string[] {
  return (text.match(SENTENCE) ?? []).filter((sentence) => sentence.trim() !== '');
}

export function joinSentences(sentences: readonly string[], selectedIndexes: readonly number[]): string {
  return sentences
    .filter((_, index) => selectedIndexes.includes(index))
    .join('')
    .trim();
}

/** Returns the sentences that an excerpt is chosen from. They include those that were trimmed earlier. */
export function listSentences(passage: Passage): string[] {
  return splitSentences(passage.untrimmedText ?? passage.text);
}

/** Returns the indexes in `listSentences(passage)` of the sentences that make up `passage.text`. */
export function getSelectedSentenceIndexes(passage: Passage): number[] {
  let remainingText = passage.text.trim();
  return listSentences(passage).flatMap((sentence, index) => {
    if (!remainingText.startsWith(sentence.trim())) return [];
    remainingText = remainingText.slice(sentence.trim().length).trim();
    return [index];
  });
}

export function trimPassage(passage: Passage, selectedIndexes: readonly number[]): Passage {
  const sentences = listSentences(passage);
  const untrimmedText = passage.untrimmedText ?? passage.text;
  return selectedIndexes.length === sentences.length
    ? { ...passage, text: untrimmedText, untrimmedText: null }
    : { ...passage, text: joinSentences(sentences, selectedIndexes), untrimmedText };
}

/** Returns the indexes of the sentences of `text` that contain a scored character at `characterIndexes`. */
export function findSentenceIndexes(text: string, characterIndexes: readonly number[]): number[] {
  const sentenceIndexByCharacter = splitSentences(text).flatMap((sentence, sentenceIndex) =>
    getScoredCharacters(sentence).map(() => sentenceIndex),
  );
  return [...new Set(characterIndexes.flatMap((index) => sentenceIndexByCharacter[index] ?? []))];
}
