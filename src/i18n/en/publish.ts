import type { Translation } from '../translation';
import type { publish as source } from '../zh/publish';

export const publish: Translation<typeof source> = {};
