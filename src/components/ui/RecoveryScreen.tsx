import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, space } from '../../theme/tokens';
import { EmptyState } from './EmptyState';

/** The error boundary's fallback. It depends on no provider, since any of them may be what failed. */
export function RecoveryScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <View role="alert" style={styles.screen}>
      <StatusBar style="dark" />
      <EmptyState
        drawing="error"
        title={t('common.recovery.title')}
        message={t('common.recovery.message')}
        action={{ label: t('common.actions.retry'), icon: 'refresh-cw', onPress: onRetry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, padding: space.gutter, backgroundColor: colors.page },
});
