import {
  buildFlower,
  buildProgress,
  buildReadingLog,
  buildReadingReport,
  buildReminder,
  buildReport,
  buildSubmission,
  buildSummary,
} from '../../../test/builders';
import type { Reminder } from '../entities';
import type { WorkRecords } from './taskSummary';
import { buildActivityFeed, buildTimeline } from './timeline';

function listEvents(records: Partial<WorkRecords>, reminders: Reminder[] = []) {
  return buildSummary(['a'], records).roster.flatMap((work) => buildTimeline(work, reminders));
}

describe('buildTimeline', () => {
  it('lists every kind of event, oldest first', () => {
    const events = listEvents(
      {
        progress: [buildProgress('a', { openedAt: 2, takeCount: 3, lastTakeAt: 4 })],
        readingLogs: [buildReadingLog('a', [{ date: '2027-03-10', minutes: 20, loggedAt: 3 }])],
        reports: [buildReport('a', { submittedAt: 5, teacherScore: 85, reviewedAt: 7 })],
        flowers: [buildFlower('a', { createdAt: 6 })],
      },
      [buildReminder(['a'], 1)],
    );
    expect(events.map((event) => event.kind)).toEqual([
      'reminded',
      'opened',
      'logged',
      'practised',
      'submitted',
      'flower',
      'reviewed',
    ]);
  });

  it('leaves out a reminder sent to other students', () => {
    expect(listEvents({}, [buildReminder(['b'])])).toEqual([]);
  });

  it('says what an attempt fixed, still misses and newly misses', () => {
    const reports = [
      buildReadingReport('a', { wrongIndexes: [0, 9] }),
      buildReadingReport('a', { wrongIndexes: [9], missingIndexes: [19] }, { attempt: 2 }),
    ];
    expect(listEvents({ reports })).toMatchObject([
      { changes: { fixed: [], stillMissed: [], newlyMissed: ['床', '霜'] } },
      { changes: { fixed: ['床'], stillMissed: ['霜'], newlyMissed: ['乡'] } },
    ]);
  });

  it('compares across an attempt that could not be scored', () => {
    const events = listEvents({
      reports: [buildReadingReport('a', { wrongIndexes: [0] }), buildReadingReport('a', {}, { attempt: 3 })],
      submissions: [buildSubmission('a', { attempt: 2, state: 'failed' })],
    });
    expect(events.slice(1)).toMatchObject([{ changes: null }, { changes: { fixed: ['床'] } }]);
  });
});

describe('buildActivityFeed', () => {
  it('merges the events of all students, newest first', () => {
    const { roster } = buildSummary(['a', 'b'], {
      progress: [buildProgress('a', { openedAt: 1 }), buildProgress('b', { openedAt: 2 })],
      submissions: [buildSubmission('a', { submittedAt: 3 })],
    });
    expect(buildActivityFeed(roster, []).map(({ student, event }) => [student?.id, event.kind])).toEqual([
      ['a', 'submitted'],
      ['b', 'opened'],
      ['a', 'opened'],
    ]);
  });

  it('lists a reminder once for all its recipients', () => {
    const feed = buildActivityFeed(buildSummary(['a', 'b']).roster, [buildReminder(['a', 'b'])]);
    expect(feed).toMatchObject([{ student: null, event: { kind: 'reminded', recipientCount: 2 } }]);
  });
});
