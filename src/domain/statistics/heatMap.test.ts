import { buildReadingReport, buildReport, buildSummary, POEM_TEXT } from '../../../test/builders';
import type { Report } from '../entities';
import { buildHeatMap, listHardestCharacters } from './heatMap';

function buildMapFromReports(reports: Report[]) {
  const studentIds = [...new Set(reports.map((report) => report.studentId))];
  return buildHeatMap(POEM_TEXT, buildSummary(studentIds, { reports }).scored);
}

function listMisses(reports: Report[]) {
  return buildMapFromReports(reports).cells.map(({ char, misses }) => [
    char,
    misses.map(({ work }) => work.student.id),
  ]);
}

/** Returns 20 reports, of which the first `missCount` have the first character wrong. */
function buildClassReports(missCount: number): Report[] {
  return Array.from({ length: 20 }, (_, index) =>
    buildReadingReport(`student-${index}`, { wrongIndexes: index < missCount ? [0] : [] }),
  );
}

describe('buildHeatMap', () => {
  it('lists who got each character wrong or left it out, most missed first', () => {
    const reports = [
      buildReadingReport('a', { wrongIndexes: [0, 9] }),
      buildReadingReport('b', { missingIndexes: [9] }),
    ];
    expect(listMisses(reports)).toEqual([
      ['霜', ['a', 'b']],
      ['床', ['a']],
    ]);
  });

  it('does not count an extra syllable as a miss', () => {
    expect(listMisses([buildReadingReport('a', { extraIndexes: [3] })])).toEqual([]);
  });

  it("follows the teacher's corrections", () => {
    const corrections: Report['corrections'] = [
      { index: 0, verdict: 'correct' },
      { index: 9, verdict: 'wrong' },
    ];
    const reports = [buildReadingReport('a', { wrongIndexes: [0] }, { corrections })];
    expect(listMisses(reports)).toEqual([['霜', ['a']]]);
  });

  it('uses only the counted attempt', () => {
    const reports = [
      buildReadingReport('a', { wrongIndexes: [0] }),
      buildReadingReport('a', {}, { attempt: 2 }),
    ];
    expect(listMisses(reports)).toEqual([]);
  });

  it('leaves manually scored work out of the denominator', () => {
    const reports = [buildReadingReport('a', {}), buildReport('b', { aiScore: null, teacherScore: 80 })];
    expect(buildMapFromReports(reports).judgedCount).toBe(1);
  });

  it('gives an error in the only reading so far a low level', () => {
    expect(buildMapFromReports([buildReadingReport('a', { wrongIndexes: [0] })]).cells).toMatchObject([
      { level: 1 },
    ]);
  });

  it.each([
    [1, 0],
    [2, 1],
    [5, 2],
    [8, 3],
  ])('gives a character missed by %i of 20 students level %i', (missCount, level) => {
    expect(buildMapFromReports(buildClassReports(missCount)).cells).toMatchObject([{ level }]);
  });
});

describe('listHardestCharacters', () => {
  it('lists a repeated character once, where it was missed most', () => {
    const heatMap = buildMapFromReports([
      buildReadingReport('a', { wrongIndexes: [2, 13] }),
      buildReadingReport('b', { wrongIndexes: [13] }),
    ]);
    expect(listHardestCharacters(heatMap, 5)).toMatchObject([{ char: '明', index: 13 }]);
  });

  it('leaves out a character that under a tenth of the class missed', () => {
    expect(listHardestCharacters(buildMapFromReports(buildClassReports(1)), 5)).toEqual([]);
  });
});
