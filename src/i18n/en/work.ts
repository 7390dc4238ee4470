import type { Translation } from '../translation';
import type { work as source } from '../zh/work';

export const work: Translation<typeof source> = {};
