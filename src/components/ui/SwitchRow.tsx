import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { layout } from '../../theme/layout';
import { MIN_TARGET_SIZE, space } from '../../theme/tokens';
import { Text } from './Text';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ label, description, value, onChange, disabled }: SwitchRowProps) {
  return (
    <View style={styles.row}>
      <View style={layout.fill}>
        <Text bold>{label}</Text>
        {description ? (
          <Text variant="small" secondary>
            {description}
          </Text>
        ) : null}
      </View>
      <Switch aria-label={label} value={value} onValueChange={onChange} disabled={disabled} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: MIN_TARGET_SIZE },
});
