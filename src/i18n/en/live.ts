import type { Translation } from '../translation';
import type { live as source } from '../zh/live';

export const live: Translation<typeof source> = {};
