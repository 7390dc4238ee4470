import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Role } from '../../domain/entities';
import { useAccount } from '../../hooks/useAccount';
import { useUnsentWorkCount } from '../../hooks/useLocalWork';
import { useSnackbarAction } from '../../hooks/useSnackbarAction';
import { deleteAccount } from '../../services/accountService';
import { signOut } from '../../services/signOutService';
import { layout } from '../../theme/layout';
import { space, tones } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { useConfirm } from '../ui/ConfirmProvider';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { LanguageSwitch } from './LanguageSwitch';

/** The part of Me that both roles share. */
export function AccountSettings({ accountRole }: { accountRole: Role }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const account = useAccount();
  const unsentCount = useUnsentWorkCount();

  const signOutAction = useSnackbarAction(signOut);
  const deleteAction = useSnackbarAction(() => deleteAccount(account.id));

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: t('me.signOut.title'),
      message:
        unsentCount > 0 ? t('me.signOut.unsentMessage', { count: unsentCount }) : t('me.signOut.message'),
      confirmLabel: t('me.signOut.action'),
      destructive: unsentCount > 0,
    });
    if (isConfirmed) await signOutAction.run();
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('me.deleteAccount.title'),
      message: `${t(`me.deleteAccount.messages.${accountRole}`)}\n\n${t('me.deleteAccount.timing')}`,
      confirmLabel: t('me.deleteAccount.confirm'),
      destructive: true,
    });
    if (isConfirmed) await deleteAction.run();
  }

  return (
    <>
      <Card title={t('me.settings')}>
        <View style={[layout.wrap, styles.languageRow]}>
          <IconTile icon="globe" tint={tones.info} size={40} />
          <Text bold style={styles.languageLabel}>
            {t('me.language')}
          </Text>
          <LanguageSwitch />
        </View>
        <ListRow
          flat
          title={t('me.privacy.title')}
          leading={<IconTile icon="shield" tint={tones.info} size={40} />}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
      </Card>
      <Button
        variant="secondary"
        icon="log-out"
        label={t('me.signOut.action')}
        loading={signOutAction.isPending}
        onPress={confirmSignOut}
        style={styles.signOut}
      />
      <Button
        variant="dangerText"
        size="small"
        label={t('me.deleteAccount.action')}
        loading={deleteAction.isPending}
        onPress={confirmDeletion}
      />
    </>
  );
}

const styles = StyleSheet.create({
  languageRow: { justifyContent: 'flex-end', gap: space.md },
  languageLabel: { flexGrow: 1 },
  signOut: { marginTop: space.md },
});
