import { Chip, type ChipProps } from './Chip';
import { ChipRow } from './ChipRow';

export interface ChipOption<Value> extends Pick<ChipProps, 'label' | 'icon' | 'tint' | 'disabled'> {
  value: Value;
}

interface GroupProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly ChipOption<Value>[];
  scroll?: boolean;
}

interface ChipGroupProps<Value> extends GroupProps<Value> {
  value: Value | null;
  onChange: (value: Value) => void;
}

export function ChipGroup<Value extends string | number>({
  label,
  options,
  scroll,
  value: selectedValue,
  onChange,
}: ChipGroupProps<Value>) {
  return (
    <ChipRow role="radiogroup" aria-label={label} scroll={scroll}>
      {options.map(({ value, ...chipProps }) => (
        <Chip
          key={value}
          {...chipProps}
          role="radio"
          selected={value === selectedValue}
          onPress={() => onChange(value)}
        />
      ))}
    </ChipRow>
  );
}

interface MultiChipGroupProps<Value> extends GroupProps<Value> {
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function MultiChipGroup<Value extends string | number>({
  label,
  options,
  scroll,
  values,
  onChange,
}: MultiChipGroupProps<Value>) {
  function toggleValue(value: Value) {
    onChange(values.includes(value) ? values.filter((other) => other !== value) : [...values, value]);
  }
  return (
    <ChipRow role="group" aria-label={label} scroll={scroll}>
      {options.map(({ value, ...chipProps }) => (
        <Chip
          key={value}
          {...chipProps}
          role="checkbox"
          selected={values.includes(value)}
          onPress={() => toggleValue(value)}
        />
      ))}
    </ChipRow>
  );
}
