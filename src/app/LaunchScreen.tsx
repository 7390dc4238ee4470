import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BrandBackdrop } from '../components/ui/BrandBackdrop';
import { BrandMark } from '../components/ui/BrandMark';
import { Spinner } from '../components/ui/Spinner';
import { colors, space } from '../theme/tokens';

/** Shown while the session and the account load. */
export function LaunchScreen() {
  const { t } = useTranslation();
  return (
    <BrandBackdrop>
      <View style={styles.content}>
        <BrandMark halo />
        <Spinner label={t('common.loading')} color={colors.onPrimary} />
      </View>
    </BrandBackdrop>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: space.xxl },
});
