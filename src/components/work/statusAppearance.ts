import { t, type ParseKeys } from 'i18next';

import { AppError, type ErrorCode } from '../../domain/errors';
import { LIMITS } from '../../domain/limits';
import type { WorkStatus } from '../../domain/workStatus';
import { formatError } from '../../i18n/format';
import type { Tone } from '../../theme/tokens';
import type { IconName } from '../ui/Icon';

const STATUS_APPEARANCES = {
  todo: { labelKey: 'work.statuses.todo', icon: 'circle', tone: 'neutral' },
  missed: { labelKey: 'work.statuses.missed', icon: 'minus-circle', tone: 'neutral' },
  draft: { labelKey: 'work.statuses.draft', icon: 'edit-3', tone: 'warning' },
  saved: { labelKey: 'work.statuses.saved', icon: 'smartphone', tone: 'info' },
  uploading: { labelKey: 'work.statuses.uploading', icon: 'upload-cloud', tone: 'info' },
  refused: { labelKey: 'work.statuses.refused', icon: 'alert-circle', tone: 'danger' },
  revised: { labelKey: 'work.statuses.revised', icon: 'edit', tone: 'warning' },
  scoring: { labelKey: 'common.scoring', icon: 'loader', tone: 'info' },
  delayed: { labelKey: 'common.scoringDelayed', icon: 'clock', tone: 'warning' },
  needsTeacher: { labelKey: 'work.statuses.needsTeacher', icon: 'user', tone: 'warning' },
  provisional: { labelKey: 'reports.provisional', icon: 'trending-up', tone: 'info' },
  scored: { labelKey: 'work.statuses.scored', icon: 'check', tone: 'success' },
} as const satisfies Record<
  WorkStatus['kind'] | 'revised',
  { labelKey: ParseKeys; icon: IconName; tone: Tone }
>;

export function getStatusAppearance(status: WorkStatus) {
  const isRevised = status.kind === 'refused' && status.code === 'task-revised';
  return STATUS_APPEARANCES[isRevised ? 'revised' : status.kind];
}

/** Tells the parent why the server refused queued work, and what happens to it next. */
export function formatRefusal(code: ErrorCode): string {
  switch (code) {
    case 'task-ended':
      return t('work.refusals.ended');
    case 'task-revised':
      return t('work.refusals.revised');
    case 'not-found':
      return t('work.refusals.withdrawn');
    case 'family-removed':
    case 'forbidden':
      return t('work.refusals.removed');
    case 'attempts-exhausted':
      return formatError(new AppError(code, { max: LIMITS.maxAttempts }));
    default:
      return formatError(new AppError(code));
  }
}
