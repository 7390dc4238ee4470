import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClassMenu } from '../../../components/classes/ClassMenu';
import { ClassShortcuts } from '../../../components/classes/ClassShortcuts';
import { InvitePanel } from '../../../components/classes/InvitePanel';
import { LiveScreen } from '../../../components/classes/LiveScreen';
import { NameListProgress } from '../../../components/classes/NameListProgress';
import { RemovedStudentsSheet } from '../../../components/classes/RemovedStudentsSheet';
import { Roster } from '../../../components/classes/Roster';
import { Button } from '../../../components/ui/Button';
import { Screen } from '../../../components/ui/Screen';
import type { Student } from '../../../domain/entities';
import { matchNameList } from '../../../domain/nameListMatch';
import { listActiveStudents, listRemovedStudents } from '../../../domain/roster';
import { useClassActions } from '../../../hooks/useClassActions';
import { useClassStudents } from '../../../hooks/useClasses';
import { useInvite, type Invite } from '../../../hooks/useInvite';
import { combineLive, LOADING } from '../../../services/live';
import type { ScreenProps } from '../../navigation/routes';

interface ClassDetailProps {
  invite: Invite;
  students: Student[];
  autoShare: boolean;
  onShare: () => void;
  onDeleteStart: () => void;
}

function ClassDetail({ invite, students, autoShare, onShare, onDeleteStart }: ClassDetailProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isRemovedSheetOpen, setIsRemovedSheetOpen] = useState(false);
  const { schoolClass } = invite;
  const activeStudents = listActiveStudents(students);
  const removedStudents = listRemovedStudents(students);
  const actions = useClassActions(schoolClass, activeStudents, onDeleteStart);
  const showRemovedStudents = () => setIsRemovedSheetOpen(true);

  const header = (
    <>
      <InvitePanel invite={invite} autoShare={autoShare} onShare={onShare} onReopen={actions.toggleJoining} />
      <ClassShortcuts schoolClass={schoolClass} onOpenTasks={actions.openTasks} />
      {schoolClass.expectedNames.length > 0 && (
        <NameListProgress
          match={matchNameList(schoolClass.expectedNames, students)}
          onPress={() => navigation.navigate('NameList', { classId: schoolClass.id })}
        />
      )}
    </>
  );

  const footer = removedStudents.length > 0 && (
    <Button
      variant="text"
      size="small"
      icon="user-x"
      label={t('classes.roster.removedTitle')}
      onPress={showRemovedStudents}
    />
  );

  return (
    <Screen
      scroll={false}
      title={schoolClass.name}
      subtitle={`${t('common.studentCount', { count: activeStudents.length })} · ${invite.schoolName}`}
      classColor={schoolClass.color}
      actions={
        <ClassMenu
          inviteActive={schoolClass.inviteActive}
          removedCount={removedStudents.length}
          actions={actions}
          onShowRemoved={showRemovedStudents}
        />
      }
    >
      <Roster
        activeStudents={activeStudents}
        header={header}
        footer={footer}
        onExport={actions.exportRoster}
      />
      <RemovedStudentsSheet
        visible={isRemovedSheetOpen}
        students={removedStudents}
        onClose={() => setIsRemovedSheetOpen(false)}
      />
    </Screen>
  );
}

export function ClassDetailScreen({ navigation, route }: ScreenProps<'ClassDetail'>) {
  const { t } = useTranslation();
  const { classId, share = false } = route.params;
  const live = combineLive({ invite: useInvite(classId), students: useClassStudents(classId) });
  const [hasRequestedDeletion, setHasRequestedDeletion] = useState(false);
  // The class becomes unreadable before `deleteClass` responds and this screen closes.
  const isClosing = hasRequestedDeletion && live.status === 'failed';

  return (
    <LiveScreen title={t('classes.detail.title')} live={isClosing ? LOADING : live}>
      {(data) => (
        <ClassDetail
          {...data}
          autoShare={share}
          onShare={() => navigation.replaceParams({ classId })}
          onDeleteStart={() => setHasRequestedDeletion(true)}
        />
      )}
    </LiveScreen>
  );
}
