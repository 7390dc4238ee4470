import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../components/ui/ConfirmProvider';
import { useSnackbar } from '../components/ui/SnackbarProvider';
import { exportCsvFile } from '../device/exportFile';
import type { SchoolClass, Student } from '../domain/entities';
import { toAppError } from '../domain/errors';
import { toDateKey } from '../domain/time';
import { formatError } from '../i18n/format';
import { deleteClass, resetInviteCode, setInviteActive } from '../services/classService';
import { useSnackbarAction } from './useSnackbarAction';

export type ClassActions = ReturnType<typeof useClassActions>;

/** The commands on a whole class, each with its confirmation and feedback. */
export function useClassActions(
  schoolClass: SchoolClass,
  activeStudents: Student[],
  onDeleteStart: () => void,
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const { id: classId, name: className, inviteActive } = schoolClass;

  function openTasks() {
    navigation.dispatch(StackActions.popTo('TeacherTabs', { screen: 'Tasks', params: { classId } }));
  }

  const resetAction = useSnackbarAction(async () => {
    const isConfirmed = await confirm({
      title: t('classes.invite.resetTitle'),
      message: t('classes.invite.resetMessage'),
      confirmLabel: t('classes.invite.resetConfirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const { inviteCode } = await resetInviteCode(classId);
    showSnackbar(t('classes.invite.resetDone', { code: inviteCode }));
  });

  const toggleAction = useSnackbarAction(async () => {
    await setInviteActive(classId, !inviteActive);
    showSnackbar(t(inviteActive ? 'classes.invite.closed' : 'classes.invite.reopened'));
  });

  const exportAction = useSnackbarAction(() =>
    exportCsvFile(t('classes.roster.exportTitle', { className }), [
      [
        t('classes.roster.columns.name'),
        t('classes.roster.columns.flowers'),
        t('classes.roster.columns.joinedAt'),
      ],
      ...activeStudents.map((student) => [student.name, student.flowersTotal, toDateKey(student.joinedAt)]),
    ]),
  );

  async function showBlockingTasks(error: unknown) {
    const shouldOpenTasks = await confirm({
      title: t('classes.detail.deleteBlockedTitle'),
      message: formatError(error),
      confirmLabel: t('classes.detail.viewTasks'),
    });
    if (shouldOpenTasks) openTasks();
  }

  const deleteAction = useSnackbarAction(async () => {
    const isConfirmed = await confirm({
      title: t('classes.detail.deleteTitle', { className }),
      message: t('classes.detail.deleteMessage', { count: activeStudents.length }),
      confirmLabel: t('common.actions.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    onDeleteStart();
    try {
      await deleteClass(classId);
    } catch (error) {
      if (toAppError(error).code !== 'class-has-active-tasks') throw error;
      await showBlockingTasks(error);
      return;
    }
    showSnackbar(t('classes.detail.deleted', { className }));
    navigation.dispatch(StackActions.popTo('TeacherTabs'));
  });

  return {
    openTasks,
    resetCode: resetAction.run,
    toggleJoining: toggleAction.run,
    exportRoster: exportAction.run,
    deleteClass: deleteAction.run,
  };
}
