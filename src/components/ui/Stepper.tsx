import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { Field, getInputBoxStyle } from './Field';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  unit?: string;
}

export function Stepper({ label, value, onChange, min, max, step = 1, unit }: StepperProps) {
  const { t } = useTranslation();
  return (
    <Field label={label}>
      <View style={[getInputBoxStyle({}), styles.box]}>
        <IconButton
          icon="minus"
          variant="tinted"
          label={t('common.fields.decrease', { label })}
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Text variant="heading" centered aria-live="polite" style={layout.fill}>
          {unit ? `${value} ${unit}` : value}
        </Text>
        <IconButton
          icon="plus"
          variant="tinted"
          label={t('common.fields.increase', { label })}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: space.xs, paddingVertical: space.xs },
});
