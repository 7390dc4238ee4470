import { useTranslation } from 'react-i18next';

import type { AppError } from '../../domain/errors';
import { LIMITS } from '../../domain/limits';
import type { Draft } from '../../domain/publish/draft';
import { getDeadline, getDefaultScheduledStart, listDeadlineShortcuts } from '../../domain/publish/schedule';
import { listRequiredDates } from '../../domain/taskSchedule';
import type { EpochMs } from '../../domain/time';
import { formatError } from '../../i18n/format';
import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/ChipGroup';
import { DateTimeField } from '../ui/DateTimeField';
import { Field } from '../ui/Field';

interface ScheduleCardProps {
  draft: Draft;
  now: EpochMs;
  deadlineError: AppError | null;
  onChange: (changes: Partial<Draft>) => void;
}

export function ScheduleCard({ draft, now, deadlineError, onChange }: ScheduleCardProps) {
  const { t } = useTranslation();
  const deadline = getDeadline(draft, now);
  const pickerRange = { minimum: now, maximum: now + LIMITS.maxDeadlineAheadMs };
  const readingDayCount =
    draft.type === 'book_reading' && !deadlineError
      ? listRequiredDates({ startsAt: draft.startsAt ?? now, deadline, endedAt: null }).length
      : null;
  return (
    <Card>
      <DateTimeField
        {...pickerRange}
        label={t('publish.schedule.deadline')}
        value={deadline}
        onChange={(value) => onChange({ deadline: value })}
        hint={
          readingDayCount === null ? undefined : t('publish.schedule.readingDays', { count: readingDayCount })
        }
        error={deadlineError && formatError(deadlineError)}
      />
      <ChipGroup
        label={t('publish.schedule.shortcutGroup')}
        options={listDeadlineShortcuts(draft, now).map((shortcut) => ({
          value: shortcut.deadline,
          label: t(`publish.schedule.shortcuts.${shortcut.name}`),
        }))}
        value={deadline}
        onChange={(value) => onChange({ deadline: value })}
      />
      <Field label={t('publish.schedule.start')}>
        <ChipGroup
          label={t('publish.schedule.start')}
          options={(['now', 'later'] as const).map((value) => ({
            value,
            label: t(`publish.schedule.${value}`),
          }))}
          value={draft.startsAt === null ? 'now' : 'later'}
          onChange={(value) =>
            onChange({ startsAt: value === 'now' ? null : (draft.startsAt ?? getDefaultScheduledStart(now)) })
          }
        />
      </Field>
      {draft.startsAt !== null && (
        <DateTimeField
          {...pickerRange}
          label={t('publish.schedule.startTime')}
          value={draft.startsAt}
          onChange={(startsAt) => onChange({ startsAt })}
        />
      )}
    </Card>
  );
}
