import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Player } from '../../device/player';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Notice } from '../ui/Notice';
import { PlayerControls } from './PlayerControls';
import { useStoredPlayer } from './useStoredPlayer';

interface StoredRecordingProps {
  mediaKey: string | null;
  durationMs?: number;
  /** Arranges `controls` among content that follows `player`. By default only the controls are shown. */
  children?: (player: Player, controls: ReactNode) => ReactNode;
}

/** Plays a submitted recording. */
export function StoredRecording(props: StoredRecordingProps) {
  // A failed native player does not recover. Remounting creates a new one.
  const [reloadCount, setReloadCount] = useState(0);
  return <RecordingSession key={reloadCount} {...props} onReload={() => setReloadCount(reloadCount + 1)} />;
}

function RecordingSession({
  mediaKey,
  durationMs,
  children,
  onReload,
}: StoredRecordingProps & { onReload: () => void }) {
  const { t } = useTranslation();
  const { url, player } = useStoredPlayer(mediaKey, durationMs);

  function renderControls() {
    if (url.status !== 'failed') return <PlayerControls player={player} showRate onRetry={onReload} />;
    if (url.error.code !== 'offline') return <ErrorNotice error={url.error} onRetry={url.retry} />;
    return <Notice tone="neutral" icon="wifi-off" message={t('common.player.offline')} />;
  }

  return children ? children(player, renderControls()) : renderControls();
}
