import { renderHook } from '@testing-library/react-native';

import { ASSIGNMENT } from '../../test/app/queueSteps';
import { NOW } from '../../test/builders';
import { AppError } from '../domain/errors';
import type { Live } from '../services/live';
import { useAssignmentWork } from './useAssignmentWork';
import { useLiveQuery } from './useLive';

jest.mock('../services/queue/sync', () => ({}));
jest.mock('./useLive', () => ({ useLiveQuery: jest.fn() }));
jest.mock('./useLocalWork', () => ({ useLocalRecords: () => [] }));
jest.mock('./useStore', () => ({ useStore: () => ({ sendingId: null, receipts: [] }) }));

function getServerStatus(submissions: Live<never[]>) {
  jest.mocked(useLiveQuery).mockReturnValue(submissions);
  return renderHook(() => useAssignmentWork(ASSIGNMENT, NOW)).result.current.serverStatus;
}

it('reports todo when the server holds no submission', () => {
  expect(getServerStatus({ status: 'ready', data: [] })).toEqual({ kind: 'todo' });
});

it('reports no status when the submissions failed to load', () => {
  expect(getServerStatus({ status: 'failed', error: new AppError('offline'), retry: jest.fn() })).toBeNull();
});
