import { act, renderHook } from '@testing-library/react-native';

import { AppError } from '../domain/errors';
import { listenToQuery } from '../firebase/listeners';
import { queries } from '../firebase/queries';
import { getLiveData } from '../services/live';
import { stopAllListeners } from '../services/liveStores';
import { usePagedQueries } from './usePagedQueries';

jest.mock('../firebase/firestore', () => ({ restartFirestoreConnection: jest.fn() }));
jest.mock('../firebase/listeners', () => ({ listenToQuery: jest.fn() }));
jest.mock('../services/mirror', () => ({}));

const PAGE_SIZE = 2;

/** Answers every later query from a collection that holds `documents`, or fails it with an error. */
function setServerResponse(documents: string[] | AppError): void {
  listenToQuery.mockImplementation((spec, observer) => {
    if (documents instanceof AppError) observer.onError(documents);
    else observer.onData(documents.slice(0, spec.latest.limit));
    return () => {};
  });
}

function renderPages(documents: string[], classIds = ['class']) {
  setServerResponse(documents);
  const buildSpecs = (limit: number) => classIds.map((classId) => queries.familyEndedTasks(classId, limit));
  return renderHook(() => usePagedQueries(buildSpecs, PAGE_SIZE)).result;
}

function renderFailedSecondPage() {
  const result = renderPages(['a', 'b', 'c']);
  setServerResponse(new AppError('unreachable'));
  act(result.current.loadMore);
  return result;
}

beforeEach(() => {
  jest.useFakeTimers();
  stopAllListeners();
});

it.each([
  [['a', 'b'], false],
  [['a', 'b', 'c'], true],
])('with documents %j and a page of 2, hasMore is %s', (documents, expectedHasMore) => {
  expect(renderPages(documents).current.hasMore).toBe(expectedHasMore);
});

it('returns one page of each query', () => {
  const result = renderPages(['a', 'b', 'c'], ['first-class', 'second-class']);
  expect(getLiveData(result.current.live)).toEqual(['a', 'b', 'a', 'b']);
});

it('adds a page on loadMore', () => {
  const result = renderPages(['a', 'b', 'c', 'd', 'e']);
  act(result.current.loadMore);
  expect(getLiveData(result.current.live)).toEqual(['a', 'b', 'c', 'd']);
});

it('reports a failed page beside the loaded ones', () => {
  expect(renderFailedSecondPage().current).toMatchObject({
    live: { data: ['a', 'b'] },
    loadMoreError: { code: 'unreachable' },
  });
});

it('retries a failed page on loadMore', () => {
  const result = renderFailedSecondPage();
  setServerResponse(['a', 'b', 'c']);
  act(result.current.loadMore);
  expect(getLiveData(result.current.live)).toEqual(['a', 'b', 'c']);
});
