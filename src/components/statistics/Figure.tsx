import { StyleSheet, View } from 'react-native';

import { Text } from '../ui/Text';

interface FigureProps {
  label: string;
  /** Null is drawn as a dash. */
  value: number | null;
  unit?: string;
  color?: string;
}

export function formatFigure(value: number | null, unit = ''): string {
  return value === null ? '–' : `${value}${unit}`;
}

/** One headline number. Figures in a row share its width equally. */
export function Figure({ label, value, unit, color }: FigureProps) {
  const text = formatFigure(value, unit);
  return (
    <View accessible role="group" aria-label={`${label} ${text}`} style={styles.figure}>
      <Text variant="title" numberOfLines={1} maxFontSizeMultiplier={1.2} color={color}>
        {text}
      </Text>
      <Text variant="caption" secondary centered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flex: 1, alignItems: 'center', alignSelf: 'flex-start' },
});
