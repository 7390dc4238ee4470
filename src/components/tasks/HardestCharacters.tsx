import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { HeatCell } from '../../domain/statistics/heatMap';
import { heatTints, radii, space } from '../../theme/tokens';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface HardestCharactersProps {
  cells: readonly HeatCell[];
  pinyin: readonly string[];
  judgedCount: number;
  onSelect: (characterIndex: number) => void;
}

export function HardestCharacters({ cells, pinyin, judgedCount, onSelect }: HardestCharactersProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.tiles}>
      {cells.map(({ char, index, level, misses }) => {
        const { foreground, background } = heatTints[level];
        const counts = { missCount: misses.length, judgedCount };
        return (
          <Touchable
            key={index}
            aria-label={t('live.heatMap.characterMissCount', { char, ...counts })}
            onPress={() => onSelect(index)}
            style={[styles.tile, { backgroundColor: background }]}
          >
            <Text variant="small" kai numberOfLines={1} adjustsFontSizeToFit color={foreground}>
              {pinyin[index]}
            </Text>
            <Text variant="display" kai color={foreground}>
              {char}
            </Text>
            <Text variant="caption" centered color={foreground}>
              {t('live.heatMap.missCount', counts)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: space.sm },
  tile: {
    flex: 1,
    maxWidth: 112,
    alignItems: 'center',
    paddingVertical: space.sm,
    borderRadius: radii.button,
  },
});
