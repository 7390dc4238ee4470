import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlayer } from '../../device/player';
import type { AudioSpan } from '../../domain/audioSpans';
import type { ActionResult } from '../../hooks/useAction';
import { useSnackbarAction } from '../../hooks/useSnackbarAction';
import { getMediaStore } from '../../services/mediaService';
import { IconButton } from '../ui/IconButton';
import { useSnackbar } from '../ui/SnackbarProvider';
import { usePauseOnBlur } from './usePauseOnBlur';

interface SpanPlayButtonProps {
  mediaKey: string;
  span: AudioSpan;
  label: string;
}

/** Plays one span of a stored recording. No URL or native player is requested before the first press. */
export function SpanPlayButton({ mediaKey, span, label }: SpanPlayButtonProps) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [source, setSource] = useState<{ mediaKey: string; url: string } | null>(null);

  const loadSource = useSnackbarAction(async () => {
    const url = await getMediaStore().getUrl(mediaKey);
    setSource({ mediaKey, url });
    return url;
  });

  function handleFailure() {
    setSource(null);
    showSnackbar(t('common.player.failed'));
  }

  if (source?.mediaKey !== mediaKey)
    return (
      <IconButton
        icon="volume-2"
        variant="tinted"
        label={label}
        loading={loadSource.isPending}
        onPress={loadSource.run}
      />
    );
  return (
    <LoadedSpanButton
      key={source.url}
      url={source.url}
      span={span}
      label={label}
      renewUrl={loadSource.run}
      onFailure={handleFailure}
    />
  );
}

interface LoadedSpanButtonProps extends Omit<SpanPlayButtonProps, 'mediaKey'> {
  url: string;
  renewUrl: () => Promise<ActionResult<string>>;
  onFailure: () => void;
}

function LoadedSpanButton({ url, span, label, renewUrl, onFailure }: LoadedSpanButtonProps) {
  const { t } = useTranslation();
  const player = usePlayer(url);
  usePauseOnBlur(player);

  const playOnLoad = useEffectEvent(() => player.playSpan(span));
  useEffect(() => {
    if (player.isLoaded) void playOnLoad();
  }, [player.isLoaded]);

  useEffect(() => {
    if (player.hasFailed) onFailure();
  }, [player.hasFailed, onFailure]);

  /** `url` may have expired since the first press. A new URL remounts this component, which plays on load. */
  async function replaySpan() {
    const result = await renewUrl();
    if (result.ok && result.value === url) await player.playSpan(span);
  }

  if (player.isPlaying)
    return (
      <IconButton icon="pause" variant="filled" label={t('common.player.pause')} onPress={player.pause} />
    );
  return <IconButton icon="volume-2" variant="tinted" label={label} onPress={replaySpan} />;
}
