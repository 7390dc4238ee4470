import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsServerReachable } from '../../hooks/useServerReachability';
import { layout } from '../../theme/layout';
import { colors, radii, space } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isServerReachable = useIsServerReachable();
  if (isOnline && isServerReachable) return null;
  return (
    <View role="status" aria-live="polite" style={[layout.row, styles.banner]}>
      <Icon name="wifi-off" size={14} color={colors.onPrimary} />
      <Text variant="caption" bold color={colors.onPrimary} style={layout.shrink}>
        {t('common.offline.banner')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    marginHorizontal: space.gutter,
    marginTop: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radii.input,
    backgroundColor: colors.textOnTint,
  },
});
