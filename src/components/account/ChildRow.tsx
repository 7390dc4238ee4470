import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Student } from '../../domain/entities';
import { useSnackbarAction } from '../../hooks/useSnackbarAction';
import { withdrawChild } from '../../services/accountService';
import { selectChild } from '../../services/selectedChild';
import { classTints, colors, tones } from '../../theme/tokens';
import { ActionMenu } from '../ui/ActionMenu';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { useConfirm } from '../ui/ConfirmProvider';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { useSnackbar } from '../ui/SnackbarProvider';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';

export function ChildRow({ student, isSelected }: { student: Student; isSelected: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { name, className, removed } = student;

  function openChildTab(screen: 'MyTasks' | 'Results') {
    selectChild(student.id);
    navigation.navigate('ParentTabs', { screen });
  }

  const withdrawAction = useSnackbarAction(async () => {
    const isConfirmed = await confirm({
      title: t('me.children.withdrawTitle', { name, className }),
      message: t('me.children.withdrawMessage', { name }),
      confirmLabel: t('me.children.withdrawConfirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await withdrawChild(student.parentUserId, student.id);
    showSnackbar(t('me.children.withdrawn', { name, className }));
  });

  return (
    <>
      <ListRow
        flat
        testID="child-row"
        title={name}
        subtitle={className}
        leading={
          <Avatar name={name} tint={removed ? tones.neutral : classTints[student.classColor]} size={40} />
        }
        trailing={isSelected && <Badge tone="success" label={t('me.children.selected')} />}
        action={
          withdrawAction.isPending ? (
            <Spinner label={t('common.loading')} />
          ) : (
            <IconButton
              icon="more-vertical"
              label={t('me.children.manage', { name, className })}
              onPress={() => setIsMenuOpen(true)}
            />
          )
        }
        onPress={() => openChildTab(removed ? 'Results' : 'MyTasks')}
      >
        {removed && (
          <Text variant="small" color={colors.warning}>
            {t('me.children.removed')}
          </Text>
        )}
      </ListRow>
      <ActionMenu
        visible={isMenuOpen}
        title={`${name} · ${className}`}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          { icon: 'award', label: t('me.children.viewResults'), onPress: () => openChildTab('Results') },
          {
            icon: 'user-minus',
            label: t('me.children.withdraw'),
            destructive: true,
            onPress: withdrawAction.run,
          },
        ]}
      />
    </>
  );
}
