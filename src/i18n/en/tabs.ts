import type { Translation } from '../translation';
import type { tabs as source } from '../zh/tabs';

export const tabs: Translation<typeof source> = {
  classes: 'Classes',
  tasks: 'Tasks',
  library: 'Library',
  me: 'Me',
  myTasks: 'My tasks',
  results: 'Results',
};
