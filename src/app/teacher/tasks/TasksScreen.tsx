import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { TaskList } from '../../../components/tasks/TaskList';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Fab } from '../../../components/ui/Fab';
import { LiveContent } from '../../../components/ui/LiveContent';
import { PagingFooter } from '../../../components/ui/PagingFooter';
import { Screen } from '../../../components/ui/Screen';
import { useClasses, useTeacherStudents } from '../../../hooks/useClasses';
import { useTeacherTasks } from '../../../hooks/useTeacherTasks';
import { combineLive, getLiveData } from '../../../services/live';
import type { TeacherTabParams } from '../../navigation/routes';

const ALL_CLASSES = 'all';

export function TasksScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tabNavigation = useNavigation<BottomTabNavigationProp<TeacherTabParams, 'Tasks'>>();
  const { params } = useRoute<RouteProp<TeacherTabParams, 'Tasks'>>();

  const classes = useClasses();
  const classOptions = (getLiveData(classes) ?? []).map(({ id, name }) => ({ value: id, label: name }));
  // The filtered class may have been deleted since it was selected.
  const classId = classOptions.find(({ value }) => value === params?.classId)?.value;
  const students = useTeacherStudents();
  const tasks = useTeacherTasks(classId ?? null);
  const hasClass = classOptions.length > 0;

  const emptyState = hasClass ? (
    <EmptyState
      drawing="tasks"
      title={t('tasks.empty.title')}
      message={t('tasks.empty.message')}
      action={{ label: t('tasks.empty.action'), onPress: () => tabNavigation.navigate('Library') }}
    />
  ) : (
    <EmptyState
      drawing="classes"
      title={t('tasks.noClass.title')}
      message={t('tasks.noClass.message')}
      action={{ label: t('tasks.noClass.action'), onPress: () => navigation.navigate('CreateClass') }}
    />
  );

  return (
    <Screen
      variant="tab"
      scroll={false}
      title={t('tasks.title')}
      headerContent={
        classOptions.length > 1 && (
          <ChipGroup
            scroll
            label={t('tasks.classFilter')}
            options={[{ value: ALL_CLASSES, label: t('tasks.allClasses') }, ...classOptions]}
            value={classId ?? ALL_CLASSES}
            onChange={(value) =>
              tabNavigation.setParams({ classId: value === ALL_CLASSES ? undefined : value })
            }
          />
        )
      }
      fab={
        hasClass && (
          <Fab
            icon="plus"
            label={t('tasks.newTask')}
            onPress={() => navigation.navigate('Publish', classId ? { classId } : undefined)}
          />
        )
      }
    >
      <LiveContent padded live={combineLive({ tasks: tasks.live, classes, students })}>
        {(data) => <TaskList {...data} emptyState={emptyState} footer={<PagingFooter {...tasks} />} />}
      </LiveContent>
    </Screen>
  );
}
