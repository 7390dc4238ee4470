import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Student } from '../../domain/entities';
import { matchNameList, type UnlistedStudent } from '../../domain/nameListMatch';
import { useClipboard } from '../../hooks/useClipboard';
import type { Invite } from '../../hooks/useInvite';
import { useSnackbarAction } from '../../hooks/useSnackbarAction';
import { saveNameList, setInviteActive } from '../../services/classService';
import { classTints } from '../../theme/tokens';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';
import { useSnackbar } from '../ui/SnackbarProvider';
import { Text } from '../ui/Text';
import { NameListProgress } from './NameListProgress';
import { NameTags } from './NameTags';
import { RenameStudentSheet } from './RenameStudentSheet';
import { ShareButton } from './ShareButton';

/** Offers to reopen a closed class first, since the code in the reminder would be rejected. */
function ReminderActions({ invite, missingNames }: { invite: Invite; missingNames: string[] }) {
  const { t } = useTranslation();
  const { copyText } = useClipboard();
  const { schoolClass, url } = invite;
  const { name: className, inviteCode: code } = schoolClass;
  const reopenAction = useSnackbarAction(() => setInviteActive(schoolClass.id, true));

  if (!schoolClass.inviteActive) {
    return (
      <Button
        icon="unlock"
        label={t('classes.invite.reopen')}
        loading={reopenAction.isPending}
        onPress={reopenAction.run}
      />
    );
  }
  const names = missingNames.join(t('classes.nameSeparator'));
  const message = t('classes.nameList.reminderMessage', {
    className,
    count: missingNames.length,
    names,
    code,
    url,
  });
  return (
    <>
      <ShareButton
        label={t('classes.nameList.remind')}
        content={{ title: t('classes.invite.shareTitle', { className }), message, url }}
        inviteCode={code}
      />
      <Button
        variant="text"
        size="small"
        icon="copy"
        label={t('classes.nameList.copyReminder')}
        onPress={() => copyText(message, t('classes.invite.messageCopied'))}
      />
    </>
  );
}

interface NameListStatusProps {
  invite: Invite;
  students: Student[];
  onEdit: () => void;
}

export function NameListStatus({ invite, students, onEdit }: NameListStatusProps) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [renameTarget, setRenameTarget] = useState<UnlistedStudent | null>(null);
  const { schoolClass } = invite;
  const match = matchNameList(schoolClass.expectedNames, students);
  const { missingNames, unlistedStudents } = match;

  const restoreAction = useSnackbarAction((names: string[]) => saveNameList(schoolClass.id, names));
  const clearAction = useSnackbarAction(async () => {
    const previousNames = schoolClass.expectedNames;
    await saveNameList(schoolClass.id, []);
    showSnackbar(t('classes.nameList.cleared'), { onUndo: () => restoreAction.run(previousNames) });
  });

  return (
    <Screen
      title={t('classes.nameList.title')}
      subtitle={schoolClass.name}
      classColor={schoolClass.color}
      actions={<IconButton icon="edit-2" label={t('classes.nameList.edit')} onPress={onEdit} />}
      footer={missingNames.length > 0 && <ReminderActions invite={invite} missingNames={missingNames} />}
    >
      <NameListProgress match={match} />
      {missingNames.length > 0 && (
        <>
          <SectionHeader title={t('classes.nameList.missing')} count={missingNames.length} />
          <Card>
            <NameTags names={missingNames} tone="warning" />
          </Card>
        </>
      )}
      {unlistedStudents.length > 0 && (
        <>
          <SectionHeader title={t('classes.nameList.unlisted')} count={unlistedStudents.length} />
          <Text variant="small" secondary>
            {t('classes.nameList.unlistedHint')}
          </Text>
        </>
      )}
      {unlistedStudents.map(({ student, suggestedName }) => (
        <ListRow
          key={student.id}
          title={student.name}
          subtitle={suggestedName ? t('classes.nameList.suggestion', { name: suggestedName }) : undefined}
          leading={<Avatar name={student.name} tint={classTints[schoolClass.color]} size={36} />}
          action={
            <Button
              variant="text"
              size="small"
              label={t('classes.roster.rename')}
              aria-label={t('classes.roster.renameTitle', { name: student.name })}
              onPress={() => setRenameTarget({ student, suggestedName })}
            />
          }
        />
      ))}
      <Button
        variant="dangerText"
        size="small"
        label={t('classes.nameList.clear')}
        loading={clearAction.isPending}
        onPress={clearAction.run}
      />
      {renameTarget && <RenameStudentSheet {...renameTarget} onClose={() => setRenameTarget(null)} />}
    </Screen>
  );
}
