import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScoredWork } from '../../domain/statistics/studentWork';
import { TOP_SCORER_COUNT } from '../../domain/statistics/taskSummary';
import { layout } from '../../theme/layout';
import { classTints, colors, space } from '../../theme/tokens';
import { Text } from '../ui/Text';

const MEDAL_SIZE = 20;
const MEDAL_COLORS = [colors.gold, colors.border, classTints.apricot.surface];

/** Always draws three slots, so the rows below do not move when the first results arrive. */
export function TopScorers({ works }: { works: readonly ScoredWork[] }) {
  const { t } = useTranslation();
  return (
    <View role="list" aria-label={t('live.header.topThree')} style={styles.slots}>
      {Array.from({ length: TOP_SCORER_COUNT }, (_, index) => (
        <View key={index} accessible role="listitem" style={styles.slot}>
          <View style={[layout.centered, styles.medal, { backgroundColor: MEDAL_COLORS[index] }]}>
            <Text variant="caption" bold allowFontScaling={false}>
              {index + 1}
            </Text>
          </View>
          <View style={layout.shrink}>
            <Text
              variant="caption"
              bold={index < works.length}
              secondary={index >= works.length}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {works[index]?.student.name ?? t('live.header.vacant')}
            </Text>
            <Text variant="caption" secondary>
              {works[index]?.countedReport.finalScore ?? '–'}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  slots: { flexDirection: 'row', gap: space.xs },
  slot: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  medal: { width: MEDAL_SIZE, height: MEDAL_SIZE, borderRadius: MEDAL_SIZE / 2 },
});
