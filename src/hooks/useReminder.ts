import { useTranslation } from 'react-i18next';

import { useConfirm } from '../components/ui/ConfirmProvider';
import { useSnackbar } from '../components/ui/SnackbarProvider';
import { MINUTE_MS } from '../domain/durations';
import type { Student } from '../domain/entities';
import { LIMITS } from '../domain/limits';
import { remindStudents } from '../services/reminderService';
import { useSnackbarAction } from './useSnackbarAction';

interface ReminderAction {
  /** Asks for confirmation, then sends one reminder. Resolves to whether it was sent. */
  remindFamilies: (students: readonly Student[]) => Promise<boolean>;
  isPending: boolean;
}

export function useReminder(taskId: string): ReminderAction {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const sending = useSnackbarAction(async (studentIds: string[]) => {
    const { remindedCount } = await remindStudents(taskId, studentIds);
    showSnackbar(t('live.reminders.sent', { count: remindedCount }));
  });

  async function remindFamilies(students: readonly Student[]) {
    const isConfirmed = await confirm({
      title:
        students.length === 1
          ? t('live.reminders.questionForStudent', { name: students[0]?.name })
          : t('live.reminders.question', { count: students.length }),
      message: t('live.reminders.message', { minutes: LIMITS.reminderIntervalMs / MINUTE_MS }),
      confirmLabel: t('live.reminders.confirm'),
    });
    if (!isConfirmed) return false;
    const result = await sending.run(students.map((student) => student.id));
    return result.ok;
  }

  return { remindFamilies, isPending: sending.isPending };
}
