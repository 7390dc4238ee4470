import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, space } from '../../theme/tokens';
import { textVariants } from '../../theme/typography';
import { useFontStyle } from './FontProvider';

export interface BareInputProps extends Omit<TextInputProps, 'maxLength' | 'style'> {
  kai?: boolean;
  ref?: Ref<TextInput>;
}

/** A text input without an outline. It has no `maxLength`, which would interrupt pinyin composition. */
export function BareInput({ kai = false, ...inputProps }: BareInputProps) {
  const fontStyle = useFontStyle(kai ? 'kai' : 'regular');
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      {...inputProps}
      style={[styles.input, fontStyle, kai && styles.kai, inputProps.multiline && styles.multiline]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: space.sm,
    fontSize: textVariants.body.fontSize,
    color: colors.text,
    includeFontPadding: false,
    // The enclosing box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  kai: { fontSize: textVariants.heading.fontSize },
  multiline: { minHeight: 104, maxHeight: 240, paddingVertical: space.md, textAlignVertical: 'top' },
});
