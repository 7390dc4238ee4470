import type { Translation } from '../translation';
import type { join as source } from '../zh/join';

export const join: Translation<typeof source> = {};
