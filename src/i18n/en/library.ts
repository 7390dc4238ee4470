import type { Translation } from '../translation';
import type { library as source } from '../zh/library';

export const library: Translation<typeof source> = {};
