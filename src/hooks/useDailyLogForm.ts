import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../components/ui/SnackbarProvider';
import { formatLogDate } from '../components/work/taskLabels';
import type { Assignment } from '../domain/assignments';
import { requestSchemas } from '../domain/calls';
import type { BookTask } from '../domain/entities';
import { listOpenLogDates } from '../domain/readingCalendar';
import { toDateKey, type DateKey, type EpochMs } from '../domain/time';
import { enqueueLog, type LogInput } from '../services/workService';
import { createFormResolver } from './formResolver';
import type { DailyLog } from './useDailyLogs';
import { useDiscardGuard } from './useDiscardGuard';
import { useSnackbarAction } from './useSnackbarAction';

type LogValues = Omit<LogInput, 'date'>;

export interface DailyLogForm {
  control: Control<LogValues>;
  /** Ascending. Empty unless the task is active. */
  openDates: DateKey[];
  date: DateKey;
  selectDate: (date: DateKey) => void;
  /** Whether `date` already has a log. */
  isLogged: boolean;
  /** False once today is logged, until a date is selected again. */
  isExpanded: boolean;
  hasUnsavedNote: boolean;
  saveLog: () => void;
}

const resolver = createFormResolver(requestSchemas.saveReadingLog.pick({ minutes: true, note: true }));

/** The form of one day's log. Unsaved input is kept when the date changes. */
export function useDailyLogForm(
  assignment: Assignment<BookTask>,
  logs: DailyLog[],
  now: EpochMs,
): DailyLogForm {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [selectedDate, selectDate] = useState<DateKey | null>(null);
  const openDates = listOpenLogDates(assignment.task, now);
  const date = openDates.find((openDate) => openDate === selectedDate) ?? toDateKey(now);
  const log = logs.find((candidate) => candidate.date === date);

  const { control, handleSubmit, reset, formState } = useForm<LogValues>({
    resolver,
    values: { minutes: log?.minutes ?? assignment.task.dailyMinutes, note: log?.note ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  const hasUnsavedNote = formState.dirtyFields.note === true;
  useDiscardGuard(hasUnsavedNote);

  const save = useSnackbarAction(async (values: LogValues) => {
    await enqueueLog(assignment, { ...values, date });
    reset(undefined, { keepDirtyValues: false });
    selectDate(null);
    showSnackbar(t('work.book.logSaved', { date: formatLogDate(date) }));
  });

  return {
    control,
    openDates,
    date,
    selectDate,
    isLogged: log !== undefined,
    isExpanded: selectedDate !== null || log === undefined,
    hasUnsavedNote,
    saveLog: handleSubmit(save.run),
  };
}
