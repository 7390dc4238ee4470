import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BrandBackdrop } from '../../components/ui/BrandBackdrop';
import { BrandMark } from '../../components/ui/BrandMark';
import { Chip } from '../../components/ui/Chip';
import { Entrance } from '../../components/ui/Entrance';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { maskPhone } from '../../domain/input/phone';
import { useAccount } from '../../hooks/useAccount';
import { useSnackbarAction } from '../../hooks/useSnackbarAction';
import { signOut } from '../../services/signOutService';
import { colors, flowerTint, space } from '../../theme/tokens';
import type { ScreenProps } from '../navigation/routes';

const ROLE_ICON_SIZE = 56;

export function RoleChoiceScreen({ navigation }: ScreenProps<'RoleChoice'>) {
  const { t } = useTranslation();
  const { phone } = useAccount();
  const signOutAction = useSnackbarAction(signOut);

  return (
    <BrandBackdrop
      topRight={<Chip icon="log-out" label={t('me.signOut.action')} onPress={() => signOutAction.run()} />}
    >
      <Entrance style={styles.heading}>
        <BrandMark halo size={64} />
        <Text role="heading" variant="title" centered color={colors.onPrimary}>
          {t('auth.role.title')}
        </Text>
        <Text centered color={colors.onPrimary}>
          {t('auth.role.subtitle')}
        </Text>
      </Entrance>
      <Entrance index={1}>
        <ListRow
          title={t('auth.role.teacher')}
          subtitle={t('auth.role.teacherDescription')}
          leading={<IconTile icon="book-open" size={ROLE_ICON_SIZE} />}
          onPress={() => navigation.navigate('TeacherProfile')}
        />
      </Entrance>
      <Entrance index={2}>
        <ListRow
          title={t('auth.role.parent')}
          subtitle={t('auth.role.parentDescription')}
          leading={<IconTile icon="heart" tint={flowerTint} size={ROLE_ICON_SIZE} />}
          onPress={() => navigation.navigate('JoinClass')}
        />
      </Entrance>
      <Text variant="small" centered color={colors.onPrimary} style={styles.account}>
        {t('auth.role.signedInAs', { phone: maskPhone(phone) })}
      </Text>
    </BrandBackdrop>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: space.sm, marginBottom: space.lg },
  account: { marginTop: space.sm, marginBottom: space.xxl },
});
