import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { colors } from '../../theme/tokens';
import { MeScreen } from '../me/MeScreen';
import { MyTasksScreen } from '../parent/MyTasksScreen';
import { ResultsScreen } from '../parent/ResultsScreen';
import { ClassesScreen } from '../teacher/classes/ClassesScreen';
import { LibraryScreen } from '../teacher/library/LibraryScreen';
import { TasksScreen } from '../teacher/tasks/TasksScreen';
import type { ParentTabParams, TeacherTabParams } from './routes';

const TAB_BAR_HEIGHT = 60;

const TeacherTab = createBottomTabNavigator<TeacherTabParams>();
const ParentTab = createBottomTabNavigator<ParentTabParams>();

function useTabBarOptions(): BottomTabNavigationOptions {
  const insets = useSafeAreaInsets();
  return {
    headerShown: false,
    tabBarActiveTintColor: colors.primary,
    tabBarInactiveTintColor: colors.textSecondary,
    tabBarHideOnKeyboard: true,
    tabBarLabelPosition: 'below-icon',
    tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
  };
}

function buildTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color }) => <Icon name={icon} size={22} color={color} />,
    tabBarLabel: ({ color, focused }) => (
      <Text variant="caption" bold={focused} color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {title}
      </Text>
    ),
  };
}

export function TeacherTabs() {
  const { t } = useTranslation();
  return (
    <TeacherTab.Navigator screenOptions={useTabBarOptions()}>
      <TeacherTab.Screen
        name="Classes"
        component={ClassesScreen}
        options={buildTabOptions(t('tabs.classes'), 'users')}
      />
      <TeacherTab.Screen
        name="Tasks"
        component={TasksScreen}
        options={buildTabOptions(t('tabs.tasks'), 'clipboard')}
      />
      <TeacherTab.Screen
        name="Library"
        component={LibraryScreen}
        options={buildTabOptions(t('tabs.library'), 'book')}
      />
      <TeacherTab.Screen name="Me" component={MeScreen} options={buildTabOptions(t('tabs.me'), 'user')} />
    </TeacherTab.Navigator>
  );
}

export function ParentTabs() {
  const { t } = useTranslation();
  return (
    <ParentTab.Navigator screenOptions={useTabBarOptions()}>
      <ParentTab.Screen
        name="MyTasks"
        component={MyTasksScreen}
        options={buildTabOptions(t('tabs.myTasks'), 'clipboard')}
      />
      <ParentTab.Screen
        name="Results"
        component={ResultsScreen}
        options={buildTabOptions(t('tabs.results'), 'award')}
      />
      <ParentTab.Screen name="Me" component={MeScreen} options={buildTabOptions(t('tabs.me'), 'user')} />
    </ParentTab.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { borderTopColor: colors.divider },
});
