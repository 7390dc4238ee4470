import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Player } from '../../device/player';

/** A screen stays mounted under the next one, so its audio would otherwise keep playing. */
export function usePauseOnBlur({ isPlaying, pause }: Player): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isPlaying && !isFocused) pause();
  }, [isPlaying, isFocused, pause]);
}
