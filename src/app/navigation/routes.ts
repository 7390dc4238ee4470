import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TeacherTabParams = {
  Classes: undefined;
  Tasks: { classId?: string } | undefined;
  Library: undefined;
  Me: undefined;
};

export type ParentTabParams = {
  MyTasks: undefined;
  Results: undefined;
  Me: undefined;
};

/** What prefills Publish. With no field set, Publish opens the saved draft. */
export interface PublishParams {
  classId?: string;
  libraryItemId?: string;
  /** Publishes this task again. */
  copyTaskId?: string;
  /** Corrects this task in place. */
  correctTaskId?: string;
  /** Builds a follow-up task from the characters of this task at `characterIndexes` (comma-separated). */
  followUpTaskId?: string;
  characterIndexes?: string;
}

export type RootStackParams = {
  // Signed in, no role yet
  RoleChoice: undefined;
  TeacherProfile: undefined;
  JoinClass: { code?: string } | undefined;
  // Any signed-in account
  PrivacyNotice: undefined;
  // Teacher
  TeacherTabs: NavigatorScreenParams<TeacherTabParams> | undefined;
  CreateClass: undefined;
  ClassDetail: { classId: string; share?: boolean };
  NameList: { classId: string };
  InviteCard: { classId: string };
  ClassStatistics: { classId: string };
  StudentDetail: { studentId: string };
  LibraryItem: { itemId: string };
  Publish: PublishParams | undefined;
  TaskDetail: { taskId: string };
  TaskInsights: { taskId: string; view: 'board' | 'priority' | 'characters' | 'logs' | 'activity' };
  StudentTimeline: { taskId: string; studentId: string };
  /** Opens the latest attempt unless `attempt` is set. */
  SubmissionReview: { taskId: string; studentId: string; attempt?: number };
  // Parent
  ParentTabs: NavigatorScreenParams<ParentTabParams> | undefined;
  TaskDo: { taskId: string; studentId: string };
  /** Opens the latest attempt unless `attempt` is set. */
  Report: { taskId: string; studentId: string; attempt?: number };
};

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<RootStackParams, Name>;

declare global {
  namespace ReactNavigation {
    /** Types `useNavigation()` throughout the app. */
    interface RootParamList extends RootStackParams {}
  }
}
