import { useMemo } from 'react';

import type { ClientCollections } from '../domain/entities';
import type { CollectionName, QuerySpec } from '../firebase/queries';
import { LOADING, mapLive, type Live } from '../services/live';
import { getDocumentStore, getQueriesStore, getQueryStore, type LiveStore } from '../services/liveStores';
import { createStore } from '../services/store';
import { useStore } from './useStore';

const LOADING_STORE: LiveStore<never> = createStore(LOADING);

/** Stays `loading` while `spec` is null. `spec` need not be memoized. */
export function useLiveQuery<Name extends CollectionName>(
  spec: QuerySpec<Name> | null,
): Live<ClientCollections[Name][]> {
  return useStore(spec ? getQueryStore(spec) : LOADING_STORE);
}

/** Returns the result of each of `specs`, in order. Stays `loading` while `specs` is null. */
export function useLiveQueryResults<Name extends CollectionName>(
  specs: readonly QuerySpec<Name>[] | null,
): Live<ClientCollections[Name][][]> {
  return useStore(specs ? getQueriesStore(specs) : LOADING_STORE);
}

/** Returns the concatenated results of `specs`. Stays `loading` while `specs` is null. */
export function useLiveQueries<Name extends CollectionName>(
  specs: readonly QuerySpec<Name>[] | null,
): Live<ClientCollections[Name][]> {
  const results = useLiveQueryResults(specs);
  return useMemo(() => mapLive(results, (lists) => lists.flat()), [results]);
}

/**
 * Stays `loading` while `id` is null. The data is null for a missing document, unless the collection's rule
 * reads an owner field: such a rule denies a missing document, which fails with `forbidden`.
 */
export function useLiveDocument<Name extends CollectionName>(
  collection: Name,
  id: string | null,
): Live<ClientCollections[Name] | null> {
  return useStore(id ? getDocumentStore({ collection, id }) : LOADING_STORE);
}
