import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { colors } from '../../theme/tokens';
import { textVariants, type TextVariant } from '../../theme/typography';
import { useFontStyle } from './FontProvider';

const BOLD_VARIANTS: readonly TextVariant[] = ['heading', 'title', 'display', 'score'];

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  bold?: boolean;
  /** Uses the Kai face, which has one weight. */
  kai?: boolean;
  secondary?: boolean;
  color?: string;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  bold = BOLD_VARIANTS.includes(variant),
  kai = false,
  secondary = false,
  color = secondary ? colors.textSecondary : colors.text,
  centered = false,
  style,
  ...textProps
}: TextProps) {
  const sansFace = bold ? 'bold' : 'regular';
  const fontStyle = useFontStyle(kai ? 'kai' : sansFace);
  return (
    <NativeText
      {...textProps}
      style={[styles.text, textVariants[variant], fontStyle, { color }, centered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
  centered: { textAlign: 'center' },
});
