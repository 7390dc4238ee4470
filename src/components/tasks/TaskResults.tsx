import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { getNextReminderTime } from '../../domain/reminders';
import { isProvisionalScore } from '../../domain/results';
import { getBoardState } from '../../domain/statistics/board';
import { isSubmittedWork, type StudentWork } from '../../domain/statistics/studentWork';
import { getTaskStatus } from '../../domain/taskSchedule';
import type { EpochMs } from '../../domain/time';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { TaskOverview } from '../../hooks/useTaskSummary';
import type { WorkList } from '../../hooks/useWorkList';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { TaskTotalsCard } from '../statistics/TaskTotalsCard';
import { Fab } from '../ui/Fab';
import { InsightLinks } from './InsightLinks';
import { NotSubmittedRow } from './NotSubmittedRow';
import { SubmittedRow } from './SubmittedRow';
import { WorkListControls } from './WorkListControls';
import { WorkListEmptyState } from './WorkListEmptyState';

interface TaskResultsProps {
  overview: TaskOverview;
  list: WorkList;
  now: EpochMs;
  selectedIds: readonly string[];
  onSelect: (studentId: string, isSelected: boolean) => void;
}

/** The body of Task detail: the totals, the two tabs and their virtualised rows. */
export function TaskResults({ overview, list, now, selectedIds, onSelect }: TaskResultsProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const listRef = useRef<FlatList<StudentWork>>(null);

  const { task, summary, reminders } = overview;
  const { filter, order } = list;
  const status = getTaskStatus(task, now);
  const canRemind = isOnline && status === 'active' && getNextReminderTime(reminders, now) === null;

  // The totals are hidden during a search, so that the matches appear above the keyboard.
  const isSearching = filter.searchText !== '';
  useEffect(() => {
    if (isSearching) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [isSearching]);

  function applySortOrder() {
    order.reset();
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  function renderRow(work: StudentWork) {
    if (filter.tab === 'submitted' && isSubmittedWork(work)) {
      return (
        <SubmittedRow
          work={work}
          isNew={order.recentIds.includes(work.student.id)}
          isProvisional={work.countedReport !== null && isProvisionalScore(work.countedReport, now)}
        />
      );
    }
    return (
      <NotSubmittedRow
        taskId={task.id}
        work={work}
        state={getBoardState(work, now)}
        canRemind={canRemind}
        isSelected={selectedIds.includes(work.student.id)}
        onSelect={onSelect}
      />
    );
  }

  const newResultCount = filter.tab === 'submitted' ? order.addedIds.length : 0;
  return (
    <>
      <FlatList
        ref={listRef}
        testID="work-list"
        data={list.rows}
        keyExtractor={(work) => work.student.id}
        renderItem={({ item }) => renderRow(item)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.listContentWithFab}
        ListEmptyComponent={<WorkListEmptyState overview={overview} status={status} list={list} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <View style={[styles.header, isSearching && styles.hidden]}>
              <TaskTotalsCard summary={summary} selectedBand={filter.band} onToggleBand={list.toggleBand} />
              <InsightLinks task={task} summary={summary} now={now} />
            </View>
            <WorkListControls summary={summary} list={list} />
          </View>
        }
      />
      {order.isOutdated && (
        <Fab
          icon="refresh-cw"
          label={
            newResultCount > 0 ? t('live.list.newResults', { count: newResultCount }) : t('live.list.refresh')
          }
          onPress={applySortOrder}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md },
  hidden: { display: 'none' },
});
