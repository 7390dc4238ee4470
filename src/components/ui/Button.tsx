import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { layout } from '../../theme/layout';
import { colors, DISABLED_OPACITY, MIN_TARGET_SIZE, radii, space, tones } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: colors.onPrimary,
  secondary: colors.primary,
  neutral: colors.textOnTint,
  text: colors.primary,
  danger: colors.onPrimary,
  dangerText: colors.danger,
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  size?: 'small' | 'regular' | 'large';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** The single action of a notice, a section or an empty state. */
export type ButtonAction = Pick<ButtonProps, 'label' | 'onPress' | 'icon'>;

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  loading = false,
  disabled = false,
  style,
  ...touchableProps
}: ButtonProps) {
  const color = LABEL_COLORS[variant];
  const textVariant = ({ small: 'small', regular: 'body', large: 'heading' } as const)[size];
  return (
    <Touchable
      {...touchableProps}
      disabled={disabled || loading}
      aria-busy={loading}
      style={[styles.button, styles[size], styles[variant], disabled && styles.disabled, style]}
    >
      {loading && <ActivityIndicator aria-hidden color={color} />}
      {!loading && icon && <Icon name={icon} size={size === 'large' ? 22 : 18} color={color} />}
      <Text variant={textVariant} bold centered color={color} style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radii.button,
  },
  small: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: space.md, borderRadius: radii.input, gap: 6 },
  regular: { minHeight: 52 },
  large: { minHeight: 64, borderRadius: radii.row },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.primary },
  neutral: { backgroundColor: tones.neutral.background },
  text: { paddingHorizontal: space.md },
  danger: { backgroundColor: colors.danger },
  dangerText: { paddingHorizontal: space.md },
  disabled: { opacity: DISABLED_OPACITY },
});
