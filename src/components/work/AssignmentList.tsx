import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { getAssignmentId, type Assignment, type AssignmentGroups } from '../../domain/assignments';
import type { Student } from '../../domain/entities';
import type { EpochMs } from '../../domain/time';
import type { MyTasks } from '../../hooks/useMyTasks';
import type { WorkRecord } from '../../services/queue/schema';
import { layout } from '../../theme/layout';
import { EmptyState } from '../ui/EmptyState';
import { Entrance } from '../ui/Entrance';
import { Notice } from '../ui/Notice';
import { PagingFooter } from '../ui/PagingFooter';
import { SectionHeader } from '../ui/SectionHeader';
import { Skeleton } from '../ui/Skeleton';
import { AssignmentRow } from './AssignmentRow';
import { UnlistedWorkRow } from './UnlistedWorkRow';

type SectionName = keyof AssignmentGroups;

type ListItem = { key: string } & (
  | { kind: 'header'; section: SectionName }
  | { kind: 'assignment'; assignment: Assignment; isNext: boolean }
  | { kind: 'record'; record: WorkRecord }
  | { kind: 'removed'; student: Student }
  | { kind: 'allDone' }
);

function buildItems({ groups, unlistedRecords, students }: MyTasks): ListItem[] {
  function buildSection(section: SectionName, extraRows: ListItem[] = []): ListItem[] {
    const rows = groups[section].map((assignment, index): ListItem => {
      const isNext = section === 'todo' && index === 0;
      return { key: getAssignmentId(assignment), kind: 'assignment', assignment, isNext };
    });
    return rows.length + extraRows.length > 0
      ? [{ key: section, kind: 'header', section }, ...rows, ...extraRows]
      : [];
  }

  const recordRows = unlistedRecords.map((record): ListItem => ({ key: record.id, kind: 'record', record }));
  const pendingItems = [...buildSection('todo'), ...buildSection('unsent', recordRows)];
  const isAllDone = pendingItems.length === 0 && groups.submitted.length > 0;
  return [
    ...(isAllDone ? [{ key: 'allDone', kind: 'allDone' } as const] : pendingItems),
    ...students
      .filter(({ removed }) => removed)
      .map((student): ListItem => ({ key: student.id, kind: 'removed', student })),
    ...buildSection('submitted'),
    ...buildSection('ended'),
  ];
}

function ListItemView({ item, now }: { item: ListItem; now: EpochMs }) {
  const { t } = useTranslation();
  switch (item.kind) {
    case 'header':
      return <SectionHeader title={t(`work.list.sections.${item.section}`)} />;
    case 'assignment':
      return <AssignmentRow assignment={item.assignment} isNext={item.isNext} now={now} />;
    case 'record':
      return <UnlistedWorkRow record={item.record} />;
    case 'removed': {
      const { name, className } = item.student;
      const title = t('work.list.removedTitle', { name, className });
      return <Notice tone="warning" icon="user-x" title={title} message={t('work.list.removedMessage')} />;
    }
    case 'allDone':
      return <Notice tone="success" title={t('work.list.allDone')} message={t('work.list.allDoneMessage')} />;
  }
}

function EmptyList({ tasks }: { tasks: MyTasks }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (tasks.endedPaging.live.status === 'loading') return <Skeleton />;
  if (tasks.students.length > 0) {
    return (
      <EmptyState drawing="tasks" title={t('work.list.emptyTitle')} message={t('work.list.emptyMessage')} />
    );
  }
  return (
    <EmptyState
      drawing="students"
      title={t('work.list.noChildTitle')}
      message={t('work.list.noChildMessage')}
      action={{ label: t('work.list.joinClass'), onPress: () => navigation.navigate('JoinClass') }}
    />
  );
}

export function AssignmentList({ tasks, now }: { tasks: MyTasks; now: EpochMs }) {
  return (
    <FlatList
      data={buildItems(tasks)}
      renderItem={({ item, index }) => (
        <Entrance index={index}>
          <ListItemView item={item} now={now} />
        </Entrance>
      )}
      ListEmptyComponent={<EmptyList tasks={tasks} />}
      ListFooterComponent={<PagingFooter {...tasks.endedPaging} />}
      contentContainerStyle={layout.listContent}
    />
  );
}
