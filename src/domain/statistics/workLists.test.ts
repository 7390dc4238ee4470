import { buildProgress, buildReport, buildSubmission, buildSummary } from '../../../test/builders';
import { filterWork, type WorkFilter } from './workLists';

const summary = buildSummary(['an', 'bai', 'chen', 'du', 'fu'], {
  reports: [
    buildReport('an', { aiScore: 80, submittedAt: 1 }),
    buildReport('bai', { aiScore: 95, submittedAt: 3 }),
  ],
  submissions: [buildSubmission('chen', { submittedAt: 2 })],
  progress: [buildProgress('du', { openedAt: 1 })],
});

test.each<[Partial<WorkFilter>, string[]]>([
  [{ order: 'newest' }, ['bai', 'chen', 'an']],
  [{ order: 'lowestScore' }, ['chen', 'an', 'bai']],
  [{ order: 'highestScore' }, ['bai', 'an', 'chen']],
  [{ band: 'good' }, ['an']],
  [{ searchText: 'chen' }, ['chen']],
  [{ tab: 'notSubmitted', order: 'unopenedFirst' }, ['fu', 'du']],
])('filterWork with %j returns %j', (filter, expectedIds) => {
  const works = filterWork(summary, {
    tab: 'submitted',
    order: 'name',
    band: null,
    searchText: '',
    ...filter,
  });
  expect(works.map((work) => work.student.id)).toEqual(expectedIds);
});
