import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BoardState } from '../../domain/statistics/board';
import { isSameWork, isSubmittedWork, type StudentWork } from '../../domain/statistics/studentWork';
import { useReminder } from '../../hooks/useReminder';
import { formatShortTime } from '../../i18n/format';
import { layout } from '../../theme/layout';
import { Badge } from '../ui/Badge';
import { Checkbox } from '../ui/Checkbox';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { WorkStateBadge } from './WorkStateBadge';

interface NotSubmittedRowProps {
  taskId: string;
  /** Has a submission when the student submitted after the row was listed. The row then says so. */
  work: StudentWork;
  state: BoardState;
  canRemind: boolean;
  isSelected: boolean;
  /** Must keep its identity between renders. */
  onSelect: (studentId: string, isSelected: boolean) => void;
}

export const NotSubmittedRow = memo(
  function NotSubmittedRow({ taskId, work, state, canRemind, isSelected, onSelect }: NotSubmittedRowProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { remindFamilies, isPending } = useReminder(taskId);
    const { student, progress, readingLog } = work;
    const hasSubmitted = isSubmittedWork(work);
    const isDisabled = !canRemind || hasSubmitted;
    const details = [
      readingLog && t('live.list.loggedDayCount', { count: readingLog.entries.length }),
      progress?.takeCount && t('live.list.takeCount', { count: progress.takeCount }),
      progress?.remindedAt && t('live.list.remindedAt', { time: formatShortTime(progress.remindedAt) }),
    ];

    return (
      <ListRow
        testID="not-submitted-row"
        title={student.name}
        onPress={() => navigation.navigate('StudentTimeline', { taskId, studentId: student.id })}
        leadingAction={
          <Checkbox
            hideLabel
            label={t('live.reminders.select', { name: student.name })}
            checked={isSelected && !hasSubmitted}
            disabled={isDisabled}
            onChange={(checked) => onSelect(student.id, checked)}
          />
        }
        action={
          <IconButton
            icon="bell"
            variant="tinted"
            label={t('live.reminders.one', { name: student.name })}
            disabled={isDisabled || isPending}
            onPress={() => void remindFamilies([student])}
          />
        }
      >
        <View style={layout.row}>
          {hasSubmitted ? (
            <Badge tone="success" icon="check" label={t('live.list.justSubmitted')} />
          ) : (
            <WorkStateBadge state={state} />
          )}
          <Text variant="caption" secondary numberOfLines={1} style={layout.fill}>
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
      </ListRow>
    );
  },
  (previous, next) =>
    previous.taskId === next.taskId &&
    previous.state === next.state &&
    previous.canRemind === next.canRemind &&
    previous.isSelected === next.isSelected &&
    isSameWork(previous.work, next.work),
);
