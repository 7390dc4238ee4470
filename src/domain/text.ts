const SCORED_CHARACTER = /[\p{Script=Han}0-9０-９]/u;

export interface TextToken {
  char: string;
  /** Index among the text's scored characters; null for punctuation, whitespace and Latin letters. */
  index: number | null;
}

export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Returns the Han characters and digits of `text`. Every character index in the app refers to this array. */
export function getScoredCharacters(text: string): string[] {
  return [...text].filter((char) => SCORED_CHARACTER.test(char));
}

/** Returns one token per code point of `text`. */
export function tokenizeText(text: string): TextToken[] {
  let nextIndex = 0;
  return [...text].map((char) => ({ char, index: SCORED_CHARACTER.test(char) ? nextIndex++ : null }));
}
