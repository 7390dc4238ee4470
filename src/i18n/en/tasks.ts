import type { Translation } from '../translation';
import type { tasks as source } from '../zh/tasks';

export const tasks: Translation<typeof source> = {
  title: 'Tasks',
  newTask: 'New task',
  classFilter: 'Filter by class',
  allClasses: 'All classes',
  submitted: 'submitted',
  submittedOfTotal: '{{submittedCount}}/{{studentCount}} submitted',
  schedule: {
    active: 'Due {{time}}',
    scheduled: 'Starts {{time}}',
    ended: 'Ended {{time}}',
  },
  empty: {
    title: 'No tasks yet',
    message: 'Pick a poem from the library. Results appear here as the children submit.',
    action: 'Browse the library',
  },
  noClass: {
    title: 'Create a class first',
    message: 'With a class you can set reading aloud, handwriting and whole-book reading.',
    action: 'Create class',
  },
  actions: {
    title: 'Task actions',
    publishAgain: 'Publish again',
    correct: 'Correct task',
    hasWork: 'A pupil has already sent work',
    exportCsv: 'Export results (CSV)',
  },
  end: {
    action: 'End early',
    question: 'End this task now?',
    message: '{{count}} pupils have not submitted. No more work is accepted unless you extend the deadline.',
    message_one: '1 pupil has not submitted. No more work is accepted unless you extend the deadline.',
    messageAllSubmitted: 'No more attempts are accepted unless you extend the deadline.',
    confirm: 'End task',
    done: 'Task ended',
  },
  extend: {
    action: 'Extend deadline',
    reopens: 'This reopens the task. Work still waiting on a family’s phone is sent by itself.',
    shortcuts: 'Suggested deadlines',
    field: 'New deadline',
    confirm: 'Extend',
    done: 'Extended to {{time}}',
  },
  withdraw: {
    action: 'Withdraw task',
    question: 'Withdraw “{{title}}”?',
    message: 'Families in {{className}} will no longer see it. This cannot be undone.',
    confirm: 'Withdraw',
    done: 'Task withdrawn',
  },
};
