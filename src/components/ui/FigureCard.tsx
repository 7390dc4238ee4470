import { StyleSheet, View } from 'react-native';

import { radii, space, type Tint } from '../../theme/tokens';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface FigureCardProps {
  label: string;
  value: string | number;
  icon?: IconName;
  tint?: Tint;
  onPress?: () => void;
}

export function FigureCard({ label, value, icon, tint, onPress }: FigureCardProps) {
  return (
    <Card aria-label={`${label} ${value}`} onPress={onPress} style={styles.card}>
      {icon && <IconTile icon={icon} tint={tint} size={42} />}
      <View style={styles.figure}>
        <Text variant="title">{value}</Text>
        <Text variant="caption" secondary>
          {label}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    rowGap: space.xs,
    borderRadius: radii.row,
  },
  figure: { flexGrow: 1, flexShrink: 1, flexBasis: 64 },
});
