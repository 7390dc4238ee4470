import { useState, type CSSProperties } from 'react';
import { View } from 'react-native';

import { fromShanghaiClock, toShanghaiClock, type EpochMs } from '../../domain/time';
import { colors } from '../../theme/tokens';
import { fontFamilies, textVariants } from '../../theme/typography';
import type { DateTimeInputProps } from './dateTimeInputProps';
import { getInputBoxStyle } from './Field';

function formatInputValue(time: EpochMs): string {
  return toShanghaiClock(time).format('YYYY-MM-DDTHH:mm');
}

export function DateTimeInput({ label, value, onChange, minimum, maximum, isInvalid }: DateTimeInputProps) {
  const [isFocused, setIsFocused] = useState(false);
  // The element reports an empty value while one of its segments is blank.
  const [isIncomplete, setIsIncomplete] = useState(false);

  function handleChange(text: string) {
    setIsIncomplete(text === '');
    // The "Z" suffix keeps a partly typed year, such as 0002, from being parsed as 1902.
    if (text !== '') onChange(fromShanghaiClock(`${text}Z`));
  }

  return (
    <View style={getInputBoxStyle({ isFocused, isInvalid })}>
      <input
        type="datetime-local"
        aria-label={label}
        aria-invalid={isInvalid}
        value={isIncomplete ? '' : formatInputValue(value)}
        min={minimum === undefined ? undefined : formatInputValue(minimum)}
        max={maximum === undefined ? '9999-12-31T23:59' : formatInputValue(maximum)}
        onChange={(event) => handleChange(event.target.value)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          setIsIncomplete(false);
        }}
        style={inputStyle}
      />
    </View>
  );
}

const inputStyle: CSSProperties = {
  flex: 1,
  alignSelf: 'stretch',
  minWidth: 0,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
  color: colors.text,
  fontFamily: `${fontFamilies.regular}, sans-serif`,
  fontSize: textVariants.body.fontSize,
};
