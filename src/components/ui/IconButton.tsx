import { useContext } from 'react';
import { ActivityIndicator } from 'react-native';

import { layout } from '../../theme/layout';
import { colors, DISABLED_OPACITY, MIN_TARGET_SIZE, solidTint, tones } from '../../theme/tokens';
import { HeaderColorContext } from './headerColor';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const TINTS = {
  plain: { foreground: colors.textOnTint, background: undefined },
  tinted: tones.success,
  filled: solidTint,
};

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof TINTS;
  color?: string;
  size?: number;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  size = MIN_TARGET_SIZE,
  loading = false,
  disabled = false,
}: IconButtonProps) {
  const headerColor = useContext(HeaderColorContext);
  const tint = TINTS[variant];
  const iconColor = color ?? (variant === 'plain' && headerColor ? headerColor : tint.foreground);
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled || loading}
      aria-busy={loading}
      style={[
        layout.centered,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: tint.background },
        disabled && { opacity: DISABLED_OPACITY },
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={iconColor} />
      ) : (
        <Icon name={icon} size={Math.round(size / 2)} color={iconColor} />
      )}
    </Touchable>
  );
}
