import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { formatDateTime, formatWeekday } from '../../i18n/format';
import type { DateTimeInputProps } from './dateTimeInputProps';
import { ValueBox } from './ValueBox';
import { WheelSheet } from './WheelSheet';

export function DateTimeInput({ label, value, onChange, minimum, maximum, isInvalid }: DateTimeInputProps) {
  const { i18n } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const pickerOptions = {
    timeZoneName: 'Asia/Shanghai',
    minimumDate: minimum === undefined ? undefined : new Date(minimum),
    maximumDate: maximum === undefined ? undefined : new Date(maximum),
  };

  /** Android has no combined picker, so the time dialog follows the date dialog. */
  function openAndroidDialogs() {
    DateTimePickerAndroid.open({
      ...pickerOptions,
      mode: 'date',
      value: new Date(value),
      onValueChange: (_dateEvent, date) =>
        DateTimePickerAndroid.open({
          timeZoneName: pickerOptions.timeZoneName,
          mode: 'time',
          is24Hour: true,
          value: date,
          onValueChange: (_timeEvent, dateTime) => onChange(dateTime.getTime()),
        }),
    });
  }

  return (
    <>
      <ValueBox
        text={`${formatDateTime(value)} · ${formatWeekday(value)}`}
        icon="calendar"
        isInvalid={isInvalid}
        button={{ label, onPress: Platform.OS === 'android' ? openAndroidDialogs : () => setIsOpen(true) }}
      />
      <WheelSheet
        title={label}
        value={value}
        onConfirm={onChange}
        visible={isOpen}
        onClose={() => setIsOpen(false)}
      >
        {(draft, setDraft) => (
          <DateTimePicker
            {...pickerOptions}
            mode="datetime"
            display="spinner"
            themeVariant="light"
            locale={i18n.language}
            value={new Date(draft)}
            onValueChange={(_event, dateTime) => setDraft(dateTime.getTime())}
            style={styles.wheel}
          />
        )}
      </WheelSheet>
    </>
  );
}

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
});
