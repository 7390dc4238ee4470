import { useTranslation } from 'react-i18next';

import { useSnackbarAction } from '../../hooks/useSnackbarAction';
import { setFlowers } from '../../services/flowerService';
import { Button } from '../ui/Button';
import { useSnackbar } from '../ui/SnackbarProvider';

interface ExcellentFlowersButtonProps {
  taskId: string;
  /** The students in the excellent band who have no flower yet. */
  studentIds: string[];
}

export function ExcellentFlowersButton({ taskId, studentIds }: ExcellentFlowersButtonProps) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const undoing = useSnackbarAction(() => setFlowers(taskId, studentIds, false));
  const giving = useSnackbarAction(async () => {
    await setFlowers(taskId, studentIds, true);
    showSnackbar(t('live.flowers.given', { count: studentIds.length }), { onUndo: undoing.run });
  });
  return (
    <Button
      variant="secondary"
      icon="award"
      label={t('live.flowers.giveToExcellent', { count: studentIds.length })}
      loading={giving.isPending}
      onPress={giving.run}
    />
  );
}
