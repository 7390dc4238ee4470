import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listExtensionShortcuts, validateExtension } from '../../domain/deadlineExtension';
import type { Task } from '../../domain/entities';
import { getTaskStatus } from '../../domain/taskSchedule';
import type { EpochMs } from '../../domain/time';
import { useAction } from '../../hooks/useAction';
import { formatDateTime, formatError } from '../../i18n/format';
import { extendDeadline } from '../../services/taskScheduleService';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/ChipGroup';
import { DateTimeField } from '../ui/DateTimeField';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Notice } from '../ui/Notice';
import { useSnackbar } from '../ui/SnackbarProvider';
import { Text } from '../ui/Text';
import { formatSchedule } from './formatSchedule';

interface ExtendDeadlineSheetProps {
  task: Task;
  now: EpochMs;
  onClose: () => void;
}

export function ExtendDeadlineSheet({ task, now, onClose }: ExtendDeadlineSheetProps) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const shortcuts = listExtensionShortcuts(task, now);
  const [deadline, setDeadline] = useState(shortcuts[0] ?? task.deadline);
  const deadlineError = validateExtension(task, deadline, now);
  const saving = useAction(async () => {
    await extendDeadline(task.id, deadline);
    onClose();
    showSnackbar(t('tasks.extend.done', { time: formatDateTime(deadline) }));
  });

  return (
    <BottomSheet
      visible
      title={t('tasks.extend.action')}
      onClose={onClose}
      footer={
        <Button
          label={t('tasks.extend.confirm')}
          disabled={deadlineError !== null}
          loading={saving.isPending}
          onPress={saving.run}
        />
      }
    >
      <Text variant="small" secondary>
        {formatSchedule(task, now)}
      </Text>
      <DateTimeField
        label={t('tasks.extend.field')}
        value={deadline}
        onChange={setDeadline}
        error={deadlineError ? formatError(deadlineError) : undefined}
      />
      <ChipGroup
        label={t('tasks.extend.shortcuts')}
        options={shortcuts.map((time) => ({ value: time, label: formatDateTime(time, now) }))}
        value={deadline}
        onChange={setDeadline}
      />
      {getTaskStatus(task, now) === 'ended' && <Notice tone="info" message={t('tasks.extend.reopens')} />}
      <ErrorNotice error={saving.error} />
    </BottomSheet>
  );
}
