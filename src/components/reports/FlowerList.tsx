import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Student } from '../../domain/entities';
import { useLatestWork } from '../../hooks/useFamilyResults';
import { formatDateTime } from '../../i18n/format';
import { layout } from '../../theme/layout';
import { flowerTint, radii, space } from '../../theme/tokens';
import { EmptyState } from '../ui/EmptyState';
import { Flower } from '../ui/Flower';
import { ListRow } from '../ui/ListRow';
import { LiveContent } from '../ui/LiveContent';
import { PagingFooter } from '../ui/PagingFooter';
import { Text } from '../ui/Text';

const MAX_DRAWN_FLOWER_COUNT = 24;

interface FlowerListProps {
  student: Student;
  onOpenTasks: () => void;
}

export function FlowerList({ student, onOpenTasks }: FlowerListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paging = useLatestWork('flowers', student);
  return (
    <LiveContent padded live={paging.live}>
      {(flowers) => (
        <FlatList
          data={flowers}
          renderItem={({ item: { taskId, studentId, taskTitle, createdAt } }) => (
            <ListRow
              title={taskTitle}
              subtitle={formatDateTime(createdAt)}
              leading={<Flower size={36} />}
              onPress={() => navigation.navigate('Report', { taskId, studentId })}
            />
          )}
          ListHeaderComponent={flowers.length > 0 ? <FlowerTotal count={student.flowersTotal} /> : null}
          ListEmptyComponent={
            <EmptyState
              drawing="flowers"
              title={t('reports.results.noFlowersTitle')}
              message={t('reports.results.noFlowersMessage')}
              action={{ label: t('reports.results.openTasks'), onPress: onOpenTasks }}
            />
          }
          ListFooterComponent={<PagingFooter {...paging} />}
          contentContainerStyle={layout.listContent}
        />
      )}
    </LiveContent>
  );
}

function FlowerTotal({ count }: { count: number }) {
  const { t } = useTranslation();
  return (
    <View style={styles.total}>
      <View style={[layout.wrap, layout.centered]}>
        {Array.from({ length: Math.min(count, MAX_DRAWN_FLOWER_COUNT) }, (_, index) => (
          <Flower key={index} size={40} />
        ))}
      </View>
      <Text variant="heading" centered color={flowerTint.foreground}>
        {t('common.flowerCount', { count })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  total: {
    gap: space.md,
    padding: space.gutter,
    borderRadius: radii.panel,
    backgroundColor: flowerTint.background,
  },
});
