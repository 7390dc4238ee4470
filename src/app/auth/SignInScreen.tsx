import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LanguageSwitch } from '../../components/account/LanguageSwitch';
import { SignInForm } from '../../components/account/SignInForm';
import { BrandBackdrop } from '../../components/ui/BrandBackdrop';
import { BrandMark } from '../../components/ui/BrandMark';
import { Card } from '../../components/ui/Card';
import { Entrance } from '../../components/ui/Entrance';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useStore } from '../../hooks/useStore';
import { accountDeletedStore } from '../../services/accountDeletedStore';
import { pendingLinkStore } from '../../services/linkService';
import { colors, space } from '../../theme/tokens';

export function SignInScreen() {
  const { t } = useTranslation();
  const pendingLink = useStore(pendingLinkStore);
  const isAccountDeleted = useStore(accountDeletedStore);
  // On a small phone, only the form fits above the keyboard.
  const isFormOnly = useIsKeyboardVisible();

  return (
    <BrandBackdrop topRight={!isFormOnly && <LanguageSwitch />}>
      {!isFormOnly && (
        <Entrance style={styles.brand}>
          <BrandMark halo />
          <Text role="heading" variant="display" color={colors.onPrimary}>
            {t('common.appName')}
          </Text>
          <Text variant="small" centered color={colors.onPrimary}>
            {t('common.tagline')}
          </Text>
        </Entrance>
      )}
      <Entrance index={1}>
        <Card style={styles.form}>
          {isAccountDeleted && <Notice tone="success" message={t('me.deleteAccount.done')} />}
          {pendingLink?.kind === 'invite' && (
            <Notice
              tone="success"
              icon="mail"
              message={t('auth.signIn.inviteWaiting', { code: pendingLink.code })}
            />
          )}
          <SignInForm />
        </Card>
      </Entrance>
      <Text variant="small" centered color={colors.onPrimary} style={styles.footnote}>
        {t('auth.signIn.newAccount')}
      </Text>
    </BrandBackdrop>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: space.xs, marginBottom: space.md },
  form: { padding: space.gutter },
  footnote: { marginBottom: space.xxl },
});
