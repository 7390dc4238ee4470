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
import { useStore } from '../../hooks/useStore';
import { pendingLinkStore } from '../../services/linkService';
import { colors, space } from '../../theme/tokens';

export function SignInScreen() {
  const { t } = useTranslation();
  const pendingLink = useStore(pendingLinkStore);

  return (
    <BrandBackdrop topRight={<LanguageSwitch />}>
      <Entrance style={styles.brand}>
        <BrandMark halo />
        <Text role="heading" variant="display" color={colors.onPrimary}>
          {t('common.appName')}
        </Text>
        <Text centered color={colors.onPrimary}>
          {t('common.tagline')}
        </Text>
      </Entrance>
      <Entrance index={1}>
        <Card style={styles.form}>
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
