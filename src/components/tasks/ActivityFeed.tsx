import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { buildActivityFeed, type FeedItem } from '../../domain/statistics/timeline';
import type { TaskOverview } from '../../hooks/useTaskSummary';
import { formatShortTime } from '../../i18n/format';
import { layout } from '../../theme/layout';
import { colors, space } from '../../theme/tokens';
import { EmptyState } from '../ui/EmptyState';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { AttemptBadge } from './AttemptBadge';
import { describeEvent, EVENT_STYLES } from './describeEvent';

/** What the class has done for one task, newest first. */
export function ActivityFeed({ overview: { task, summary, reminders } }: { overview: TaskOverview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function renderItem({ student, event }: FeedItem) {
    const time = formatShortTime(event.time);
    const description =
      event.kind === 'reminded'
        ? t('live.events.remindedClass', { count: event.recipientCount })
        : describeEvent(event);
    return (
      <ListRow
        flat
        hideChevron
        testID="activity-row"
        title={student?.name ?? description}
        subtitle={student ? `${description} · ${time}` : time}
        leading={<IconTile {...EVENT_STYLES[event.kind]} size={36} />}
        trailing={event.kind === 'submitted' && <AttemptBadge attempt={event.attempt} />}
        onPress={
          student
            ? () => navigation.navigate('StudentTimeline', { taskId: task.id, studentId: student.id })
            : undefined
        }
      />
    );
  }

  return (
    <FlatList
      data={buildActivityFeed(summary.roster, reminders)}
      keyExtractor={({ event }) => event.id}
      renderItem={({ item }) => renderItem(item)}
      maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: space.gutter }}
      style={styles.sheet}
      contentContainerStyle={[layout.listContent, styles.content]}
      ListEmptyComponent={
        <EmptyState
          drawing="results"
          title={t('live.activity.empty')}
          message={t('live.activity.emptyMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  sheet: { backgroundColor: colors.card },
  content: { gap: space.xs, paddingTop: space.md },
});
