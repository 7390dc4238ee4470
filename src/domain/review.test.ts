import { buildReadingReport, buildReport, buildSubmission, buildSummary } from '../../test/builders';
import { applyVerdict, findNextWork, reviewFormSchema, toReviewFormValues } from './review';

function parseScoreField(teacherScore: string) {
  return reviewFormSchema.safeParse({ teacherScore, teacherComment: '', corrections: [] });
}

describe('reviewFormSchema', () => {
  it('reads a blank score as no override', () => {
    expect(parseScoreField(' ').data?.teacherScore).toBeNull();
  });

  it('keeps an override of 0 through the form', () => {
    const values = toReviewFormValues(buildReport('a', { teacherScore: 0 }));
    expect(reviewFormSchema.parse(values).teacherScore).toBe(0);
  });

  it('refuses a score over 100', () => {
    expect(parseScoreField('101').success).toBe(false);
  });
});

describe('applyVerdict', () => {
  const report = buildReadingReport('a', { wrongIndexes: [2], extraIndexes: [7] });

  it('records a verdict that differs from that of the model', () => {
    expect(applyVerdict(report, 2, 'correct')).toEqual([{ index: 2, verdict: 'correct' }]);
  });

  it('replaces an earlier correction of the same character', () => {
    const corrections = applyVerdict(report, 2, 'correct');
    expect(applyVerdict({ ...report, corrections }, 2, 'missing')).toEqual([
      { index: 2, verdict: 'missing' },
    ]);
  });

  it('drops the correction when the verdict returns to that of the model', () => {
    const corrections = applyVerdict(report, 2, 'correct');
    expect(applyVerdict({ ...report, corrections }, 2, 'wrong')).toEqual([]);
  });

  it('can clear an extra syllable', () => {
    expect(applyVerdict(report, 7, 'correct')).toEqual([{ index: 7, verdict: 'correct' }]);
  });
});

describe('findNextWork', () => {
  const { submitted } = buildSummary(['reviewed', 'unreviewed', 'unscored'], {
    reports: [buildReport('reviewed', { teacherScore: 80 }), buildReport('unreviewed')],
    submissions: [buildSubmission('unscored', { state: 'failed', needsTeacher: true })],
  });

  it('returns the work that needs the teacher first', () => {
    expect(findNextWork(submitted, new Map(), [])?.student.id).toBe('unscored');
  });

  it('skips reviewed work', () => {
    expect(findNextWork(submitted, new Map(), ['unscored'])?.student.id).toBe('unreviewed');
  });

  it('returns null when all other work is reviewed', () => {
    expect(findNextWork(submitted, new Map(), ['unscored', 'unreviewed'])).toBeNull();
  });
});
