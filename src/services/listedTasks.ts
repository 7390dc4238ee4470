import type { Task } from '../domain/entities';
import { createStore } from './store';

/** The tasks that My tasks lists. Task do falls back on them, because an unopened task has no mirrored document. */
export const listedTaskStore = createStore<readonly Task[]>([]);
