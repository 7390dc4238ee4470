import {
  buildProgress,
  buildReadingLog,
  buildReport,
  buildSubmission,
  buildSummary,
  NOW,
} from '../../../test/builders';
import { ACTIVITY_TIMEOUT_MS, getBoardState, type BoardState } from './board';
import type { WorkRecords } from './taskSummary';

const CASES: [description: string, expected: BoardState, records: Partial<WorkRecords>][] = [
  ['no document', 'notOpened', {}],
  ['only a reminder', 'notOpened', { progress: [buildProgress('a', { remindedAt: NOW })] }],
  ['an opening time', 'opened', { progress: [buildProgress('a', { openedAt: NOW })] }],
  ['a daily log', 'opened', { readingLogs: [buildReadingLog('a', [{ date: '2027-03-10', minutes: 20 }])] }],
  [
    'a recent practice heartbeat',
    'practising',
    { progress: [buildProgress('a', { activity: 'practising', activityAt: NOW - ACTIVITY_TIMEOUT_MS + 1 })] },
  ],
  [
    'an expired practice heartbeat',
    'opened',
    { progress: [buildProgress('a', { activity: 'practising', activityAt: NOW - ACTIVITY_TIMEOUT_MS })] },
  ],
  ['an upload', 'uploading', { progress: [buildProgress('a', { activity: 'uploading', activityAt: NOW })] }],
  ['a new submission', 'scoring', { submissions: [buildSubmission('a')] }],
  [
    'a failure with a retry remaining',
    'scoring',
    { submissions: [buildSubmission('a', { state: 'failed' })] },
  ],
  [
    'a final failure',
    'needsTeacher',
    { submissions: [buildSubmission('a', { state: 'failed', needsTeacher: true })] },
  ],
  ['a report', 'scored', { reports: [buildReport('a')] }],
  [
    'a report and a newer attempt',
    'scoring',
    { reports: [buildReport('a')], submissions: [buildSubmission('a', { attempt: 2 })] },
  ],
];

test.each(CASES)('a student with %s is %s', (_description, expected, records) => {
  expect(buildSummary(['a'], records).roster.map((work) => getBoardState(work, NOW))).toEqual([expected]);
});
