import type { ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colors } from '../../theme/tokens';

export interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  hitSlop?: number;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

/** The base of every control: a ripple on Android and a highlight on iOS, clipped to the control's shape. */
export function Touchable({ role = 'button', children, ...touchableProps }: TouchableProps) {
  return (
    <TouchableRipple
      borderless
      role={role}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      {...touchableProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
