export interface Chapter {
  no: number;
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
  /** Toneless pinyin of the title, the author and the first line, as space-separated syllables. */
  searchPinyin: string[];
}

export interface Classic extends LibraryItemBase {
  kind: 'classic';
  form: 'poem' | 'prose' | 'primer';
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
