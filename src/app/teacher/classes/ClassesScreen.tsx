import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClassGrid } from '../../../components/classes/ClassGrid';
import { Avatar } from '../../../components/ui/Avatar';
import { EmptyState } from '../../../components/ui/EmptyState';
import { FigureCard } from '../../../components/ui/FigureCard';
import { LiveContent } from '../../../components/ui/LiveContent';
import { Screen } from '../../../components/ui/Screen';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import type { SchoolClass, Student } from '../../../domain/entities';
import { getDayPeriod, removeTeacherTitle } from '../../../domain/greeting';
import { listActiveStudents } from '../../../domain/roster';
import { getTaskStatus } from '../../../domain/taskSchedule';
import { queries } from '../../../firebase/queries';
import { useAccount } from '../../../hooks/useAccount';
import { useClasses, useTeacherStudents } from '../../../hooks/useClasses';
import { useLiveQuery } from '../../../hooks/useLive';
import { useNow } from '../../../hooks/useNow';
import { useTeacherProfile, useTeacherSchool } from '../../../hooks/useTeacherProfile';
import { combineLive, getLiveData } from '../../../services/live';
import { space, tones } from '../../../theme/tokens';

export function ClassesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const profile = getLiveData(useTeacherProfile());
  const school = getLiveData(useTeacherSchool());
  const openTasks = getLiveData(useLiveQuery(queries.teacherOpenTasks(useAccount().id)));
  const live = combineLive({ classes: useClasses(), students: useTeacherStudents() });
  const teacherName = profile && removeTeacherTitle(profile.realName);
  const openCreateClass = () => navigation.navigate('CreateClass');

  function renderClasses({ classes, students }: { classes: SchoolClass[]; students: Student[] }) {
    if (classes.length === 0) {
      return (
        <EmptyState
          drawing="classes"
          title={t('classes.home.emptyTitle')}
          message={t('classes.home.emptyMessage')}
          action={{ icon: 'plus', label: t('classes.create.title'), onPress: openCreateClass }}
        />
      );
    }
    const activeStudents = listActiveStudents(students);
    return (
      <>
        <View style={styles.figures}>
          <FigureCard icon="users" label={t('classes.home.studentTotal')} value={activeStudents.length} />
          <FigureCard
            icon="clipboard"
            tint={tones.info}
            label={t('classes.home.activeTasks')}
            value={openTasks?.filter((task) => getTaskStatus(task, now) === 'active').length ?? '–'}
            onPress={() => navigation.navigate('TeacherTabs', { screen: 'Tasks' })}
          />
        </View>
        <SectionHeader title={t('classes.home.title')} count={classes.length} />
        <ClassGrid
          classes={classes}
          activeStudents={activeStudents}
          onOpenClass={(classId) => navigation.navigate('ClassDetail', { classId })}
          onCreateClass={openCreateClass}
        />
      </>
    );
  }

  return (
    <Screen
      variant="tab"
      title={
        teacherName
          ? t(`classes.home.greetings.${getDayPeriod(now)}`, { name: teacherName })
          : t('classes.home.title')
      }
      subtitle={school?.name}
      leading={teacherName ? <Avatar name={teacherName} size={52} /> : null}
    >
      <LiveContent live={live}>{renderClasses}</LiveContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', gap: space.md },
});
