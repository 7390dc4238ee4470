import type { LinkingOptions, PathConfigMap } from '@react-navigation/native';

import type { Role } from '../../domain/entities';
import { APP_LINK_BASE } from '../../domain/links';
import type { RootStackParams } from './routes';

type Paths = PathConfigMap<RootStackParams>;

const COMMON_PATHS: Paths = { JoinClass: 'join/:code?', PrivacyNotice: 'privacy' };

const ONBOARDING_PATHS: Paths = { RoleChoice: 'role', TeacherProfile: 'profile' };

const TEACHER_PATHS: Paths = {
  TeacherTabs: { screens: { Classes: 'classes', Tasks: 'tasks', Library: 'library', Me: 'me' } },
  TeacherProfile: 'profile',
  CreateClass: 'new-class',
  ClassDetail: { path: 'classes/:classId', parse: { share: (value) => value === 'true' } },
  NameList: 'classes/:classId/names',
  InviteCard: 'classes/:classId/card',
  ClassStatistics: 'classes/:classId/statistics',
  StudentDetail: 'students/:studentId',
  LibraryItem: 'library/:itemId',
  Publish: 'publish',
  TaskDetail: 'tasks/:taskId',
  TaskInsights: 'tasks/:taskId/insights/:view',
  StudentTimeline: 'tasks/:taskId/timeline/:studentId',
  SubmissionReview: { path: 'tasks/:taskId/review/:studentId', parse: { attempt: Number } },
};

const PARENT_PATHS: Paths = {
  ParentTabs: { screens: { MyTasks: 'tasks', Results: 'results', Me: 'me' } },
  TaskDo: 'task/:taskId/:studentId',
  Report: { path: 'results/:taskId/:studentId', parse: { attempt: Number } },
};

const CONFIG_BY_ROLE = {
  none: { initialRouteName: 'RoleChoice', screens: { ...COMMON_PATHS, ...ONBOARDING_PATHS } },
  teacher: { initialRouteName: 'TeacherTabs', screens: { ...COMMON_PATHS, ...TEACHER_PATHS } },
  parent: { initialRouteName: 'ParentTabs', screens: { ...COMMON_PATHS, ...PARENT_PATHS } },
} as const;

/**
 * Gives each screen of `role` a path. Incoming deep links are left to `linkService`, because they must also
 * be received while signed out, when no navigator exists.
 */
export function createLinkingOptions(role: Role | null): LinkingOptions<RootStackParams> {
  return { prefixes: [APP_LINK_BASE], filter: () => false, config: CONFIG_BY_ROLE[role ?? 'none'] };
}
