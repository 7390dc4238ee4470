import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { layout } from '../../theme/layout';
import { colors, radii, shadows, space } from '../../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps {
  title?: string;
  /** Drawn beside the title. */
  action?: ReactNode;
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

export function Card({ title, action, onPress, style, children, ...viewProps }: CardProps) {
  const header = title ? (
    <View style={layout.row}>
      <Text role="heading" bold style={layout.fill}>
        {title}
      </Text>
      {action}
    </View>
  ) : null;
  if (onPress) {
    return (
      <Touchable {...viewProps} onPress={onPress} style={[styles.card, style]}>
        {header}
        {children}
      </Touchable>
    );
  }
  return (
    <View {...viewProps} role={viewProps['aria-label'] ? 'group' : undefined} style={[styles.card, style]}>
      {header}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radii.panel,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
});
