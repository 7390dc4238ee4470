import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../components/ui/SnackbarProvider';
import type { Student } from '../domain/entities';
import { toAppError } from '../domain/errors';
import { formatError } from '../i18n/format';
import { setStudentRemoved } from '../services/classService';

/** Does not use `useAction`, which would drop a call for one student while another's is pending. */
export function useStudentRemoval() {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();

  async function restoreStudent({ id, name }: Student): Promise<void> {
    try {
      await setStudentRemoved(id, false);
      showSnackbar(t('classes.roster.restored', { name }));
    } catch (error) {
      const isNameTaken = toAppError(error).code === 'name-taken';
      showSnackbar(isNameTaken ? t('classes.roster.restoreNameTaken', { name }) : formatError(error));
    }
  }

  async function removeStudent(student: Student): Promise<void> {
    try {
      await setStudentRemoved(student.id, true);
      showSnackbar(t('classes.roster.removed', { name: student.name }), {
        onUndo: () => restoreStudent(student),
      });
    } catch (error) {
      showSnackbar(formatError(error));
    }
  }

  return { removeStudent, restoreStudent };
}
