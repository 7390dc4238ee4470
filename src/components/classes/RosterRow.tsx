import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Student } from '../../domain/entities';
import { classTints, space } from '../../theme/tokens';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Entrance } from '../ui/Entrance';
import { Flower } from '../ui/Flower';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

interface RosterRowProps {
  student: Student;
  /** The student joined while the roster was open. */
  isNew: boolean;
  onManage: (student: Student) => void;
}

export const RosterRow = memo(function RosterRow({ student, isNew, onManage }: RosterRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, flowersTotal } = student;

  const status = (
    <View style={styles.status}>
      {isNew && <Badge tone="success" label={t('classes.roster.isNew')} />}
      <Flower size={20} outlined={flowersTotal === 0} />
      <Text bold secondary={flowersTotal === 0} style={styles.flowerNumber}>
        {flowersTotal}
      </Text>
    </View>
  );

  const row = (
    <ListRow
      testID="roster-row"
      title={name}
      aria-label={`${name}, ${t('common.flowerCount', { count: flowersTotal })}`}
      leading={<Avatar name={name} tint={classTints[student.classColor]} size={36} />}
      trailing={status}
      action={
        <IconButton
          icon="more-vertical"
          label={t('classes.roster.manage', { name })}
          onPress={() => onManage(student)}
        />
      }
      onPress={() => navigation.navigate('StudentDetail', { studentId: student.id })}
    />
  );
  return isNew ? <Entrance>{row}</Entrance> : row;
});

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  flowerNumber: { minWidth: space.gutter },
});
