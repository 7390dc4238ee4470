import { t } from 'i18next';

import type { TimelineEvent } from '../../domain/statistics/timeline';
import { fromShanghaiClock } from '../../domain/time';
import { formatRelativeDate } from '../../i18n/format';
import { flowerTint, solidTint, taskTypeTints, tones, type Tint } from '../../theme/tokens';
import type { IconName } from '../ui/Icon';
import { WORK_STATE_STYLES } from './workStates';

export const EVENT_STYLES: Record<TimelineEvent['kind'], { icon: IconName; tint: Tint }> = {
  opened: WORK_STATE_STYLES.opened,
  practised: { icon: 'activity', tint: tones.info },
  logged: { icon: 'book-open', tint: taskTypeTints.book_reading },
  submitted: { icon: 'check', tint: solidTint },
  reminded: { icon: 'bell', tint: tones.warning },
  reviewed: { icon: 'edit-3', tint: tones.success },
  flower: { icon: 'award', tint: flowerTint },
};

export function describeEvent(event: TimelineEvent): string {
  switch (event.kind) {
    case 'practised':
      return t('live.events.practised', { count: event.takeCount });
    case 'logged':
      return t('live.events.logged', {
        count: event.entry.minutes,
        date: formatRelativeDate(fromShanghaiClock(event.entry.date)),
      });
    case 'submitted':
      return t('live.events.submitted', { attempt: event.attempt.submission.attempt });
    case 'reviewed':
      return t('live.events.reviewed', { attempt: event.report.attempt });
    default:
      return t(`live.events.${event.kind}`);
  }
}
