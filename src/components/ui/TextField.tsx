import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { countCodePoints } from '../../domain/text';
import { colors } from '../../theme/tokens';
import { BareInput, type BareInputProps } from './BareInput';
import { Field, getInputBoxStyle, type FieldProps } from './Field';
import { Text } from './Text';

export interface TextFieldProps
  extends BareInputProps, Pick<FieldProps, 'label' | 'error' | 'hint' | 'style'> {
  value: string;
  /** Shows a code-point counter. Input beyond it is accepted and left to validation. */
  counterMax?: number;
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  style,
  counterMax,
  trailing,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const length = countCodePoints(inputProps.value);
  const counter = counterMax !== undefined && (
    <Text variant="caption" color={length > counterMax ? colors.danger : colors.textSecondary}>
      {length}/{counterMax}
    </Text>
  );
  return (
    <Field label={label} error={error} hint={hint} accessory={counter} style={style}>
      <View style={getInputBoxStyle({ isFocused, isInvalid: Boolean(error) })}>
        <BareInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  trailing: { maxWidth: '55%', marginRight: -8 },
});
