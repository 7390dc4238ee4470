import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CLASS_COLORS, type ClassColor } from '../../domain/entities';
import { layout } from '../../theme/layout';
import { classTints, MIN_TARGET_SIZE, radii, space } from '../../theme/tokens';
import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface ClassColorPickerProps {
  value: ClassColor;
  onChange: (color: ClassColor) => void;
}

export function ClassColorPicker({ value, onChange }: ClassColorPickerProps) {
  const { t } = useTranslation();
  return (
    <Field label={t('classes.create.color')}>
      <View role="radiogroup" aria-label={t('classes.create.color')} style={styles.swatches}>
        {CLASS_COLORS.map((color) => {
          const { surface, foreground } = classTints[color];
          const isSelected = color === value;
          return (
            <Touchable
              key={color}
              role="radio"
              aria-label={t(`classes.create.colors.${color}`)}
              aria-checked={isSelected}
              onPress={() => onChange(color)}
              style={[styles.ring, { borderColor: isSelected ? foreground : 'transparent' }]}
            >
              <View style={[layout.centered, styles.swatch, { backgroundColor: surface }]}>
                {isSelected && <Icon name="check" color={foreground} />}
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The negative margin fits six full-size targets on a 320-point screen.
  swatches: { flexDirection: 'row', justifyContent: 'space-around', marginHorizontal: -space.sm },
  ring: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    padding: 2,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  swatch: { flex: 1, borderRadius: radii.pill },
});
