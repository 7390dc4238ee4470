import type { CharacterMatch, Evidence, HandwritingEvidence, ReadingEvidence, Report } from '../entities';
import { fromShanghaiClock } from '../time';
import { assessBookLog, assessEvidence, computeCorrectedReading, type AssessedTask } from './assessment';

type PreviousReport = Pick<Report, 'subScores'> | null;

const TEXT = '床前明月光，疑是地上霜。\n举头望明月，低头思故乡。';
const CLEAN_READING: ReadingEvidence = {
  type: 'read_aloud',
  durationMs: 9000,
  startOffsetsMs: [],
  wrongIndexes: [],
  missingIndexes: [],
  extraIndexes: [],
  pauses: [],
};
const BOOK_TASK = {
  type: 'book_reading',
  startsAt: fromShanghaiClock('2027-03-01T08:00'),
  deadline: fromShanghaiClock('2027-03-02T21:00'),
  endedAt: null,
  dailyMinutes: 20,
} as const;
const FIRST_DAY = { date: '2027-03-01', minutes: 20 };

function assessTask(task: AssessedTask, evidence: Evidence, previousReport: PreviousReport = null) {
  return assessEvidence({ task, evidence, logEntries: [FIRST_DAY], previousReport });
}

function assessReading(evidence: Partial<ReadingEvidence>, previousReport?: PreviousReport) {
  return assessTask({ type: 'read_aloud', text: TEXT }, { ...CLEAN_READING, ...evidence }, previousReport);
}

function buildMatch(index: number, stroke: number, structure = stroke): CharacterMatch {
  return {
    index,
    photoIndex: 0,
    box: { x: 0, y: 0, width: 1, height: 1 },
    stroke,
    structure,
    neatness: stroke,
  };
}

function assessPage(evidence: Partial<HandwritingEvidence>, previousReport?: PreviousReport) {
  const emptyPage: HandwritingEvidence = {
    type: 'handwriting',
    photos: [],
    matches: [],
    looksPrinted: false,
  };
  return assessTask(
    { type: 'handwriting', targetChars: '春晓' },
    { ...emptyPage, ...evidence },
    previousReport,
  );
}

function assessRetelling(relevance: number, heardTerms: string[]) {
  return assessTask(BOOK_TASK, { type: 'book_reading', durationMs: 60_000, relevance, heardTerms });
}

describe('a reading', () => {
  it('lists its errors in text order, indexed without punctuation', () => {
    expect(assessReading({ wrongIndexes: [17], missingIndexes: [5], extraIndexes: [12] }).errors).toEqual([
      { char: '疑', kind: 'missing', index: 5 },
      { char: '望', kind: 'extra', index: 12 },
      { char: '思', kind: 'wrong', index: 17 },
    ]);
  });

  it('gets the overall score of its sub-scores', () => {
    expect(assessReading({ wrongIndexes: [17], missingIndexes: [5, 6, 7, 8, 9] })).toMatchObject({
      aiScore: 78,
      subScores: { accuracy: 70, fluency: 100, completeness: 75 },
    });
  });

  it.each<[string, Partial<ReadingEvidence>, string]>([
    ['a clean reading', {}, '每个字都读对了，还读得很连贯'],
    ['the number of correct characters', { wrongIndexes: [17] }, '读对了 19 个字'],
    ['a repeated wrong character once', { wrongIndexes: [3, 14, 17] }, '把“月”“思”再读几遍'],
    ['a missing character', { missingIndexes: [7] }, '没有听到“地”字'],
    ['a skipped line', { missingIndexes: [5, 6, 7, 8, 9] }, '没有听到“疑是地上霜”'],
    ['the line after a pause', { pauses: [{ index: 10, durationMs: 3000 }] }, '“举头望明月”前面停得有点久'],
    ['an extra syllable', { extraIndexes: [17] }, '“思故乡”前面多读了字'],
  ])('has a comment that names %s', (_, evidence, expectedPhrase) => {
    expect(assessReading(evidence).comment).toContain(expectedPhrase);
  });

  it('has a comment that names the largest gain since the previous attempt', () => {
    const previousReport = assessReading({ wrongIndexes: [1, 2, 3], missingIndexes: [7] });
    expect(assessReading({}, previousReport).comment).toContain('和上一次比，读对的字更多了');
  });

  it.each([
    ['was better', assessReading({})],
    ['had no AI score', { subScores: null }],
  ])('has a comment that claims no gain when the previous attempt %s', (_, previousReport) => {
    expect(assessReading({ wrongIndexes: [1] }, previousReport).comment).not.toContain('上一次');
  });
});

