import type { Translation } from '../translation';
import type { time as source } from '../zh/time';

export const time: Translation<typeof source> = {
  today: 'today',
  yesterday: 'yesterday',
  tomorrow: 'tomorrow',
  datePattern: 'D MMM',
  dateWithYearPattern: 'D MMM YYYY',
};
