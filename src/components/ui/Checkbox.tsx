import { StyleSheet, View } from 'react-native';

import { layout } from '../../theme/layout';
import { colors, DISABLED_OPACITY, MIN_TARGET_SIZE, radii, space } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** Keeps `label` as the accessible name only. */
  hideLabel?: boolean;
  disabled?: boolean;
}

export function Checkbox({ label, checked, onChange, hideLabel = false, disabled = false }: CheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={[styles.row, disabled && styles.disabled]}
    >
      <View style={[layout.centered, styles.box, checked && styles.checkedBox]}>
        {checked && <Icon name="check" size={16} color={colors.onPrimary} />}
      </View>
      {!hideLabel && (
        <Text variant="small" style={layout.fill}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    borderRadius: radii.small,
  },
  box: {
    width: 24,
    height: 24,
    borderWidth: 1.5,
    borderColor: colors.inputEdge,
    borderRadius: 7,
    backgroundColor: colors.card,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { opacity: DISABLED_OPACITY },
});
