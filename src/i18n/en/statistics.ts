import type { Translation } from '../translation';
import type { statistics as source } from '../zh/statistics';

export const statistics: Translation<typeof source> = {};
