import { buildReadingReport } from '../../test/builders';
import { collectMarkIndexes, listPracticeLines } from './readingFeedback';

describe('collectMarkIndexes', () => {
  it('marks a character as corrected instead of wrong after the teacher clears it', () => {
    const report = buildReadingReport(
      'a',
      { wrongIndexes: [1, 2] },
      { corrections: [{ index: 2, verdict: 'correct' }] },
    );
    expect(collectMarkIndexes(report)).toMatchObject({ wrong: [1], corrected: [2] });
  });

  it('marks the character that follows a pause', () => {
    const report = buildReadingReport('a', { pauses: [{ index: 10, durationMs: 3000 }] });
    expect(collectMarkIndexes(report).pause).toEqual([10]);
  });
});

describe('listPracticeLines', () => {
  it('lists only the lines with a wrong or missing character', () => {
    const report = buildReadingReport('a', { wrongIndexes: [4], extraIndexes: [6], missingIndexes: [15] });
    expect(listPracticeLines(report).map((line) => line.text)).toEqual(['床前明月光，', '低头思故乡。']);
  });

  it('calls a line skipped only when all of it is missing', () => {
    const report = buildReadingReport('a', { missingIndexes: [4, 5, 6, 7, 8, 9] });
    expect(listPracticeLines(report).map((line) => line.isSkipped)).toEqual([false, true]);
  });
});
