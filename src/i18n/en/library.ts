import type { Translation } from '../translation';
import type { library as source } from '../zh/library';

export const library: Translation<typeof source> = {
  title: 'Library',
  sections: { classic: 'Classics', book: 'Recommended books' },
  search: 'Title, author, line or pinyin',
  searchBooks: 'Title, author or pinyin',
  gradeFilter: 'Grade',
  allGrades: 'All grades',
  firstTerm: '{{grade}}, term 1',
  secondTerm: '{{grade}}, term 2',
  gradeBand: 'Grades {{band}}',
  forms: { poem: 'Poem', prose: 'Classical prose', primer: 'Primer' },
  curriculumPoem: 'Curriculum poem',
  readingLists: { ministry: 'Ministry list', textbook: 'Textbook list' },
  noResults: {
    title: 'Nothing found',
    inGrade: 'Nothing matches in this grade. Another grade may have it.',
    searchAllGrades: 'Search all grades',
    classic: 'Try “李白”, “明月光” or “jys”. You can also paste your own text into a task.',
    book: 'Try another title or author. You can also type any book’s title into a task.',
  },
  empty: { title: 'Nothing here yet', message: 'You can paste a text or type a book’s title into a task.' },
  useInTask: 'Use in task',
  keyTerms: 'People and events',
  keyTermsHint: 'Listed by AI and used to judge a retelling. You can edit them in the task.',
  chapters: 'Chapters',
  chapterNumber: 'Chapter {{no}}',
  noChapters: 'This book has no chapter list. In the task, type the chapter range of your pupils’ edition.',
  missing: { title: 'No longer in the library', message: 'Go back and choose something else.' },
};
