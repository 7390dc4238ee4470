import { useMemo, useState } from 'react';

import type { LibraryItem } from '../domain/entities';
import { parseLibraryItem, parseLibraryItems } from '../domain/library/parseLibraryItem';
import { buildSearchIndex, searchLibrary, type LibraryFilter } from '../domain/library/searchLibrary';
import { queries } from '../firebase/queries';
import { getLiveData, mapLive, type Live } from '../services/live';
import { useIsOnline } from './useIsOnline';
import { useLiveDocument, useLiveQueries, useLiveQuery } from './useLive';

export function useLibrarySearch(kind: LibraryItem['kind'], filter: LibraryFilter): Live<LibraryItem[]> {
  const documents = useLiveQuery(queries.libraryItems(kind));
  const index = useMemo(
    () => mapLive(documents, (data) => buildSearchIndex(parseLibraryItems(data))),
    [documents],
  );
  return useMemo(() => mapLive(index, (data) => searchLibrary(data, filter)), [index, filter]);
}

/** The data is null for a missing, hidden or malformed item. Offline, it comes from the mirrored lists. */
export function useLibraryItem(itemId: string | null): Live<LibraryItem | null> {
  const isOnline = useIsOnline();
  // The lists stay subscribed after reconnecting, so the item never returns to `loading`.
  const [usesLists, setUsesLists] = useState(false);
  if (!isOnline && itemId !== null && !usesLists) setUsesLists(true);
  const document = useLiveDocument('libraryItems', itemId);
  const lists = useLiveQueries(
    usesLists ? [queries.libraryItems('classic'), queries.libraryItems('book')] : null,
  );
  return useMemo(() => {
    const listedDocument = getLiveData(lists)?.find(({ id }) => id === itemId);
    const live = listedDocument ? mapLive(lists, () => listedDocument) : document;
    return mapLive(live, (data) => data && parseLibraryItem(data));
  }, [document, lists, itemId]);
}
