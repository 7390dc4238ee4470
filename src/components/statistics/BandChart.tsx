import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { SCORE_BANDS, type ScoreBand } from '../../domain/bands';
import { bandTints, colors, radii, space } from '../../theme/tokens';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const BAR_WIDTH = 36;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 40;

export interface BandChartProps {
  counts: Record<ScoreBand, number>;
  selectedBand: ScoreBand | null;
  onToggleBand: (band: ScoreBand) => void;
}

/** A column per score band. Each column toggles a filter. The chart's height does not depend on `counts`. */
export function BandChart({ counts, selectedBand, onToggleBand }: BandChartProps) {
  const { t } = useTranslation();
  const maxCount = Math.max(1, ...Object.values(counts));
  return (
    <View style={styles.chart}>
      {SCORE_BANDS.map((band) => {
        const count = counts[band];
        const tint = bandTints[band];
        const label = t(`common.bands.${band}`);
        const isSelected = band === selectedBand;
        const height = MIN_BAR_HEIGHT + Math.round(((MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * count) / maxCount);
        return (
          <Touchable
            key={band}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={t('live.header.band', { band: label, count })}
            onPress={() => onToggleBand(band)}
            style={[styles.column, isSelected && { backgroundColor: tint.background }]}
          >
            <Text
              variant="small"
              bold
              secondary={count === 0 && !isSelected}
              style={{ marginTop: MAX_BAR_HEIGHT - height }}
            >
              {count}
            </Text>
            <Svg width={BAR_WIDTH} height={height}>
              <Rect
                width={BAR_WIDTH}
                height={height}
                rx={Math.min(radii.small, height / 2)}
                fill={count > 0 ? tint.foreground : colors.track}
                fillOpacity={selectedBand === null || isSelected ? 1 : 0.3}
              />
            </Svg>
            <Text variant="caption" centered color={isSelected ? tint.foreground : colors.textSecondary}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginHorizontal: -space.sm },
  column: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.xs, borderRadius: radii.input },
});
