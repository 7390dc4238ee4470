import { useTranslation } from 'react-i18next';

import { buildJoinLink } from '../../domain/links';
import { useSnackbarAction } from '../../hooks/useSnackbarAction';
import { openLink } from '../../services/linkService';
import { signOut } from '../../services/signOutService';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

interface TeacherJoinNoticeProps {
  /** Stays pending for the next account that signs in. */
  code: string;
  onClose: () => void;
}

export function TeacherJoinNotice({ code, onClose }: TeacherJoinNoticeProps) {
  const { t } = useTranslation();
  const switchAction = useSnackbarAction(async () => {
    await signOut();
    openLink(buildJoinLink(code));
  });

  const footer = (
    <>
      <Button label={t('common.actions.gotIt')} onPress={onClose} />
      <Button
        variant="text"
        label={t('join.teacherAccount.switchAccount')}
        loading={switchAction.isPending}
        onPress={switchAction.run}
      />
    </>
  );

  return (
    <Screen title={t('join.title')} footer={footer}>
      <EmptyState
        drawing="students"
        title={t('join.teacherAccount.title')}
        message={t('join.teacherAccount.message')}
      />
    </Screen>
  );
}
