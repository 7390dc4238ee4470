import { Keyboard, StyleSheet, View } from 'react-native';

import { layout } from '../../theme/layout';
import { DISABLED_OPACITY } from '../../theme/tokens';
import { getInputBoxStyle } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ValueBoxProps {
  text: string;
  icon: IconName;
  isPlaceholder?: boolean;
  isFocused?: boolean;
  isInvalid: boolean;
  disabled?: boolean;
  /** Without it the box is only a drawing, for a native control to be laid over. */
  button?: { label: string; onPress: () => void };
}

/** Shows a picked value in the outline of a text field. */
export function ValueBox({ text, icon, isPlaceholder, disabled, button, ...state }: ValueBoxProps) {
  const style = [getInputBoxStyle(state), disabled && styles.disabled];
  const content = (
    <>
      <Text secondary={isPlaceholder} style={layout.fill}>
        {text}
      </Text>
      <Icon name={icon} size={18} />
    </>
  );
  if (!button) {
    return (
      <View aria-hidden aria-disabled={disabled} style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`${button.label}, ${text}`}
      onPress={() => {
        Keyboard.dismiss();
        button.onPress();
      }}
      disabled={disabled}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: DISABLED_OPACITY },
});
