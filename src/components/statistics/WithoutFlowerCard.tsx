import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Student } from '../../domain/entities';
import { RECENT_FLOWER_DAY_COUNT } from '../../domain/statistics/classStatistics';
import { layout } from '../../theme/layout';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { ExpandableList } from '../ui/ExpandableList';
import { Flower } from '../ui/Flower';
import { Text } from '../ui/Text';

const COLLAPSED_STUDENT_COUNT = 8;

export function WithoutFlowerCard({ students }: { students: readonly Student[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t('statistics.withoutFlower');

  return (
    <Card title={title} aria-label={title} action={<Flower outlined={students.length > 0} />}>
      <Text variant="small" secondary>
        {students.length > 0
          ? t('statistics.withoutFlowerHint', { count: students.length, dayCount: RECENT_FLOWER_DAY_COUNT })
          : t('statistics.withoutFlowerEmpty', { dayCount: RECENT_FLOWER_DAY_COUNT })}
      </Text>
      {students.length > 0 && (
        <View style={layout.wrap}>
          <ExpandableList collapsedCount={COLLAPSED_STUDENT_COUNT}>
            {students.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                onPress={() => navigation.navigate('StudentDetail', { studentId: id })}
              />
            ))}
          </ExpandableList>
        </View>
      )}
    </Card>
  );
}
