import type { Translation } from '../translation';
import type { classes as source } from '../zh/classes';

export const classes: Translation<typeof source> = {};
