import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LiveScreen } from '../../../components/classes/LiveScreen';
import { NameListEditor } from '../../../components/classes/NameListEditor';
import { NameListStatus } from '../../../components/classes/NameListStatus';
import { useClassStudents } from '../../../hooks/useClasses';
import { useInvite } from '../../../hooks/useInvite';
import { combineLive } from '../../../services/live';
import type { ScreenProps } from '../../navigation/routes';

export function NameListScreen({ route }: ScreenProps<'NameList'>) {
  const { t } = useTranslation();
  const { classId } = route.params;
  const [isEditing, setIsEditing] = useState(false);
  const live = combineLive({ invite: useInvite(classId), students: useClassStudents(classId) });

  return (
    <LiveScreen title={t('classes.nameList.title')} live={live}>
      {({ invite, students }) =>
        isEditing || invite.schoolClass.expectedNames.length === 0 ? (
          <NameListEditor schoolClass={invite.schoolClass} onSaved={() => setIsEditing(false)} />
        ) : (
          <NameListStatus invite={invite} students={students} onEdit={() => setIsEditing(true)} />
        )
      }
    </LiveScreen>
  );
}
