import { useEventListener } from 'expo';
import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus, type AudioPlayer } from 'expo-audio';
import { useCallback, useEffect, useState } from 'react';

import type { AudioSpan } from '../domain/audioSpans';
import { SECOND_MS } from '../domain/durations';

const STATUS_INTERVAL_MS = 100;
/** Playing from this close to the end restarts the recording. */
const END_TOLERANCE_MS = 150;

export interface Player {
  isPlaying: boolean;
  isPlayingSpan: boolean;
  isLoaded: boolean;
  hasFailed: boolean;
  positionMs: number;
  durationMs: number;
  rate: number;
  play: () => Promise<void>;
  /** Plays from `span.startMs` and pauses at `span.endMs`. */
  playSpan: (span: AudioSpan) => Promise<void>;
  pause: () => void;
  seekTo: (positionMs: number) => Promise<void>;
  setRate: (rate: number) => void;
}

interface PlayerOptions {
  /** Used until the file reports its duration. A browser's WebM recording does not declare one. */
  durationMs?: number;
  /** The position to seek to once `uri` has loaded. */
  startMs?: number;
}

const mountedPlayers = new Set<AudioPlayer>();

async function playExclusively(player: AudioPlayer): Promise<void> {
  // After a recording, iOS routes sound to the earpiece until `allowsRecording` is cleared.
  await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
  // A player that unmounted during the await has been released and is no longer in the set.
  for (const mountedPlayer of mountedPlayers) {
    if (mountedPlayer === player) mountedPlayer.play();
    else if (mountedPlayer.playing) mountedPlayer.pause();
  }
}

/** Plays the audio at `uri`. The calling component re-renders as the position advances. */
export function usePlayer(uri: string | null, options: PlayerOptions = {}): Player {
  const player = useAudioPlayer(uri, { updateInterval: STATUS_INTERVAL_MS });
  const latestStatus = useAudioPlayerStatus(player);
  // After `uri` changes, the hook keeps the previous player's status until the new one emits an event.
  const status = latestStatus.id === player.id ? latestStatus : player.currentStatus;
  const [rate, setRate] = useState(1);
  const [spanEndMs, setSpanEndMs] = useState<number | null>(null);
  const [failedPlayerId, setFailedPlayerId] = useState<string | null>(null);
  const durationMs = status.duration > 0 ? status.duration * SECOND_MS : (options.durationMs ?? 0);
  // Android clears `isLoaded` while it buffers after a seek, but keeps the duration.
  const isLoaded = uri !== null && (status.isLoaded || status.duration > 0);

  // Only one status event carries an error; the next one resets it to null.
  useEventListener(player, 'playbackStatusUpdate', ({ error }) => {
    if (error) setFailedPlayerId(player.id);
  });

  useEffect(() => {
    mountedPlayers.add(player);
    return () => {
      mountedPlayers.delete(player);
    };
  }, [player]);

  useEffect(() => {
    player.setPlaybackRate(rate, 'high');
  }, [player, rate]);

  useEffect(() => {
    if (isLoaded && options.startMs) void player.seekTo(options.startMs / SECOND_MS, 0, 0);
  }, [player, isLoaded, options.startMs]);

  // Status events are too sparse to end a span on time, so each one reschedules a timer.
  useEffect(() => {
    if (spanEndMs === null || !status.playing) return;
    const timer = setTimeout(() => player.pause(), (spanEndMs - player.currentTime * SECOND_MS) / rate);
    return () => clearTimeout(timer);
  }, [player, status, spanEndMs, rate]);

  const pause = useCallback(() => player.pause(), [player]);

  const seekTo = useCallback(
    (positionMs: number) => {
      setSpanEndMs(null);
      return player.seekTo(positionMs / SECOND_MS, 0, 0);
    },
    [player],
  );

  const playSpan = useCallback(
    async (span: AudioSpan) => {
      await seekTo(span.startMs);
      setSpanEndMs(span.endMs);
      await playExclusively(player);
    },
    [player, seekTo],
  );

  async function play() {
    setSpanEndMs(null);
    if (durationMs > 0 && player.currentTime * SECOND_MS >= durationMs - END_TOLERANCE_MS) await seekTo(0);
    await playExclusively(player);
  }

  return {
    isPlaying: status.playing,
    isPlayingSpan: status.playing && spanEndMs !== null,
    isLoaded,
    hasFailed: uri !== null && failedPlayerId === player.id,
    positionMs: status.currentTime * SECOND_MS,
    durationMs,
    rate,
    play,
    playSpan,
    pause,
    seekTo,
    setRate,
  };
}
