import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { useTaskHeader } from '../../hooks/useTaskHeader';
import type { Live } from '../../services/live';
import { classTints, space } from '../../theme/tokens';
import { ChipGroup } from '../ui/ChipGroup';
import { Screen } from '../ui/Screen';
import { formatSchedule } from './formatSchedule';
import { LiveBadge } from './LiveBadge';

interface TaskScreenProps extends Pick<
  ComponentProps<typeof Screen>,
  'actions' | 'footer' | 'fab' | 'children'
> {
  taskId: string;
  /** The data whose freshness the header reports. */
  live: Live<unknown>;
  onSwitchTask: (taskId: string) => void;
}

/** The frame of the screens about one task: its title, schedule, connection state and class switch. */
export function TaskScreen({ taskId, live, onSwitchTask, actions, ...screenProps }: TaskScreenProps) {
  const { t } = useTranslation();
  const now = useNow();
  const { task, schoolClass, batch } = useTaskHeader(taskId);
  const classOptions = batch.map((item) => ({
    value: item.taskId,
    label: item.schoolClass.name,
    tint: classTints[item.schoolClass.color],
  }));
  const hasClassSwitch = classOptions.length > 1;
  const subtitleParts = [!hasClassSwitch && schoolClass?.name, task && formatSchedule(task, now)];

  return (
    <Screen
      {...screenProps}
      scroll={false}
      title={task?.title ?? t('tasks.title')}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      classColor={schoolClass?.color}
      headerContent={
        hasClassSwitch && (
          <ChipGroup
            scroll
            label={t('live.classSwitch')}
            options={classOptions}
            value={taskId}
            onChange={onSwitchTask}
          />
        )
      }
      actions={
        <>
          <View role="status" style={[styles.badge, !actions && styles.lastBadge]}>
            <LiveBadge live={live} />
          </View>
          {actions}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: 116 },
  lastBadge: { marginRight: space.md },
});
