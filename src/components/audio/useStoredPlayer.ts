import { useState } from 'react';

import { usePlayer, type Player } from '../../device/player';
import { useRenewedMediaUrl } from '../../hooks/useMediaUrl';
import { getLiveData, type Live } from '../../services/live';

interface PlayerSource {
  uri: string | null;
  startMs: number;
}

/** Plays the recording at `mediaKey`. A renewed URL is applied only while paused, and keeps the position. */
export function useStoredPlayer(
  mediaKey: string | null,
  durationMs?: number,
): { url: Live<string>; player: Player } {
  const url = useRenewedMediaUrl(mediaKey);
  const [source, setSource] = useState<PlayerSource>({ uri: null, startMs: 0 });
  const player = usePlayer(source.uri, { durationMs, startMs: source.startMs });

  // Null while the URL of a new `mediaKey` is loading.
  const uri = getLiveData(url) ?? null;
  if (uri !== source.uri) {
    if (uri === null) setSource({ uri, startMs: 0 });
    else if (!player.isPlaying) setSource({ uri, startMs: player.positionMs });
  }
  return { url, player };
}
