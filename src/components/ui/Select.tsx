import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors } from '../../theme/tokens';
import { Field } from './Field';
import { ValueBox } from './ValueBox';
import { WheelSheet } from './WheelSheet';

interface SelectProps<Value> {
  label: string;
  value: Value | null;
  options: readonly { value: Value; label: string }[];
  onChange: (value: Value) => void;
  placeholder?: string;
  error?: string | null;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Select<Value extends string | number>({
  label,
  value,
  options,
  onChange,
  placeholder,
  error,
  disabled = false,
  style,
}: SelectProps<Value>) {
  const { t } = useTranslation();
  const selectedOption = options.find((option) => option.value === value);
  const PlatformPicker = Platform.OS === 'ios' ? WheelPicker : MenuPicker;

  // Pickers report numbers as strings on some platforms, so they are given string keys.
  function selectKey(key: string) {
    const option = options.find((candidate) => String(candidate.value) === key);
    if (option && option !== selectedOption) onChange(option.value);
  }

  return (
    <Field label={label} error={error} style={style}>
      <PlatformPicker
        label={label}
        text={selectedOption?.label ?? placeholder ?? t('common.fields.choose')}
        items={options.map((option) => ({ key: String(option.value), label: option.label }))}
        selectedKey={selectedOption ? String(selectedOption.value) : null}
        onSelect={selectKey}
        isInvalid={Boolean(error)}
        disabled={disabled}
      />
    </Field>
  );
}

interface PlatformPickerProps {
  label: string;
  text: string;
  items: { key: string; label: string }[];
  selectedKey: string | null;
  onSelect: (key: string) => void;
  isInvalid: boolean;
  disabled: boolean;
}

/** The system's own menu, opened by a transparent picker that covers the box. */
function MenuPicker({ label, items, selectedKey, onSelect, ...boxProps }: PlatformPickerProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <ValueBox
        {...boxProps}
        icon="chevron-down"
        isPlaceholder={selectedKey === null}
        isFocused={isFocused}
      />
      <Picker
        aria-label={label}
        accessibilityLabel={label}
        prompt={label}
        enabled={!boxProps.disabled}
        selectedValue={selectedKey ?? ''}
        onValueChange={onSelect}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.overlay}
      >
        {selectedKey === null && <Picker.Item value="" label={boxProps.text} enabled={false} />}
        {items.map((item) => (
          <Picker.Item key={item.key} value={item.key} label={item.label} />
        ))}
      </Picker>
    </View>
  );
}

/** On iOS the picker is an inline wheel, so it is shown in a sheet. */
function WheelPicker({ label, items, selectedKey, onSelect, ...boxProps }: PlatformPickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ValueBox
        {...boxProps}
        icon="chevron-down"
        isPlaceholder={selectedKey === null}
        button={{ label, onPress: () => setIsOpen(true) }}
      />
      <WheelSheet
        title={label}
        value={selectedKey ?? items[0]?.key ?? ''}
        onConfirm={onSelect}
        visible={isOpen}
        onClose={() => setIsOpen(false)}
      >
        {(draftKey, setDraftKey) => (
          <Picker
            selectedValue={draftKey}
            onValueChange={(key) => setDraftKey(key)}
            itemStyle={styles.wheelItem}
          >
            {items.map((item) => (
              <Picker.Item key={item.key} value={item.key} label={item.label} />
            ))}
          </Picker>
        )}
      </WheelSheet>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0 },
  wheelItem: { color: colors.text },
});
