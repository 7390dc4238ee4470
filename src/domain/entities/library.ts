export interface Chapter {
  no: number;
  /** Empty when only the number of chapters is known. */
  title: string;
}

export interface LibraryChapter extends Chapter {
  keyTerms: string[];
}

interface LibraryItemBase {
  id: string;
  title: string;
  author: string;
  /** "1-2", "3-4" or "5-6". */
  gradeBand: string;
  /** The textbook grade, where the item has one. */
  grade: number | null;
  /** The textbook term: 1 is 上册, 2 is 下册. */
  term: 1 | 2 | null;
  /** A remark for the teacher on variant wordings, readings or editions. */
  note: string | null;
  /** Toneless pinyin of the title, the author and the first line, as space-separated syllables. */
  searchPinyin: string[];
}

export interface Classic extends LibraryItemBase {
  kind: 'classic';
  form: 'poem' | 'prose' | 'primer';
  /** True for the 75 poems that the national curriculum recommends for recitation. */
  isCurriculumPoem: boolean;
  dynasty: string | null;
  text: string;
  /** One reading per scored character of `text`; null when the operator supplied none. */
  pinyin: string[] | null;
}

export interface Book extends LibraryItemBase {
  kind: 'book';
  category: string | null;
  /** `ministry` is the ministry's reading list; `textbook` is 快乐读书吧. */
  readingLists: ('ministry' | 'textbook')[];
  /** Null when the chapter list is unknown. */
  chapters: LibraryChapter[] | null;
  keyTerms: string[];
}

export type LibraryItem = Classic | Book;
