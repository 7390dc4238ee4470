import { useTranslation } from 'react-i18next';

import type { Action } from '../../hooks/useAction';
import { useSnackbarAction } from '../../hooks/useSnackbarAction';
import type { WorkRecord } from '../../services/queue/schema';
import { discardRecord } from '../../services/workService';
import { useConfirm } from '../ui/ConfirmProvider';

/** Deletes `record` after a confirmation. There is no undo, because its files are deleted too. */
export function useDiscardRecord(record: WorkRecord): Action<[], void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return useSnackbarAction(async () => {
    const isConfirmed = await confirm({
      title: t('work.queue.discardTitle'),
      message: t('work.queue.discardMessage'),
      confirmLabel: t('common.actions.delete'),
      destructive: true,
    });
    if (isConfirmed) await discardRecord(record);
  });
}
