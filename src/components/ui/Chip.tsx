import { useContext } from 'react';
import { StyleSheet } from 'react-native';

import { layout } from '../../theme/layout';
import { colors, DISABLED_OPACITY, MIN_TARGET_SIZE, radii, tones, type Tint } from '../../theme/tokens';
import { HeaderColorContext } from './headerColor';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  /** The colours of the selected state. */
  tint?: Tint;
  disabled?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  'aria-label'?: string;
}

function getChipColors(selected: boolean, tint: Tint, headerColor: string | null) {
  if (headerColor !== null) {
    const pillColor = headerColor === colors.onPrimary ? colors.headerPill : colors.classHeaderPill;
    return selected
      ? { color: tint.foreground, backgroundColor: colors.card, borderColor: colors.card }
      : { color: headerColor, backgroundColor: pillColor, borderColor: 'transparent' };
  }
  return selected
    ? { color: tint.foreground, backgroundColor: tint.background, borderColor: tint.foreground }
    : { color: colors.textOnTint, backgroundColor: colors.card, borderColor: colors.border };
}

export function Chip({
  label,
  selected = false,
  icon,
  tint = tones.success,
  role = 'button',
  ...touchableProps
}: ChipProps) {
  const { color, ...surface } = getChipColors(selected, tint, useContext(HeaderColorContext));
  const shownIcon = role === 'checkbox' && selected ? 'check' : icon;
  return (
    <Touchable
      {...touchableProps}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={[styles.chip, surface, touchableProps.disabled && styles.disabled]}
    >
      {shownIcon && <Icon name={shownIcon} size={16} color={color} />}
      <Text variant="small" bold={selected} color={color} style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.button,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
