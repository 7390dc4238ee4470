import { useTranslation } from 'react-i18next';

import { TeacherProfileForm } from '../../components/account/TeacherProfileForm';
import { LiveScreen } from '../../components/classes/LiveScreen';
import { useSnackbar } from '../../components/ui/SnackbarProvider';
import { useAccount } from '../../hooks/useAccount';
import { useTeacherProfile, useTeacherSchool } from '../../hooks/useTeacherProfile';
import { combineLive } from '../../services/live';
import type { ScreenProps } from '../navigation/routes';

function ProfileEditor({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const live = combineLive({ initialProfile: useTeacherProfile(), initialSchool: useTeacherSchool() });
  const title = t('auth.profile.editTitle');

  function handleSaved() {
    showSnackbar(t('common.saved'));
    onClose();
  }

  return (
    <LiveScreen title={title} live={live}>
      {(initialValues) => <TeacherProfileForm {...initialValues} title={title} onSaved={handleSaved} />}
    </LiveScreen>
  );
}

/** Saving a new profile writes the role, and the navigator then replaces this screen with the teacher tabs. */
export function TeacherProfileScreen({ navigation }: ScreenProps<'TeacherProfile'>) {
  const { t } = useTranslation();
  const { role } = useAccount();
  return role === 'teacher' ? (
    <ProfileEditor onClose={navigation.goBack} />
  ) : (
    <TeacherProfileForm title={t('auth.profile.createTitle')} />
  );
}
