import { deriveReadings } from '../../functions/src/tasks/readings';
import type { LibraryItem } from '../../src/domain/entities';
import { getScoredCharacters } from '../../src/domain/text';

/** A run of this many characters that also occurs in a classic is taken to be an excerpt of it. */
const PHRASE_LENGTH = 4;

function listPhrases(text: string): string[] {
  const characters = getScoredCharacters(text);
  return characters
    .slice(PHRASE_LENGTH - 1)
    .map((_, index) => characters.slice(index, index + PHRASE_LENGTH).join(''));
}

/** Returns a function that gives the library's readings where a text quotes it, and derives the others. */
export function createReadingResolver(items: readonly LibraryItem[]): (text: string) => Promise<string[]> {
  const readingsByPhrase = new Map<string, string[] | undefined>();
  for (const { text, pinyin } of items.filter((item) => item.kind === 'classic')) {
    listPhrases(text).forEach((phrase, index) =>
      readingsByPhrase.set(phrase, pinyin?.slice(index, index + PHRASE_LENGTH)),
    );
  }
  return async (text) => {
    const readings = await deriveReadings(text);
    listPhrases(text).forEach((phrase, index) => {
      const libraryReadings = readingsByPhrase.get(phrase);
      if (libraryReadings) readings.splice(index, PHRASE_LENGTH, ...libraryReadings);
    });
    return readings;
  };
}
