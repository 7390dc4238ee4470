import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../components/ui/ConfirmProvider';

/** Asks for confirmation before the screen closes while `hasUnsavedInput` is true. */
export function useDiscardGuard(hasUnsavedInput: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const isConfirmed = await confirm({
      title: t('me.discard.title'),
      message: t('me.discard.message'),
      confirmLabel: t('me.discard.confirm'),
      cancelLabel: t('me.discard.cancel'),
      destructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
