import volumes from '../../../content/textbook-lessons.json';
import { splitSyllables } from '../library/pinyin';
import type { PassageSource } from './draft';

/** The characters that a lesson teaches children to write (写字表). */
export interface TextbookLesson {
  title: string;
  characters: string;
  pinyin: string;
}

export interface TextbookVolume {
  grade: number;
  term: number;
  lessons: TextbookLesson[];
}

export const TEXTBOOK_VOLUMES: TextbookVolume[] = volumes;

export function getLessonSource({ title, characters, pinyin }: TextbookLesson): PassageSource {
  return {
    libraryItemId: null,
    title,
    author: null,
    dynasty: null,
    text: characters,
    pinyin: splitSyllables(pinyin),
  };
}
