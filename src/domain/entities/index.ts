import type { PushToken, School, SchoolClass, Student, TeacherProfile, User } from './people';
import type { Reminder, Task, TaskKeyTerms, TaskStats } from './tasks';
import type { Flower, ReadingLog, Report, Submission, TaskProgress } from './work';

export * from './evidence';
export * from './library';
export * from './people';
export * from './tasks';
export * from './work';

/**
 * The collections that a client can read, with their document types. `id` is the document id and is not
 * stored. At any depth, a field named `deadline` or ending in `At` is stored as a Timestamp.
 */
export interface ClientCollections {
  users: User;
  teacherProfiles: TeacherProfile;
  schools: School;
  /** Edited by hand in the console, so a document is validated before it is used as a `LibraryItem`. */
  libraryItems: { id: string } & Record<string, unknown>;
  classes: SchoolClass;
  students: Student;
  tasks: Task;
  taskStats: TaskStats;
  taskKeyTerms: TaskKeyTerms;
  taskProgress: TaskProgress;
  submissions: Submission;
  reports: Report;
  readingLogs: ReadingLog;
  flowers: Flower;
  reminders: Reminder;
  pushTokens: PushToken;
}
