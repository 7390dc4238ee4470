import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlayer } from '../../device/player';
import type { AudioSpan } from '../../domain/audioSpans';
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

  const loadSource = useSnackbarAction(async () =>
    setSource({ mediaKey, url: await getMediaStore().getUrl(mediaKey) }),
  );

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
  return <LoadedSpanButton url={source.url} span={span} label={label} onFailure={handleFailure} />;
}

interface LoadedSpanButtonProps extends Omit<SpanPlayButtonProps, 'mediaKey'> {
  url: string;
  onFailure: () => void;
}

function LoadedSpanButton({ url, span, label, onFailure }: LoadedSpanButtonProps) {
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

  if (player.isPlaying)
    return (
      <IconButton icon="pause" variant="filled" label={t('common.player.pause')} onPress={player.pause} />
    );
  return <IconButton icon="volume-2" variant="tinted" label={label} onPress={() => player.playSpan(span)} />;
}
