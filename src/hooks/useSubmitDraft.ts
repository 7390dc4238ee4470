import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../components/ui/ConfirmProvider';
import { useSnackbar } from '../components/ui/SnackbarProvider';
import { createRequestId } from '../device/ids';
import type { TaskContent } from '../domain/calls/tasks';
import type { Task } from '../domain/entities';
import { hasEnoughKeyTerms } from '../domain/taskContent';
import type { EpochMs } from '../domain/time';
import { formatError } from '../i18n/format';
import { addPinyin, correctTasks, publishTasks, type TaskDefinition } from '../services/publishService';
import { useAction, type Action } from './useAction';
import type { DraftEditor } from './useDraft';
import type { PublishSetup } from './usePublishSetup';

/** Publishes or corrects the validated draft, then leaves the screen. After a failure the draft is kept. */
export function useSubmitDraft(
  { classes, batchTasks }: PublishSetup,
  { draft, updateDraft, deleteSavedDraft }: DraftEditor,
): Action<[content: TaskContent, deadline: EpochMs], void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();

  async function confirmKeyTerms(content: TaskContent): Promise<boolean> {
    if (content.type !== 'book_reading' || hasEnoughKeyTerms(content.keyTerms)) return true;
    return confirm({
      title: t('publish.book.fewTermsTitle'),
      message: t('publish.book.fewTermsMessage'),
      confirmLabel: t('publish.book.continueWithoutTerms'),
      cancelLabel: t('publish.book.addTerms'),
    });
  }

  async function submitNewTasks(definition: TaskDefinition) {
    await publishTasks(definition, draft.classIds);
    showSnackbar(t('publish.published', { count: draft.classIds.length }));
    if (navigation.isFocused()) navigation.navigate('TeacherTabs', { screen: 'Tasks' }, { pop: true });
  }

  async function submitCorrection(definition: TaskDefinition, tasks: Task[]) {
    const selectedTasks = tasks.filter((task) => draft.classIds.includes(task.classId));
    const failures = await correctTasks(definition, selectedTasks);
    const failedClasses = classes.filter(({ id }) => failures.some(({ task }) => task.classId === id));
    const classNames = failedClasses.map(({ name }) => name).join(t('classes.nameSeparator'));
    showSnackbar(
      failures[0]
        ? t('publish.partlyCorrected', { classNames, reason: formatError(failures[0].error) })
        : t('publish.corrected'),
    );
    if (navigation.isFocused()) navigation.goBack();
  }

  return useAction(async (content, deadline) => {
    if (!(await confirmKeyTerms(content))) return;
    const requestId = draft.requestId ?? createRequestId();
    // The default deadline moves with the clock, so it is stored for a retry to send the same one.
    updateDraft({ requestId, deadline });
    const definition = {
      requestId,
      content: await addPinyin(content, draft),
      startsAt: draft.startsAt,
      deadline,
    };
    await (batchTasks ? submitCorrection(definition, batchTasks) : submitNewTasks(definition));
    deleteSavedDraft();
  });
}
