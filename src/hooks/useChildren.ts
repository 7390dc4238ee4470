import { useMemo } from 'react';

import type { Student } from '../domain/entities';
import { queries } from '../firebase/queries';
import { getLiveData, mapLive, type Live } from '../services/live';
import { selectedChildStore } from '../services/selectedChild';
import { useAccount } from './useAccount';
import { useLiveQuery } from './useLive';
import { useStore } from './useStore';

function compareChildren(a: Student, b: Student): number {
  return Number(a.removed) - Number(b.removed) || a.joinedAt - b.joinedAt;
}

/** Returns the signed-in parent's children in join order, with removed ones last. */
export function useChildren(): Live<Student[]> {
  const live = useLiveQuery(queries.viewerStudents({ parentUserId: useAccount().id }));
  return useMemo(() => mapLive(live, (students) => [...students].sort(compareChildren)), [live]);
}

/** Returns the child that the parent picked, or null for all children. */
export function useChildFilter(): Student | null {
  const selectedId = useStore(selectedChildStore);
  return getLiveData(useChildren())?.find((student) => student.id === selectedId) ?? null;
}

/** Returns the child that the parent picked, or else the first. Null while loading or with no child. */
export function useSelectedChild(): Student | null {
  const firstChild = getLiveData(useChildren())?.[0];
  return useChildFilter() ?? firstChild ?? null;
}

export function useHasSeveralChildren(): boolean {
  return (getLiveData(useChildren())?.length ?? 0) > 1;
}
