import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { BareInput } from './BareInput';
import { getInputBoxStyle } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** The accessible name and the placeholder. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ value, onChangeText, label, style }: SearchFieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[getInputBoxStyle({ isFocused }), styles.box, style]}>
      <Icon name="search" size={18} />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton icon="x" label={t('common.fields.clearSearch')} onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 46, paddingRight: 2 },
});
