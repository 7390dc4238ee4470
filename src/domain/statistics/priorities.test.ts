import { buildReadingReport, buildReport, buildSubmission, buildSummary, NOW } from '../../../test/builders';
import type { HandwritingEvidence, Report } from '../entities';
import { listPriorities } from './priorities';
import type { WorkRecords } from './taskSummary';

const listIndexes = (start: number, count: number) => Array.from({ length: count }, (_, i) => start + i);

function listReasons(records: Partial<WorkRecords>, baseline?: number) {
  const baselines = new Map(baseline === undefined ? [] : [['a', baseline]]);
  return listPriorities(buildSummary(['a'], records).submitted, baselines).flatMap(({ reasons }) => reasons);
}

function buildPageReport(evidence: Partial<HandwritingEvidence>): Report {
  return buildReport('a', {
    type: 'handwriting',
    text: '春夏',
    evidence: { type: 'handwriting', photos: [], matches: [], looksPrinted: false, ...evidence },
  });
}

function buildRetellingReport(relevance: number): Report {
  return buildReport('a', {
    type: 'book_reading',
    aiScore: 40,
    evidence: { type: 'book_reading', durationMs: 60_000, relevance, heardTerms: [] },
  });
}

describe('listPriorities', () => {
  it('leaves out a reading with a few errors', () => {
    expect(listReasons({ reports: [buildReadingReport('a', { wrongIndexes: [1, 2, 3] })] })).toEqual([]);
  });

  it('lists work that could not be scored', () => {
    const submissions = [buildSubmission('a', { state: 'failed', needsTeacher: true })];
    expect(listReasons({ submissions })).toEqual([{ kind: 'unscored' }]);
  });

  it('leaves out a failure that will be retried', () => {
    expect(listReasons({ submissions: [buildSubmission('a', { state: 'failed' })] })).toEqual([]);
  });

  it('lists a reading that stopped halfway', () => {
    const reports = [buildReadingReport('a', { missingIndexes: listIndexes(10, 10) })];
    expect(listReasons({ reports })).toEqual([{ kind: 'stoppedHalfway', readCount: 10, characterCount: 20 }]);
  });

  it('treats a line skipped in the middle as low accuracy, not as stopping', () => {
    const reports = [buildReadingReport('a', { missingIndexes: listIndexes(5, 5) })];
    expect(listReasons({ reports })).toEqual([{ kind: 'lowAccuracy', accuracy: 75 }]);
  });

  it('lists low accuracy even when the total is excellent', () => {
    const report = buildReadingReport('a', { wrongIndexes: [0, 4, 8, 12] });
    expect(report.finalScore).toBe(90);
    expect(listReasons({ reports: [report] })).toEqual([{ kind: 'lowAccuracy', accuracy: 80 }]);
  });

  it("lists a score 15 points below the student's own average", () => {
    expect(listReasons({ reports: [buildReport('a', { aiScore: 82 })] }, 97)).toEqual([
      { kind: 'belowOwnAverage', drop: 15, average: 97 },
    ]);
  });

  it("leaves out a score 14 points below the student's own average", () => {
    expect(listReasons({ reports: [buildReport('a', { aiScore: 83 })] }, 97)).toEqual([]);
  });

  it('lists a failing score that has no more specific reason', () => {
    expect(listReasons({ reports: [buildReport('a', { aiScore: 59 })] })).toEqual([{ kind: 'needsHelp' }]);
  });

  it("lists an attempt made after the teacher's mark", () => {
    const reports = [buildReport('a', { teacherScore: 70 }), buildReport('a', { attempt: 2 })];
    expect(listReasons({ reports })).toEqual([{ kind: 'resubmitted' }]);
  });

  it('drops work once the teacher has reviewed its latest attempt', () => {
    const reports = [buildReadingReport('a', { missingIndexes: listIndexes(5, 15) }, { reviewedAt: NOW })];
    expect(listReasons({ reports })).toEqual([]);
  });

  it('lists a page with many illegible targets', () => {
    expect(listReasons({ reports: [buildPageReport({})] })).toEqual([
      { kind: 'illegible', illegibleCount: 2, characterCount: 2 },
    ]);
  });

  it('lists a page that looks printed', () => {
    const reports = [buildPageReport({ looksPrinted: true })];
    expect(listReasons({ reports })).toEqual([{ kind: 'looksPrinted' }]);
  });

  it('lists an off-topic retelling', () => {
    expect(listReasons({ reports: [buildRetellingReport(20)] })).toEqual([{ kind: 'offTopic' }]);
  });

  it('leaves out a relevant retelling whose total is low because of the log', () => {
    expect(listReasons({ reports: [buildRetellingReport(85)] }, 95)).toEqual([]);
  });

  it('orders by the most urgent reason, then by the lowest score', () => {
    const summary = buildSummary(['a', 'b', 'c'], {
      reports: [
        buildReadingReport('a', { wrongIndexes: listIndexes(0, 5) }),
        buildReadingReport('b', { wrongIndexes: listIndexes(0, 9) }),
      ],
      submissions: [buildSubmission('c', { state: 'failed', needsTeacher: true })],
    });
    const priorities = listPriorities(summary.submitted, new Map());
    expect(priorities.map(({ work }) => work.student.id)).toEqual(['c', 'b', 'a']);
  });
});
