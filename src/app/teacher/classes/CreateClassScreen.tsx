import { useTranslation } from 'react-i18next';

import { CreateClassForm } from '../../../components/classes/CreateClassForm';
import { LiveScreen } from '../../../components/classes/LiveScreen';
import { useClasses } from '../../../hooks/useClasses';
import { useTeacherProfile, useTeacherSchool } from '../../../hooks/useTeacherProfile';
import { combineLive } from '../../../services/live';
import type { ScreenProps } from '../../navigation/routes';

export function CreateClassScreen({ navigation }: ScreenProps<'CreateClass'>) {
  const { t } = useTranslation();
  const live = combineLive({
    classes: useClasses(),
    profile: useTeacherProfile(),
    school: useTeacherSchool(),
  });
  return (
    <LiveScreen title={t('classes.create.title')} live={live}>
      {(data) => (
        <CreateClassForm {...data} onOpenClass={(params) => navigation.replace('ClassDetail', params)} />
      )}
    </LiveScreen>
  );
}
