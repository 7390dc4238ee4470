import type { Translation } from '../translation';
import type { common as source } from '../zh/common';

export const common: Translation<typeof source> = {};
