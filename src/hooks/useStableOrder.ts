import { useState } from 'react';

export interface StableOrder {
  /** The ids in display order. It keeps ids that are no longer in `sortedIds`. */
  ids: readonly string[];
  /** The ids appended since the last reset. */
  addedIds: readonly string[];
  /** `addedIds`, and the added ids that the last call of `reset` moved to their sorted index. */
  recentIds: readonly string[];
  /** True when `reset` would change `ids`. */
  isOutdated: boolean;
  reset: () => void;
}

interface OrderState {
  resetKey: string;
  ids: readonly string[];
  /** The length of `ids` at the last reset. */
  initialCount: number;
  movedIds: readonly string[];
}

/**
 * Keeps every row of a live list at its index: a new id is appended, and no id moves or leaves. The order
 * becomes that of `sortedIds` again when `resetKey` changes or `reset` is called.
 */
export function useStableOrder(sortedIds: readonly string[], resetKey: string): StableOrder {
  const sortedState: OrderState = { resetKey, ids: sortedIds, initialCount: sortedIds.length, movedIds: [] };
  const [storedState, setStoredState] = useState(sortedState);

  const baseState = storedState.resetKey === resetKey ? storedState : sortedState;
  const knownIds = new Set(baseState.ids);
  const newIds = sortedIds.filter((id) => !knownIds.has(id));
  const state = newIds.length > 0 ? { ...baseState, ids: [...baseState.ids, ...newIds] } : baseState;
  if (state !== storedState) setStoredState(state);

  const addedIds = state.ids.slice(state.initialCount);
  return {
    ids: state.ids,
    addedIds,
    recentIds: [...state.movedIds, ...addedIds],
    isOutdated: state.ids.some((id, index) => id !== sortedIds[index]),
    reset: () => setStoredState({ ...sortedState, movedIds: addedIds }),
  };
}
