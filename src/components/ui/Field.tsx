import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { layout } from '../../theme/layout';
import { colors, radii, space } from '../../theme/tokens';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  error?: string | null;
  hint?: string;
  /** Drawn at the end of the label's line. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Field({ label, error, hint, accessory, style, children }: FieldProps) {
  return (
    <View style={[styles.field, style]}>
      <View style={layout.row}>
        <Text variant="small" bold color={colors.textOnTint} style={layout.fill}>
          {label}
        </Text>
        {accessory}
      </View>
      {children}
      {error ? (
        <Text role="alert" variant="small" color={colors.danger}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" secondary>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** Returns the outlined box that text, select and date inputs share. */
export function getInputBoxStyle(state: { isFocused?: boolean; isInvalid?: boolean }): StyleProp<ViewStyle> {
  return [styles.box, state.isFocused && styles.focusedBox, state.isInvalid && styles.invalidBox];
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 52,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.inputEdge,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
  focusedBox: { borderColor: colors.primary, boxShadow: `inset 0px 0px 0px 1px ${colors.primary}` },
  invalidBox: { borderColor: colors.danger, boxShadow: `inset 0px 0px 0px 1px ${colors.danger}` },
});
