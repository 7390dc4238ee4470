import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AccountSettings } from '../../components/account/AccountSettings';
import { ChildRow } from '../../components/account/ChildRow';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { LiveContent } from '../../components/ui/LiveContent';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { maskPhone } from '../../domain/input/phone';
import { useAccount } from '../../hooks/useAccount';
import { useChildFilter, useChildren } from '../../hooks/useChildren';
import { useTeacherProfile, useTeacherSchool } from '../../hooks/useTeacherProfile';
import { formatGrade } from '../../i18n/formatGrade';
import { combineLive, getLiveData } from '../../services/live';

function TeacherMe({ maskedPhone }: { maskedPhone: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const live = combineLive({ profile: useTeacherProfile(), school: useTeacherSchool() });
  const realName = getLiveData(live)?.profile.realName;
  const openProfile = () => navigation.navigate('TeacherProfile');

  return (
    <Screen
      variant="tab"
      title={realName ?? t('tabs.me')}
      subtitle={maskedPhone}
      leading={realName ? <Avatar name={realName} size={52} /> : null}
      actions={<IconButton icon="edit-2" label={t('me.editProfile')} onPress={openProfile} />}
    >
      <LiveContent live={live}>
        {({ profile, school }) => (
          <Card title={t('me.profile')}>
            <ListRow
              flat
              title={school.name}
              subtitle={school.province === school.city ? school.city : `${school.province} ${school.city}`}
              leading={<IconTile icon="home" size={40} />}
              onPress={openProfile}
            />
            <ListRow
              flat
              title={formatGrade(profile.gradeTaught)}
              subtitle={t('auth.profile.gradeTaught')}
              leading={<IconTile icon="book-open" size={40} />}
              onPress={openProfile}
            />
          </Card>
        )}
      </LiveContent>
      <AccountSettings accountRole="teacher" />
    </Screen>
  );
}

function ParentMe({ maskedPhone }: { maskedPhone: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const live = useChildren();
  const selectedChild = useChildFilter();
  const childNames = [...new Set(getLiveData(live)?.map((student) => student.name))];

  return (
    <Screen
      variant="tab"
      title={
        childNames.length > 0
          ? t('me.parentTitle', { names: childNames.join(t('classes.nameSeparator')) })
          : t('tabs.me')
      }
      subtitle={maskedPhone}
    >
      <LiveContent live={live}>
        {(students) => (
          <Card title={t('me.children.title')}>
            {students.map((student) => (
              <ChildRow
                key={student.id}
                student={student}
                isSelected={students.length > 1 && student.id === selectedChild?.id}
              />
            ))}
            {students.length === 0 && (
              <Text variant="small" secondary>
                {t('me.children.empty')}
              </Text>
            )}
            <Button
              icon="plus"
              label={t('me.children.add')}
              onPress={() => navigation.navigate('JoinClass')}
            />
          </Card>
        )}
      </LiveContent>
      <AccountSettings accountRole="parent" />
    </Screen>
  );
}

export function MeScreen() {
  const { role, phone } = useAccount();
  const maskedPhone = maskPhone(phone);
  return role === 'teacher' ? (
    <TeacherMe maskedPhone={maskedPhone} />
  ) : (
    <ParentMe maskedPhone={maskedPhone} />
  );
}
