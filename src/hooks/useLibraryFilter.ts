import { useDeferredValue, useMemo, useState } from 'react';

import type { LibraryFilter } from '../domain/library/searchLibrary';
import { getLiveData } from '../services/live';
import { useTeacherProfile } from './useTeacherProfile';

export interface LibraryFilterState {
  /** The text of the search field. `filter.query` may lag behind it during a slow render. */
  query: string;
  filter: LibraryFilter;
  setQuery: (query: string) => void;
  setGrade: (grade: number | null) => void;
}

/** Until the teacher picks a grade, browsing shows her own grade and a search covers all grades. */
export function useLibraryFilter(): LibraryFilterState {
  const preferredGrade = getLiveData(useTeacherProfile())?.gradeTaught ?? null;
  const [query, setQuery] = useState('');
  const [pickedGrade, setGrade] = useState<number | null>();
  const deferredQuery = useDeferredValue(query).trim();
  const defaultGrade = deferredQuery === '' ? preferredGrade : null;
  const grade = pickedGrade === undefined ? defaultGrade : pickedGrade;
  const filter = useMemo(
    () => ({ query: deferredQuery, grade, preferredGrade }),
    [deferredQuery, grade, preferredGrade],
  );
  return { query, filter, setQuery, setGrade };
}
