import { useContext } from 'react';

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
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  size = MIN_TARGET_SIZE,
  disabled = false,
}: IconButtonProps) {
  const headerColor = useContext(HeaderColorContext);
  const tint = TINTS[variant];
  const defaultColor = variant === 'plain' && headerColor ? headerColor : tint.foreground;
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[
        layout.centered,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: tint.background },
        disabled && { opacity: DISABLED_OPACITY },
      ]}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={color ?? defaultColor} />
    </Touchable>
  );
}
