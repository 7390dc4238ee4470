import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ParsedRequest } from '../../domain/calls';
import { classRequests } from '../../domain/calls/classes';
import type { Student } from '../../domain/entities';
import { LIMITS } from '../../domain/limits';
import { createFormResolver } from '../../hooks/formResolver';
import { useAction } from '../../hooks/useAction';
import { formatError } from '../../i18n/format';
import { renameStudent } from '../../services/classService';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { useSnackbar } from '../ui/SnackbarProvider';

const resolver = createFormResolver(classRequests.renameStudent);

interface RenameStudentSheetProps {
  student: Student;
  /** Prefills the field in place of the current name. */
  suggestedName?: string | null;
  onClose: () => void;
}

export function RenameStudentSheet({ student, suggestedName, onClose }: RenameStudentSheetProps) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: { studentId: student.id, name: suggestedName ?? student.name },
  });

  const renameAction = useAction(async ({ studentId, name }: ParsedRequest<'renameStudent'>) => {
    await renameStudent(studentId, name);
    showSnackbar(t('classes.roster.renamed', { name }));
    onClose();
  });
  const submitForm = handleSubmit(renameAction.run);

  return (
    <BottomSheet
      visible
      title={t('classes.roster.renameTitle', { name: student.name })}
      footer={
        <Button label={t('common.actions.save')} loading={renameAction.isPending} onPress={submitForm} />
      }
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('classes.roster.name')}
        hint={t('classes.roster.renameHint')}
        error={renameAction.error && formatError(renameAction.error)}
        counterMax={LIMITS.childNameLength.max}
        onChange={renameAction.clearError}
        onSubmitEditing={submitForm}
      />
    </BottomSheet>
  );
}