describe('a page of handwriting', () => {
  it('lists a target that was not found as illegible', () => {
    expect(assessPage({ matches: [buildMatch(0, 80)] }).errors).toEqual([
      { char: '晓', kind: 'illegible', index: 1 },
    ]);
  });

  it('counts a target that was not found as 0 in each mean', () => {
    expect(assessPage({ matches: [buildMatch(0, 80, 90)] }).subScores).toEqual({
      stroke: 40,
      structure: 45,
      neatness: 40,
    });
  });

  it('has a comment that names the best character, then the weakest aspect of the weakest', () => {
    expect(assessPage({ matches: [buildMatch(0, 80, 60), buildMatch(1, 90)] }).comment).toBe(
      '“晓”字写得最好！“春”字可以对着范字再练一练，看清每一笔在格子里的位置。',
    );
  });

  it('has a comment that claims no gain within the variation of a retake', () => {
    const previousReport = assessPage({ matches: [buildMatch(0, 80), buildMatch(1, 80)] });
    expect(
      assessPage({ matches: [buildMatch(0, 83), buildMatch(1, 83)] }, previousReport).comment,
    ).not.toContain('上一次');
  });

  it('has a comment that does not praise print', () => {
    expect(
      assessPage({ matches: [buildMatch(0, 99), buildMatch(1, 99)], looksPrinted: true }).comment,
    ).toMatch(/^照片里的字很像印刷/);
  });
});

describe('a book', () => {
  it('gets a score from both the log and the retelling', () => {
    expect(assessRetelling(80, [])).toMatchObject({
      aiScore: 62,
      subScores: { logCompletion: 50, relevance: 80 },
      logSummary: { metDayCount: 1, taskDayCount: 2 },
    });
  });

  it('gets a higher score after a later log entry', () => {
    expect(assessBookLog(BOOK_TASK, [FIRST_DAY, { date: '2027-03-02', minutes: 30 }], 80).aiScore).toBe(92);
  });

  it('has a comment that names up to three heard terms', () => {
    expect(assessRetelling(90, ['石猴', '东海', '龙王', '金箍棒']).comment).toContain('“石猴”“东海”“龙王”！');
  });
});

it('rejects evidence of another task type', () => {
  expect(() => assessTask(BOOK_TASK, CLEAN_READING)).toThrow('does not match task.type');
});

describe('computeCorrectedReading', () => {
  const report = {
    text: TEXT,
    errors: assessReading({ wrongIndexes: [17] }).errors,
    evidence: CLEAN_READING,
  };

  it('gives back the points of a false error', () => {
    expect(
      computeCorrectedReading({ ...report, corrections: [{ index: 17, verdict: 'correct' }] })?.score,
    ).toBe(100);
  });

  it('takes off an error that the model missed', () => {
    expect(
      computeCorrectedReading({ ...report, corrections: [{ index: 0, verdict: 'missing' }] })?.subScores,
    ).toEqual({ accuracy: 90, fluency: 100, completeness: 95 });
  });

  it('returns null for work that no model scored', () => {
    expect(computeCorrectedReading({ ...report, corrections: [], evidence: null })).toBeNull();
  });
});
