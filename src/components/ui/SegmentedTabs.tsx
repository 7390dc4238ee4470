import { StyleSheet, View } from 'react-native';

import { colors, MIN_TARGET_SIZE, radii, shadows, space } from '../../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedTabsProps<Value> {
  value: Value;
  options: readonly { value: Value; label: string; count?: number }[];
  onChange: (value: Value) => void;
}

export function SegmentedTabs<Value extends string | number>({
  value,
  options,
  onChange,
}: SegmentedTabsProps<Value>) {
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Text variant="small" bold centered color={isSelected ? colors.primary : colors.textOnTint}>
              {option.count === undefined ? option.label : `${option.label} ${option.count}`}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radii.button,
    backgroundColor: colors.track,
  },
  tab: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    padding: space.xs,
    borderRadius: radii.button - 3,
  },
  selectedTab: { backgroundColor: colors.card, boxShadow: shadows.card },
});
