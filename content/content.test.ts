import { pinyin } from 'pinyin-pro';

import { toLibraryDocument } from '../scripts/library/libraryDocument';
import { readClassicEntries, readLibraryContent } from '../scripts/library/readContent';
import { taskContentSchema } from '../src/domain/calls/tasks';
import type { LibraryItem } from '../src/domain/entities';
import { parseTargetCharacters } from '../src/domain/input/freeText';
import { getLowestGrade } from '../src/domain/library/grades';
import { parseLibraryItem } from '../src/domain/library/parseLibraryItem';
import { parseSyllable, splitSyllables, toTonelessPinyin } from '../src/domain/library/pinyin';
import { LIMITS } from '../src/domain/limits';
import { createInitialDraft } from '../src/domain/publish/prefill';
import { estimateReadingMs } from '../src/domain/publish/readingTime';
import { TEXTBOOK_VOLUMES } from '../src/domain/publish/textbookLessons';
import { parseDraftContent } from '../src/domain/publish/validateDraft';
import { getScoredCharacters } from '../src/domain/text';

const items = readLibraryContent();
const classics = items.filter((item) => item.kind === 'classic');
const books = items.filter((item) => item.kind === 'book');
const lessons = TEXTBOOK_VOLUMES.flatMap((volume) => volume.lessons);
const annotatedLines = [
  ...readClassicEntries().flatMap((entry) => entry.lines),
  ...lessons.map((lesson) => ({ text: lesson.characters, pinyin: lesson.pinyin })),
];

function listIds(matchingItems: LibraryItem[]): string[] {
  return matchingItems.map((item) => item.id);
}

describe('library items', () => {
  it('have unique ids', () => {
    expect(new Set(listIds(items)).size).toBe(items.length);
  });

  it('each have a grade band', () => {
    expect(listIds(items.filter((item) => item.gradeBand === ''))).toEqual([]);
  });

  it('are unchanged after being stored and parsed', () => {
    expect(items.map((item) => parseLibraryItem({ ...toLibraryDocument(item), id: item.id }))).toEqual(items);
  });

  it('each prefill a task that the server accepts', () => {
    const rejectedItems = items.filter((libraryItem) => {
      const draft = createInitialDraft(
        { kind: 'library', itemId: libraryItem.id },
        { classes: [], libraryItem, template: null },
      );
      return !taskContentSchema.safeParse(parseDraftContent(draft).content).success;
    });
    expect(listIds(rejectedItems)).toEqual([]);
  });
});

describe('classics', () => {
  it.each([
    ['poem', 111],
    ['prose', 16],
  ])('include every textbook %s (%i)', (form, expectedCount) => {
    expect(classics.filter((classic) => classic.form === form && classic.grade !== null)).toHaveLength(
      expectedCount,
    );
  });

  it('mark the 75 curriculum poems', () => {
    expect(classics.filter((classic) => classic.isCurriculumPoem)).toHaveLength(75);
  });

  it.each(['三字经', '千字文', '弟子规', '声律启蒙', '论语'])('include several parts of %s', (work) => {
    expect(classics.filter((classic) => classic.title.startsWith(`${work}·`)).length).toBeGreaterThanOrEqual(
      8,
    );
  });

  it('each fit one recording at their lowest grade', () => {
    const longClassics = classics.filter(
      (classic) => estimateReadingMs(classic.text, getLowestGrade(classic)) > LIMITS.maxReadingDurationMs,
    );
    expect(listIds(longClassics)).toEqual([]);
  });
});

describe('pinyin', () => {
  it('has one syllable per character on every line', () => {
    const misalignedLines = annotatedLines.filter(
      (line) => splitSyllables(line.pinyin).length !== getScoredCharacters(line.text).length,
    );
    expect(misalignedLines).toEqual([]);
  });

  it('has well-formed syllables with the tone mark in the standard position', () => {
    const syllables = new Set(annotatedLines.flatMap((line) => splitSyllables(line.pinyin)));
    expect([...syllables].filter((syllable) => parseSyllable(syllable) !== syllable)).toEqual([]);
  });

  it("departs from pinyin-pro's dictionary, tones aside, only for the listed classical readings", () => {
    const departures = annotatedLines.flatMap((line) => {
      const syllables = splitSyllables(line.pinyin);
      return getScoredCharacters(line.text).flatMap((char, index) => {
        const dictionaryReadings = pinyin(char, { multiple: true, type: 'array' }).map(toTonelessPinyin);
        const syllable = syllables[index] ?? '';
        return dictionaryReadings.includes(toTonelessPinyin(syllable)) ? [] : `${char} ${syllable}`;
      });
    });
    expect(new Set(departures)).toEqual(new Set(['侠 jiā', '嶷 nì', '跛 bì']));
  });
});

describe('books', () => {
  it("include the ministry's 110 titles", () => {
    expect(books.filter((book) => book.readingLists.includes('ministry'))).toHaveLength(110);
  });

  it('have unique titles', () => {
    expect(new Set(books.map((book) => book.title)).size).toBe(books.length);
  });

  it('have either no key terms or enough to judge a retelling', () => {
    const sparseBooks = books.filter(
      ({ keyTerms }) => keyTerms.length > 0 && keyTerms.length < LIMITS.keyTermCount.min,
    );
    expect(listIds(sparseBooks)).toEqual([]);
  });

  it('number their chapters consecutively from 1', () => {
    expect(
      listIds(books.filter((book) => book.chapters?.some((chapter, index) => chapter.no !== index + 1))),
    ).toEqual([]);
  });
});

describe('textbook lessons', () => {
  it('each list valid target characters', () => {
    expect(lessons.filter((lesson) => !parseTargetCharacters(lesson.characters).ok)).toEqual([]);
  });

  it.each(TEXTBOOK_VOLUMES)('have unique titles in grade $grade, term $term', (volume) => {
    expect(new Set(volume.lessons.map((lesson) => lesson.title)).size).toBe(volume.lessons.length);
  });
});
