import type { Translation } from '../translation';
import type { auth as source } from '../zh/auth';

export const auth: Translation<typeof source> = {};
