import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TermImprovement } from '../../domain/statistics/classStatistics';
import { space } from '../../theme/tokens';
import { StudentAvatar } from '../tasks/StudentAvatar';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

const MAX_ROW_COUNT = 5;

export function MostImprovedCard({ improvements }: { improvements: readonly TermImprovement[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card title={t('statistics.mostImproved')} aria-label={t('statistics.mostImproved')} style={styles.card}>
      <Text variant="small" secondary>
        {t(improvements.length > 0 ? 'statistics.mostImprovedHint' : 'statistics.mostImprovedEmpty')}
      </Text>
      {improvements.slice(0, MAX_ROW_COUNT).map(({ student, earlierAverage, laterAverage, gain }) => (
        <ListRow
          key={student.id}
          flat
          title={student.name}
          subtitle={t('statistics.averageChange', { earlierAverage, laterAverage })}
          leading={<StudentAvatar student={student} />}
          trailing={<Badge tone="success" icon="trending-up" label={`+${gain}`} />}
          onPress={() => navigation.navigate('StudentDetail', { studentId: student.id })}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
});
