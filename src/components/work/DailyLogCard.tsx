import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../domain/limits';
import type { DailyLogForm } from '../../hooks/useDailyLogForm';
import type { DailyLog } from '../../hooks/useDailyLogs';
import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/ChipGroup';
import { FormTextField } from '../ui/FormTextField';
import { Stepper } from '../ui/Stepper';
import { formatLogDate } from './taskLabels';

const MINUTE_STEP = 5;
/** The shortcuts, as multiples of the daily target. */
const SHORTCUT_FACTORS = [0.5, 1, 1.5];

interface DailyLogCardProps {
  form: DailyLogForm;
  logs: DailyLog[];
  dailyMinutes: number;
}

function listMinuteShortcuts(dailyMinutes: number): number[] {
  const roundToStep = (minutes: number) => Math.round(minutes / MINUTE_STEP) * MINUTE_STEP;
  return [
    ...new Set(
      SHORTCUT_FACTORS.map((factor) => (factor === 1 ? dailyMinutes : roundToStep(dailyMinutes * factor))),
    ),
  ];
}

export function DailyLogCard({ form, logs, dailyMinutes }: DailyLogCardProps) {
  const { t } = useTranslation();
  const { field: minutes } = useController({ control: form.control, name: 'minutes' });
  return (
    <Card title={t('work.book.logTitle', { date: formatLogDate(form.date) })}>
      {form.openDates.length > 1 && (
        <ChipGroup
          label={t('work.book.date')}
          value={form.date}
          onChange={form.selectDate}
          options={[...form.openDates].reverse().map((date) => ({
            value: date,
            label: formatLogDate(date),
            icon: logs.some((log) => log.date === date) ? 'check' : undefined,
          }))}
        />
      )}
      <Stepper
        {...LIMITS.loggedMinutes}
        label={t('work.book.minutes')}
        unit={t('work.book.minuteUnit')}
        step={MINUTE_STEP}
        value={minutes.value}
        onChange={minutes.onChange}
      />
      <ChipGroup
        label={t('work.book.minuteShortcuts')}
        value={minutes.value}
        onChange={minutes.onChange}
        options={listMinuteShortcuts(dailyMinutes).map((count) => ({
          value: count,
          label: t('common.minuteCount', { count }),
        }))}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t('work.book.note')}
        placeholder={t('work.book.notePlaceholder')}
        counterMax={LIMITS.maxLogNoteLength}
        returnKeyType="done"
        onSubmitEditing={() => form.saveLog()}
      />
    </Card>
  );
}
