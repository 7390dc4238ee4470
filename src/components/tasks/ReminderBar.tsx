import { useTranslation } from 'react-i18next';

import { getNextReminderTime } from '../../domain/reminders';
import type { EpochMs } from '../../domain/time';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useReminder } from '../../hooks/useReminder';
import type { TaskOverview } from '../../hooks/useTaskSummary';
import { formatShortTime } from '../../i18n/format';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface ReminderBarProps {
  overview: TaskOverview;
  selectedIds: readonly string[];
  now: EpochMs;
  onSent: () => void;
}

/** Reminds the selected students, or everyone without a submission when none is selected. */
export function ReminderBar({ overview, selectedIds, now, onSent }: ReminderBarProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { remindFamilies, isPending } = useReminder(overview.task.id);

  const students = overview.summary.notSubmitted.map((work) => work.student);
  const selectedStudents = students.filter((student) => selectedIds.includes(student.id));
  const hasSelection = selectedStudents.length > 0;
  const nextAllowedAt = getNextReminderTime(overview.reminders, now);
  const isBlocked = nextAllowedAt !== null || !isOnline;

  async function sendReminder() {
    if (await remindFamilies(hasSelection ? selectedStudents : students)) onSent();
  }

  return (
    <>
      <Button
        icon="bell"
        label={
          hasSelection
            ? t('live.reminders.selected', { count: selectedStudents.length })
            : t('live.reminders.all')
        }
        loading={isPending}
        disabled={isBlocked}
        onPress={sendReminder}
      />
      {isBlocked && (
        <Text variant="small" secondary centered>
          {nextAllowedAt === null
            ? t('live.reminders.offline')
            : t('live.reminders.nextAllowed', { time: formatShortTime(nextAllowedAt, now) })}
        </Text>
      )}
    </>
  );
}
