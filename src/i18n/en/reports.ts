import type { Translation } from '../translation';
import type { reports as source } from '../zh/reports';

export const reports: Translation<typeof source> = {};
