import { useIsFocused, useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ClassColor } from '../../domain/entities';
import { layout } from '../../theme/layout';
import { classTints, colors, gradients, radii, space } from '../../theme/tokens';
import { HeaderColorContext } from './headerColor';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  variant?: 'stack' | 'tab';
  /** Replaces the default back action, and shows the button even on the first screen of a stack. */
  onBack?: () => void;
  classColor?: ClassColor;
  leading?: ReactNode;
  actions?: ReactNode;
  /** Drawn under the title, inside the header. */
  headerContent?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  variant,
  onBack,
  classColor,
  leading,
  actions,
  headerContent,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  // `navigation.canGoBack()` is false during the first render of a screen that a link opened.
  const isFirstRoute = useNavigationState((state) => state.routes[0]?.key === route.key);
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();

  const isTab = variant === 'tab';
  const hasBackButton = onBack !== undefined || (!isTab && !isFirstRoute);
  const classSurface = classColor && classTints[classColor].surface;
  const color = classSurface ? colors.text : colors.onPrimary;

  return (
    <LinearGradient
      colors={classSurface ? [classSurface, classSurface] : gradients.header}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[
        styles.header,
        isTab && styles.tabHeader,
        { paddingTop: insets.top + (isTab ? space.lg : space.sm) },
      ]}
    >
      {isFocused && <StatusBar style={classSurface ? 'dark' : 'light'} />}
      <HeaderColorContext value={color}>
        <View style={styles.titleRow}>
          {hasBackButton && (
            <View style={styles.back}>
              <IconButton
                icon="chevron-left"
                size={48}
                label={t('common.actions.back')}
                onPress={onBack ?? navigation.goBack}
              />
            </View>
          )}
          {leading}
          <View style={layout.fill}>
            <Text role="heading" variant={isTab ? 'title' : 'heading'} color={color} numberOfLines={2}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant={isTab ? 'small' : 'caption'} color={color} numberOfLines={2}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {actions ? <View style={styles.actions}>{actions}</View> : null}
        </View>
        {headerContent ? <View style={styles.content}>{headerContent}</View> : null}
      </HeaderColorContext>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
  tabHeader: {
    paddingBottom: space.lg,
    borderBottomLeftRadius: radii.panel,
    borderBottomRightRadius: radii.panel,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: 48 },
  back: { marginLeft: -space.lg, marginRight: -space.md },
  actions: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  content: { gap: space.md, paddingTop: space.sm, paddingBottom: space.xs },
});
