import type { Translation } from '../translation';
import type { handwriting as source } from '../zh/handwriting';

export const handwriting: Translation<typeof source> = {};
