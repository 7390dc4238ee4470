import { DateTimeInput } from './DateTimeInput';
import type { DateTimeInputProps } from './dateTimeInputProps';
import { Field, type FieldProps } from './Field';

type DateTimeFieldProps = Omit<DateTimeInputProps, 'isInvalid'> & Pick<FieldProps, 'error' | 'hint'>;

/** Shows and edits a time in Asia/Shanghai, whatever the device's time zone. */
export function DateTimeField({ error, hint, ...inputProps }: DateTimeFieldProps) {
  return (
    <Field label={inputProps.label} error={error} hint={hint}>
      <DateTimeInput {...inputProps} isInvalid={Boolean(error)} />
    </Field>
  );
}
