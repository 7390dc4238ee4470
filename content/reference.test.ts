import { readFileSync } from 'node:fs';
import path from 'node:path';

import { readClassicEntries, readLibraryContent } from '../scripts/library/readContent';
import { splitSyllables } from '../src/domain/library/pinyin';
import { TEXTBOOK_VOLUMES } from '../src/domain/publish/textbookLessons';
import { getScoredCharacters } from '../src/domain/text';

interface ReferenceFiles {
  classics: {
    items: {
      kind: string;
      title: string;
      author: string;
      dynasty: string;
      grade: number | null;
      term: number | null;
      curriculum2022: boolean;
      text: string;
      work?: string;
    }[];
  };
  readings: {
    lines: {
      field: 'text' | 'title' | 'author';
      title: string;
      line: string;
      readings: { index: number; expected: string }[];
    }[];
  };
  'reading-list': {
    ministryList: { title: string; author: string | null; gradeBand: string; category: string }[];
    happyReading: { grade: number; term: number; books: { title: string }[] }[];
    chapterLists: { title: string; numberedOnly?: boolean; chapters: { no: number; title: string }[] }[];
  };
  'writing-characters': {
    volumes: { grade: number; term: number; status: string; lessons: { characters: string }[] }[];
  };
}

const REFERENCE_DIR = process.env.REFERENCE_DIR ?? '';
const describeWithReference = REFERENCE_DIR ? describe : describe.skip;

/** Misprints in the reference, with the wording that the library uses. */
const CORRECTIONS = { 始发奋: '始发愤', 日暧园林: '日暖园林' };

function readReference<Name extends keyof ReferenceFiles>(name: Name): ReferenceFiles[Name] {
  return JSON.parse(readFileSync(path.join(REFERENCE_DIR, `${name}.json`), 'utf8'));
}

function removePunctuation(text: string): string {
  return getScoredCharacters(text).join('');
}

describeWithReference('the library, against the data in REFERENCE_DIR', () => {
  const items = readLibraryContent();
  const classics = items.filter((item) => item.kind === 'classic');
  const findBook = (title: string) => items.find((item) => item.kind === 'book' && item.title === title);

  it('has the text, author and textbook volume of every poem and prose piece', () => {
    for (const expected of readReference('classics').items.filter((item) => !item.work)) {
      const { kind, title, author, dynasty, grade, term, text, curriculum2022 } = expected;
      expect(classics.find((classic) => classic.text === text)).toMatchObject({
        form: kind,
        title,
        author,
        dynasty,
        grade,
        term,
        isCurriculumPoem: curriculum2022,
      });
    }
  });

  it('takes each primer part from a continuous passage of its work', () => {
    const referenceText = Object.entries(CORRECTIONS).reduce(
      (text, [misprint, correction]) => text.replace(misprint, correction),
      removePunctuation(
        readReference('classics')
          .items.map((item) => (item.work ? item.text : ''))
          .join(''),
      ),
    );
    const differingParts = classics.filter(
      (classic) => classic.form === 'primer' && !referenceText.includes(removePunctuation(classic.text)),
    );
    expect(differingParts.map((classic) => classic.id)).toEqual([]);
  });

  it('has the expected reading of every marked character', () => {
    const entries = readClassicEntries();
    const linesByField = {
      text: entries.flatMap((entry) => entry.lines),
      title: entries.map((entry) => ({ text: entry.title, pinyin: entry.titlePinyin })),
      author: entries.map((entry) => ({ text: entry.author, pinyin: entry.authorPinyin })),
    };
    // 笠翁对韵 is not in the library.
    const markedLines = readReference('readings').lines.filter(({ title }) => !title.startsWith('笠翁对韵'));
    for (const { field, line: phrase, readings } of markedLines) {
      const actualReadings = linesByField[field]
        .filter(({ text }) => text.includes(phrase))
        .map(({ text, pinyin }) => {
          const syllables = splitSyllables(pinyin).slice(removePunctuation(text).indexOf(phrase));
          return readings.map(({ index }) => syllables[index]).join(' ');
        });
      const expectedReading = readings.map(({ expected }) => expected).join(' ');
      expect({ phrase, readings: [...new Set(actualReadings)] }).toEqual({
        phrase,
        readings: [expectedReading],
      });
    }
  });

  it("has the author, grade band and category of every title on the ministry's list", () => {
    for (const { title, author, gradeBand, category } of readReference('reading-list').ministryList) {
      expect(findBook(title)).toMatchObject({
        author: author ?? '',
        gradeBand,
        category,
        readingLists: expect.arrayContaining(['ministry']),
      });
    }
  });

  it('has every 快乐读书吧 book in its volume', () => {
    for (const { grade, term, books } of readReference('reading-list').happyReading) {
      for (const { title } of books) {
        expect(findBook(title)).toMatchObject({
          grade,
          term,
          readingLists: expect.arrayContaining(['textbook']),
        });
      }
    }
  });

  it('has every known chapter list', () => {
    for (const { title, numberedOnly, chapters } of readReference('reading-list').chapterLists) {
      const expectedChapters = chapters.map((chapter) =>
        numberedOnly ? { no: chapter.no } : { no: chapter.no, title: chapter.title },
      );
      expect(findBook(title)).toMatchObject({ chapters: expectedChapters });
    }
  });

  it('has the lesson characters of exactly the current volumes', () => {
    const expectedVolumes = readReference('writing-characters')
      .volumes.filter((volume) => volume.status === 'current')
      .map(({ grade, term, lessons }) => ({
        grade,
        term,
        lessons: lessons.map(({ characters }) => ({ characters })),
      }));
    expect(TEXTBOOK_VOLUMES).toMatchObject(expectedVolumes);
  });
});
