import { useEffect } from 'react';

import {
  prefetchStrokeOutlines,
  strokeOutlineStore,
  type StrokeOutlines,
} from '../services/strokeOutlineService';
import { useIsOnline } from './useIsOnline';
import { useStore } from './useStore';

/** Returns the outlines loaded so far, and loads those of `characters`, again after a reconnection. */
export function useStrokeOutlines(characters: string): StrokeOutlines {
  const isOnline = useIsOnline();
  useEffect(() => {
    void prefetchStrokeOutlines(characters);
  }, [characters, isOnline]);
  return useStore(strokeOutlineStore);
}
