import { StyleSheet, View } from 'react-native';

import { layout } from '../../theme/layout';
import { radii, space, tones, type Tint, type Tone } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  tint?: Tint;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', tint = tones[tone], icon }: BadgeProps) {
  // The outer row keeps the badge at its own width in a column, and leaves alignment to the parent.
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: tint.background }]}>
        {icon && <Icon name={icon} size={12} color={tint.foreground} />}
        <Text variant="caption" bold color={tint.foreground} style={layout.shrink}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radii.small,
  },
});
