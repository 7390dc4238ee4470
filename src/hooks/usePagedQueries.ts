import { useMemo, useState } from 'react';

import type { ClientCollections } from '../domain/entities';
import type { AppError } from '../domain/errors';
import type { CollectionName, QuerySpec } from '../firebase/queries';
import { getLiveData, mapLive, type Live } from '../services/live';
import { useLiveQueryResults } from './useLive';

export interface PagedQueries<T> {
  live: Live<T[]>;
  hasMore: boolean;
  isLoadingMore: boolean;
  /** Set when the page that `loadMore` requested has failed. Calling `loadMore` again retries it. */
  loadMoreError?: AppError;
  loadMore: () => void;
}

/**
 * Runs `buildSpecs(limit)` with a limit that `loadMore` raises by `pageSize`. The loaded pages stay visible
 * until the longer result arrives. The limit resets when the queries change.
 */
export function usePagedQueries<Name extends CollectionName>(
  buildSpecs: (limit: number) => QuerySpec<Name>[] | null,
  pageSize: number,
): PagedQueries<ClientCollections[Name]> {
  const queryKey = JSON.stringify(buildSpecs(pageSize));
  const [paging, setPaging] = useState({ queryKey, limit: pageSize });
  const requestedLimit = paging.queryKey === queryKey ? paging.limit : pageSize;
  const previousLimit = Math.max(pageSize, requestedLimit - pageSize);

  // Each query reads one extra document, which is not shown, to determine `hasMore`.
  const requested = useLiveQueryResults(buildSpecs(requestedLimit + 1));
  const shownLimit = 'data' in requested ? requestedLimit : previousLimit;
  const shown = useLiveQueryResults(buildSpecs(shownLimit + 1));
  const live = useMemo(
    () => mapLive(shown, (results) => results.flatMap((documents) => documents.slice(0, shownLimit))),
    [shown, shownLimit],
  );
  const nextPage = shownLimit < requestedLimit ? requested : undefined;
  const nextPageFailure = nextPage?.status === 'failed' ? nextPage : undefined;

  return {
    live,
    hasMore: getLiveData(shown)?.some((documents) => documents.length > shownLimit) ?? false,
    isLoadingMore: nextPage?.status === 'loading',
    loadMoreError: nextPageFailure?.error,
    loadMore: nextPageFailure?.retry ?? (() => setPaging({ queryKey, limit: shownLimit + pageSize })),
  };
}
