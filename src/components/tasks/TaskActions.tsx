import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getTaskStatus } from '../../domain/taskSchedule';
import type { EpochMs } from '../../domain/time';
import { useTaskCommands } from '../../hooks/useTaskCommands';
import type { TaskOverview } from '../../hooks/useTaskSummary';
import { ActionMenu, type MenuAction } from '../ui/ActionMenu';
import { IconButton } from '../ui/IconButton';
import { ExtendDeadlineSheet } from './ExtendDeadlineSheet';

interface TaskActionsProps {
  overview: TaskOverview;
  now: EpochMs;
}

/** The overflow menu of Task detail. */
export function TaskActions({ overview, now }: TaskActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'deadline' | null>(null);
  const commands = useTaskCommands(overview);

  const { task, summary } = overview;
  const closeSheet = () => setOpenSheet(null);
  const blockedByWork = summary.hasAnyWork ? { disabled: true, description: t('tasks.actions.hasWork') } : {};
  const endAction: MenuAction = {
    icon: 'stop-circle',
    label: t('tasks.end.action'),
    onPress: commands.confirmEnd,
  };
  const actions: MenuAction[] = [
    { icon: 'clock', label: t('tasks.extend.action'), onPress: () => setOpenSheet('deadline') },
    ...(getTaskStatus(task, now) === 'active' ? [endAction] : []),
    {
      icon: 'copy',
      label: t('tasks.actions.publishAgain'),
      onPress: () => navigation.navigate('Publish', { copyTaskId: task.id }),
    },
    { icon: 'download', label: t('tasks.actions.exportCsv'), onPress: commands.exportResults },
    {
      icon: 'bar-chart-2',
      label: t('statistics.classTitle'),
      onPress: () => navigation.navigate('ClassStatistics', { classId: task.classId }),
    },
    {
      ...blockedByWork,
      icon: 'edit-2',
      label: t('tasks.actions.correct'),
      onPress: () => navigation.navigate('Publish', { correctTaskId: task.id }),
    },
    {
      ...blockedByWork,
      icon: 'trash-2',
      label: t('tasks.withdraw.action'),
      destructive: true,
      onPress: commands.confirmWithdrawal,
    },
  ];

  return (
    <>
      <IconButton
        icon="more-vertical"
        label={t('tasks.actions.title')}
        disabled={commands.isPending}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionMenu
        title={t('tasks.actions.title')}
        actions={actions}
        visible={openSheet === 'menu'}
        onClose={closeSheet}
      />
      {openSheet === 'deadline' && <ExtendDeadlineSheet task={task} now={now} onClose={closeSheet} />}
    </>
  );
}
