import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SchoolClass } from '../../domain/entities';
import { layout } from '../../theme/layout';
import { classTints, colors, radii, shadows, space } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ClassTileProps {
  schoolClass: SchoolClass;
  studentCount: number;
  onPress: () => void;
}

export function ClassTile({ schoolClass, studentCount, onPress }: ClassTileProps) {
  const { t } = useTranslation();
  const { surface, foreground } = classTints[schoolClass.color];
  const { name, schoolYear } = schoolClass;
  return (
    <Touchable onPress={onPress} style={[styles.tile, styles.classTile, { backgroundColor: surface }]}>
      <View>
        <Text variant="heading">{name}</Text>
        <Text variant="caption" color={foreground}>
          {t('classes.schoolYear', { startYear: schoolYear, endYear: schoolYear + 1 })}
        </Text>
      </View>
      <View style={styles.memberCount}>
        <Icon name="users" size={16} color={foreground} />
        <Text variant="small" bold color={foreground} style={layout.fill}>
          {t('common.studentCount', { count: studentCount })}
        </Text>
      </View>
    </Touchable>
  );
}

export function CreateClassTile({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress} style={[layout.centered, styles.tile, styles.createTile]}>
      <Icon name="plus-circle" size={28} color={colors.primary} />
      <Text bold centered color={colors.primary}>
        {t('classes.create.title')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minHeight: 124, gap: space.sm, padding: space.lg, borderRadius: radii.row },
  classTile: { justifyContent: 'space-between', boxShadow: shadows.card },
  createTile: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.inputEdge },
  memberCount: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
