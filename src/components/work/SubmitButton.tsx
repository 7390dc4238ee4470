import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useHasSeveralChildren } from '../../hooks/useChildren';
import { useSnackbarAction } from '../../hooks/useSnackbarAction';
import { enqueueRecord } from '../../services/workService';
import { Button } from '../ui/Button';
import { useConfirm } from '../ui/ConfirmProvider';
import type { TaskViewProps } from './taskViewProps';

interface SubmitButtonProps extends Omit<TaskViewProps, 'now'> {
  style?: StyleProp<ViewStyle>;
}

/** Queues the draft. It is disabled while there is none. */
export function SubmitButton({ assignment, work, style }: SubmitButtonProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { name } = assignment.student;
  const label = useHasSeveralChildren() ? t('work.submit.labelWithName', { name }) : t('work.submit.label');

  const submit = useSnackbarAction(async () => {
    const isConfirmed =
      work.attemptCount === 0 ||
      (await confirm({
        title: t('work.submit.replaceTitle'),
        message: t('work.submit.replaceMessage'),
        confirmLabel: t('work.submit.replaceConfirm'),
      }));
    if (isConfirmed && work.local) await enqueueRecord(work.local.record);
  });

  return (
    <Button
      size="large"
      icon="send"
      label={label}
      disabled={!work.local}
      onPress={submit.run}
      style={style}
    />
  );
}
