import { useState } from 'react';

import type { ClientCollections } from '../domain/entities';
import type { CollectionName, QuerySpec } from '../firebase/queries';
import { getLiveData, type Live } from '../services/live';
import { getQueryStore } from '../services/liveStores';
import { useLiveQueries } from './useLive';

export interface PagedQueries<T> {
  live: Live<T[]>;
  hasMore: boolean;
  isLoadingMore: boolean;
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

  const requested = useLiveQueries(buildSpecs(requestedLimit));
  const shownLimit = 'data' in requested ? requestedLimit : previousLimit;
  const shownSpecs = buildSpecs(shownLimit);
  const live = useLiveQueries(shownSpecs);

  return {
    live,
    hasMore: (shownSpecs ?? []).some((spec) => getLiveData(getQueryStore(spec).get())?.length === shownLimit),
    isLoadingMore: shownLimit < requestedLimit && requested.status === 'loading',
    loadMore: () => setPaging({ queryKey, limit: shownLimit + pageSize }),
  };
}
