import type { Translation } from '../translation';
import type { tasks as source } from '../zh/tasks';

export const tasks: Translation<typeof source> = {};
