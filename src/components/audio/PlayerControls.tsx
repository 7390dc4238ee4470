import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Player } from '../../device/player';
import { formatDuration } from '../../i18n/format';
import { layout } from '../../theme/layout';
import { colors, MIN_TARGET_SIZE, radii, solidTint, space, tones } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { usePauseOnBlur } from './usePauseOnBlur';

const FAST_RATE = 1.5;

interface PlayerControlsProps {
  player: Player;
  showRate?: boolean;
  /** Offered when playback has failed. */
  onRetry?: () => void;
}

export function PlayerControls({ player, showRate = false, onRetry }: PlayerControlsProps) {
  const { t } = useTranslation();
  const [dragPositionMs, setDragPositionMs] = useState<number | null>(null);
  usePauseOnBlur(player);

  if (player.hasFailed) {
    const action = onRetry && { label: t('common.actions.retry'), onPress: onRetry };
    return <Notice tone="danger" message={t('common.player.failed')} action={action} />;
  }

  const positionMs = dragPositionMs ?? Math.min(player.positionMs, player.durationMs);
  const isFast = player.rate === FAST_RATE;
  const rateTint = isFast ? solidTint : tones.neutral;

  async function completeDrag(targetMs: number) {
    await player.seekTo(targetMs);
    setDragPositionMs(null);
  }

  return (
    <View style={styles.controls}>
      <IconButton
        variant="filled"
        size={48}
        icon={player.isPlaying ? 'pause' : 'play'}
        label={t(player.isPlaying ? 'common.player.pause' : 'common.player.play')}
        loading={!player.isLoaded}
        onPress={player.isPlaying ? player.pause : player.play}
      />
      <View style={layout.fill}>
        <Slider
          aria-label={t('common.player.position')}
          aria-valuemin={0}
          aria-valuemax={Math.round(player.durationMs)}
          aria-valuenow={Math.round(positionMs)}
          aria-valuetext={formatDuration(positionMs)}
          value={positionMs}
          maximumValue={Math.max(1, player.durationMs)}
          disabled={!player.isLoaded}
          tapToSeek
          onSlidingStart={setDragPositionMs}
          onSlidingComplete={completeDrag}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
        <View style={styles.times}>
          <Text variant="caption" secondary>
            {formatDuration(positionMs)}
          </Text>
          <Text variant="caption" secondary>
            {formatDuration(player.durationMs)}
          </Text>
        </View>
      </View>
      {showRate && (
        <Touchable
          role="switch"
          aria-label={t('common.player.fastRate')}
          aria-checked={isFast}
          onPress={() => player.setRate(isFast ? 1 : FAST_RATE)}
          style={[styles.rate, { backgroundColor: rateTint.background }]}
        >
          <Text variant="small" bold color={rateTint.foreground}>
            {FAST_RATE}×
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  slider: { height: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, marginTop: -space.sm },
  times: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -10, pointerEvents: 'none' },
  rate: {
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 10,
    borderRadius: radii.input,
  },
});
