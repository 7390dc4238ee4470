import { act, renderHook } from '@testing-library/react-native';

import { buildReport, buildSubmission, buildWorkRecords, NOW } from '../../test/builders';
import type { WorkRecords } from '../domain/statistics/taskSummary';
import type { QuerySpec } from '../firebase/queries';
import { getLiveData } from '../services/live';
import { stopAllListeners } from '../services/liveStores';
import { readMirror } from '../services/mirror';
import { useFamilyResult } from './useFamilyResults';

jest.mock('../firebase/listeners', () => ({ listenToQuery: () => () => {} }));
jest.mock('../firebase/firestore', () => ({}));
jest.mock('../services/mirror', () => ({ readMirror: jest.fn() }));
jest.mock('../device/network', () => ({ isOnline: () => false, subscribeToNetwork: () => () => {} }));
jest.mock('./useAccount', () => ({ useAccount: () => ({ id: 'parent' }) }));

const SCORING = buildWorkRecords({ submissions: [buildSubmission('a', { submittedAt: NOW })] });
const SCORED = buildWorkRecords({ reports: [buildReport('a', { aiScore: 72, scoredAt: NOW + 1 })] });
const REVIEWED = buildWorkRecords({ reports: [buildReport('a', { teacherScore: 85, reviewedAt: NOW + 2 })] });

/** `opened` is the mirrored copy of the Report screen's queries, and `listed` that of the Results list. */
async function loadOfflineScore(mirror: { opened?: WorkRecords; listed?: WorkRecords }) {
  jest.mocked(readMirror).mockImplementation(async (key) => {
    const { collection, latest }: QuerySpec<'submissions' | 'reports' | 'flowers'> = JSON.parse(key);
    const records = latest ? mirror.listed : mirror.opened;
    return records ? { data: records[collection], savedAt: NOW } : null;
  });
  const { result } = renderHook(() => useFamilyResult('task', 'a'));
  await act(() => jest.advanceTimersByTimeAsync(0));
  return getLiveData(result.current)?.countedReport?.finalScore;
}

beforeEach(() => {
  jest.useFakeTimers();
  stopAllListeners();
});

describe('useFamilyResult, offline,', () => {
  it('finds a report that was never opened in the list', async () => {
    expect(await loadOfflineScore({ listed: SCORED })).toBe(72);
  });

  it('uses the list when the report was last opened before it was scored', async () => {
    expect(await loadOfflineScore({ opened: SCORING, listed: SCORED })).toBe(72);
  });

  it('uses the opened report when the list lacks its review', async () => {
    expect(await loadOfflineScore({ opened: REVIEWED, listed: SCORED })).toBe(85);
  });
});
