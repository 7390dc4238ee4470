import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../components/ui/ConfirmProvider';
import { useSnackbar } from '../components/ui/SnackbarProvider';
import { exportCsvFile } from '../device/exportFile';
import { buildTaskCsvRows } from '../domain/statistics/csvRows';
import { toDateKey } from '../domain/time';
import { endTask, withdrawTask } from '../services/taskScheduleService';
import { useSnackbarAction } from './useSnackbarAction';
import type { TaskOverview } from './useTaskSummary';

/** Ends, withdraws and exports one task, with confirmations and feedback. */
export function useTaskCommands({ task, schoolClass, summary }: TaskOverview) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();

  const ending = useSnackbarAction(async () => {
    await endTask(task.id);
    showSnackbar(t('tasks.end.done'));
  });
  const withdrawing = useSnackbarAction(async () => {
    await withdrawTask(task.id);
    showSnackbar(t('tasks.withdraw.done'));
    if (navigation.isFocused()) navigation.goBack();
  });
  const exporting = useSnackbarAction(() =>
    exportCsvFile(
      `${schoolClass.name} ${task.title} ${toDateKey(task.startsAt)}`,
      buildTaskCsvRows(task, summary, Date.now(), t),
    ),
  );

  async function confirmEnd() {
    const count = summary.notSubmitted.length;
    const isConfirmed = await confirm({
      title: t('tasks.end.question'),
      message: count > 0 ? t('tasks.end.message', { count }) : t('tasks.end.messageAllSubmitted'),
      confirmLabel: t('tasks.end.confirm'),
    });
    if (isConfirmed) await ending.run();
  }

  async function confirmWithdrawal() {
    const isConfirmed = await confirm({
      title: t('tasks.withdraw.question', { title: task.title }),
      message: t('tasks.withdraw.message', { className: schoolClass.name }),
      confirmLabel: t('tasks.withdraw.confirm'),
      destructive: true,
    });
    if (isConfirmed) await withdrawing.run();
  }

  return {
    confirmEnd,
    confirmWithdrawal,
    exportResults: exporting.run,
    isPending: ending.isPending || withdrawing.isPending,
  };
}
