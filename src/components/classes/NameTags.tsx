import { StyleSheet, View } from 'react-native';

import { layout } from '../../theme/layout';
import { radii, space, tones, type Tone } from '../../theme/tokens';
import { Text } from '../ui/Text';

export function NameTags({ names, tone }: { names: string[]; tone: Tone }) {
  const { foreground, background } = tones[tone];
  return (
    <View role="list" style={layout.wrap}>
      {names.map((name) => (
        <View key={name} role="listitem" style={[styles.tag, { backgroundColor: background }]}>
          <Text variant="small" centered color={foreground}>
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { minWidth: 72, paddingHorizontal: space.md, paddingVertical: 6, borderRadius: radii.small },
});
