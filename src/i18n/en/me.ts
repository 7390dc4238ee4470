import type { Translation } from '../translation';
import type { me as source } from '../zh/me';

export const me: Translation<typeof source> = {};
