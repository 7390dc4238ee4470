import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Role } from '../../domain/entities';
import { useStore } from '../../hooks/useStore';
import { clearStoredInvite, pendingLinkStore } from '../../services/linkService';
import { navigationTheme } from '../../theme/navigationTheme';
import { RoleChoiceScreen } from '../auth/RoleChoiceScreen';
import { TeacherProfileScreen } from '../auth/TeacherProfileScreen';
import { PrivacyNoticeScreen } from '../me/PrivacyNoticeScreen';
import { JoinClassScreen } from '../parent/JoinClassScreen';
import { ReportScreen } from '../parent/ReportScreen';
import { TaskDoScreen } from '../parent/TaskDoScreen';
import { ClassDetailScreen } from '../teacher/classes/ClassDetailScreen';
import { ClassStatisticsScreen } from '../teacher/classes/ClassStatisticsScreen';
import { CreateClassScreen } from '../teacher/classes/CreateClassScreen';
import { InviteCardScreen } from '../teacher/classes/InviteCardScreen';
import { NameListScreen } from '../teacher/classes/NameListScreen';
import { StudentDetailScreen } from '../teacher/classes/StudentDetailScreen';
import { LibraryItemScreen } from '../teacher/library/LibraryItemScreen';
import { PublishScreen } from '../teacher/tasks/PublishScreen';
import { StudentTimelineScreen } from '../teacher/tasks/StudentTimelineScreen';
import { SubmissionReviewScreen } from '../teacher/tasks/SubmissionReviewScreen';
import { TaskDetailScreen } from '../teacher/tasks/TaskDetailScreen';
import { TaskInsightsScreen } from '../teacher/tasks/TaskInsightsScreen';
import { createLinkingOptions } from './linking';
import type { RootStackParams } from './routes';
import { ParentTabs, TeacherTabs } from './tabs';

const Stack = createNativeStackNavigator<RootStackParams>();

/** iOS 26 starts the back gesture anywhere by default, which conflicts with dragging the audio slider. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootNavigator({ role }: { role: Role | null }) {
  const { t } = useTranslation();
  const navigationRef = useNavigationContainerRef<RootStackParams>();
  const linking = useMemo(() => createLinkingOptions(role), [role]);
  const pendingLink = useStore(pendingLinkStore);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady || !pendingLink) return;
    pendingLinkStore.set(null);
    if (pendingLink.kind === 'invite') {
      navigationRef.navigate('JoinClass', { code: pendingLink.code });
    } else if (role === 'parent') {
      navigationRef.navigate('TaskDo', { taskId: pendingLink.taskId, studentId: pendingLink.studentId });
    }
  }, [isReady, pendingLink, role, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={linking}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {role === null && <Stack.Screen name="RoleChoice" component={RoleChoiceScreen} />}
        {role === 'teacher' && (
          <>
            <Stack.Screen name="TeacherTabs" component={TeacherTabs} />
            <Stack.Screen name="CreateClass" component={CreateClassScreen} />
            <Stack.Screen name="ClassDetail" component={ClassDetailScreen} />
            <Stack.Screen name="NameList" component={NameListScreen} />
            <Stack.Screen name="InviteCard" component={InviteCardScreen} />
            <Stack.Screen name="ClassStatistics" component={ClassStatisticsScreen} />
            <Stack.Screen name="StudentDetail" component={StudentDetailScreen} />
            <Stack.Screen name="LibraryItem" component={LibraryItemScreen} />
            <Stack.Screen name="Publish" component={PublishScreen} />
            <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
            <Stack.Screen name="TaskInsights" component={TaskInsightsScreen} />
            <Stack.Screen name="StudentTimeline" component={StudentTimelineScreen} />
            <Stack.Screen name="SubmissionReview" component={SubmissionReviewScreen} />
          </>
        )}
        {role === 'parent' && (
          <>
            <Stack.Screen name="ParentTabs" component={ParentTabs} />
            <Stack.Screen
              name="TaskDo"
              component={TaskDoScreen}
              getId={({ params }) => `${params.taskId}/${params.studentId}`}
            />
            <Stack.Screen name="Report" component={ReportScreen} />
          </>
        )}
        {/* A new navigationKey closes these screens when the server first writes the role. */}
        <Stack.Group navigationKey={role ?? 'none'}>
          {role !== 'parent' && <Stack.Screen name="TeacherProfile" component={TeacherProfileScreen} />}
          <Stack.Screen
            name="JoinClass"
            component={JoinClassScreen}
            getId={({ params }) => params?.code?.toUpperCase()}
            listeners={{ beforeRemove: clearStoredInvite }}
          />
          <Stack.Screen name="PrivacyNotice" component={PrivacyNoticeScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
