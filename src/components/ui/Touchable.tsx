import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { colors } from '../../theme/tokens';

const RIPPLE = { color: colors.pressed, foreground: true };

interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  /** Called without the press event. */
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a ripple on Android and a highlight elsewhere, clipped to the control's shape. */
export function Touchable({ role = 'button', onPress, style, children, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      onPress={() => onPress()}
      android_ripple={RIPPLE}
      style={[styles.clipped, style]}
    >
      {({ pressed }) => (
        <>
          {children}
          {pressed && Platform.OS !== 'android' && (
            <View style={[StyleSheet.absoluteFill, styles.highlight]} />
          )}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  highlight: { backgroundColor: colors.pressed, pointerEvents: 'none' },
});
