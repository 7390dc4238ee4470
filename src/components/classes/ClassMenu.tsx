import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassActions } from '../../hooks/useClassActions';
import { ActionMenu, type MenuAction } from '../ui/ActionMenu';
import { IconButton } from '../ui/IconButton';

interface ClassMenuProps {
  inviteActive: boolean;
  removedCount: number;
  actions: ClassActions;
  onShowRemoved: () => void;
}

/** The header button of Class detail and its menu. */
export function ClassMenu({ inviteActive, removedCount, actions, onShowRemoved }: ClassMenuProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  const menuActions: MenuAction[] = [
    inviteActive
      ? {
          icon: 'lock',
          label: t('classes.invite.close'),
          description: t('classes.invite.closeDescription'),
          onPress: actions.toggleJoining,
        }
      : { icon: 'unlock', label: t('classes.invite.reopen'), onPress: actions.toggleJoining },
    {
      icon: 'refresh-cw',
      label: t('classes.invite.reset'),
      description: t('classes.invite.resetDescription'),
      onPress: actions.resetCode,
    },
    {
      icon: 'user-x',
      label: t('classes.roster.removedTitle'),
      description: t('common.studentCount', { count: removedCount }),
      disabled: removedCount === 0,
      onPress: onShowRemoved,
    },
    { icon: 'trash-2', label: t('classes.detail.delete'), destructive: true, onPress: actions.deleteClass },
  ];

  return (
    <>
      <IconButton icon="settings" label={t('classes.detail.menu')} onPress={() => setIsOpen(true)} />
      <ActionMenu
        visible={isOpen}
        title={t('classes.detail.menu')}
        actions={menuActions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
