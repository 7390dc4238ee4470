import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SchoolClass } from '../../domain/entities';
import { classTints, radii, space } from '../../theme/tokens';
import type { ButtonAction } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ClassShortcutsProps {
  schoolClass: SchoolClass;
  onOpenTasks: () => void;
}

export function ClassShortcuts({ schoolClass, onOpenTasks }: ClassShortcutsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { classId: schoolClass.id };

  const shortcuts: Required<ButtonAction>[] = [
    { icon: 'clipboard', label: t('classes.detail.tasks'), onPress: onOpenTasks },
    {
      icon: 'bar-chart-2',
      label: t('classes.detail.statistics'),
      onPress: () => navigation.navigate('ClassStatistics', params),
    },
    {
      icon: 'user-check',
      label: t('classes.nameList.title'),
      onPress: () => navigation.navigate('NameList', params),
    },
  ];

  return (
    <Card style={styles.card}>
      {shortcuts.map(({ icon, label, onPress }) => (
        <Touchable key={icon} onPress={onPress} style={styles.shortcut}>
          <IconTile icon={icon} tint={classTints[schoolClass.color]} size={40} />
          <Text variant="small" bold centered>
            {label}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: space.xs },
  shortcut: { flex: 1, alignItems: 'center', gap: space.xs, paddingVertical: 10, borderRadius: radii.row },
});
