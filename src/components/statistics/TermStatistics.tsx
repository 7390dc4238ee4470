import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { exportCsvFile } from '../../device/exportFile';
import type { Task } from '../../domain/entities';
import {
  listMostImproved,
  listWithoutRecentFlower,
  summarizeClass,
  type ClassRecords,
} from '../../domain/statistics/classStatistics';
import { buildTermCsvRows } from '../../domain/statistics/csvRows';
import type { EpochMs } from '../../domain/time';
import { useSnackbarAction } from '../../hooks/useSnackbarAction';
import { formatDate } from '../../i18n/format';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { ScoreBadge } from '../ui/ScoreBadge';
import { SectionHeader } from '../ui/SectionHeader';
import { TaskTypeIcon } from '../ui/TaskTypeIcon';
import { ClassTrendCard } from './ClassTrendCard';
import { Figure, formatFigure } from './Figure';
import { HeadlineFigures } from './HeadlineFigures';
import { MostImprovedCard } from './MostImprovedCard';
import { WithoutFlowerCard } from './WithoutFlowerCard';

interface TermStatisticsProps {
  /** The term's tasks, oldest first. */
  tasks: readonly Task[];
  records: ClassRecords;
  exportTitle: string;
  now: EpochMs;
}

export function TermStatistics({ tasks, records, exportTitle, now }: TermStatisticsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const statistics = summarizeClass(tasks, records, now);
  const endedTotals = statistics.taskTotals.filter((totals) => totals.isEnded);
  const exporting = useSnackbarAction(() => exportCsvFile(exportTitle, buildTermCsvRows(statistics, t)));

  return (
    <FlatList
      data={[...statistics.taskTotals].reverse()}
      keyExtractor={({ task }) => task.id}
      contentContainerStyle={layout.listContent}
      renderItem={({ item: { task, isEnded, completionPercent, averageScore } }) => (
        <ListRow
          testID="task-totals-row"
          title={task.title}
          subtitle={t('statistics.taskTotals', {
            date: isEnded ? formatDate(task.startsAt, now) : t('common.taskStatuses.active'),
            completion: formatFigure(completionPercent, '%'),
          })}
          leading={<TaskTypeIcon type={task.type} />}
          trailing={<ScoreBadge score={averageScore} />}
          hideChevron
          onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
        />
      )}
      ListHeaderComponent={
        <View style={styles.cards}>
          <Card>
            <HeadlineFigures totals={statistics}>
              <Figure label={t('statistics.taskCount')} value={tasks.length} />
            </HeadlineFigures>
          </Card>
          {endedTotals.length > 1 && <ClassTrendCard taskTotals={endedTotals} />}
          <Button
            variant="secondary"
            icon="download"
            label={t('statistics.exportScores')}
            loading={exporting.isPending}
            onPress={exporting.run}
          />
          <MostImprovedCard improvements={listMostImproved(statistics.roster)} />
          <WithoutFlowerCard students={listWithoutRecentFlower(records, now)} />
          <SectionHeader title={t('statistics.taskAverages')} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.md },
});
