import { createStore } from './store';

/** The student id that My tasks and Results show. Null means all children. */
export const selectedChildStore = createStore<string | null>(null);

export function selectChild(studentId: string | null): void {
  selectedChildStore.set(studentId);
}
