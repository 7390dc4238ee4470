import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getScoreBand } from '../../domain/bands';
import { bandTints, colors, radii, space, tones } from '../../theme/tokens';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ScoredTileProps {
  /** The character or the student that the tile shows, for screen readers. */
  name: string;
  /** Undefined for an illegible character. */
  score: number | undefined;
  width: number;
  onPress: () => void;
  children: ReactNode;
}

export const TILE_PADDING = space.xs;

export function ScoredTile({ name, score, width, onPress, children }: ScoredTileProps) {
  const { t } = useTranslation();
  const isLegible = score !== undefined;
  const tint = isLegible ? bandTints[getScoreBand(score)] : tones.neutral;
  return (
    <Touchable
      aria-label={
        isLegible
          ? t('handwriting.report.scoreLabel', { name, score })
          : t('handwriting.report.illegibleLabel', { name })
      }
      onPress={onPress}
      style={[styles.tile, { width }]}
    >
      {children}
      <Text variant="small" bold={isLegible} centered color={tint.foreground}>
        {score ?? t('handwriting.report.notFound')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 2, padding: TILE_PADDING, borderRadius: radii.input, backgroundColor: colors.page },
});
