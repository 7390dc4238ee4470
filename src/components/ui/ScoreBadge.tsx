import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getScoreBand } from '../../domain/bands';
import { bandTints, radii, space, tones } from '../../theme/tokens';
import { Text } from './Text';

interface ScoreBadgeProps {
  /** Null is drawn as a dash. */
  score: number | null;
  showBand?: boolean;
}

export function ScoreBadge({ score, showBand = false }: ScoreBadgeProps) {
  const { t } = useTranslation();
  const band = score === null ? null : getScoreBand(score);
  const tint = band ? bandTints[band] : tones.neutral;
  return (
    <View style={[styles.badge, { backgroundColor: tint.background }]}>
      <Text variant="heading" color={tint.foreground}>
        {score ?? '–'}
      </Text>
      {showBand && band && (
        <Text variant="caption" color={tint.foreground} style={styles.band}>
          {t(`common.bands.${band}`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    minWidth: 48,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.input,
  },
  band: { marginTop: -space.xs },
});
