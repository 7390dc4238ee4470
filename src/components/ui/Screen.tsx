import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '../../theme/layout';
import { colors, space } from '../../theme/tokens';
import { FAB_HEIGHT } from './Fab';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { MIN_SNACKBAR_OFFSET, snackbarOffsetStore } from './snackbarOffset';

interface ScreenProps extends ScreenHeaderProps {
  /** Set it to false for an unpadded body, when `children` scroll by themselves. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** The bottom bar. It stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  fab?: ReactNode;
  children?: ReactNode;
}

export function Screen({ scroll = true, scrollRef, footer, fab, children, ...headerProps }: ScreenProps) {
  const insets = useSafeAreaInsets();
  // On a tab screen, the tab bar covers the bottom inset.
  const bottomInset = headerProps.variant === 'tab' ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  const snackbarOffset =
    Math.max(MIN_SNACKBAR_OFFSET, footer ? footerHeight - bottomInset : 0) + (fab ? FAB_HEIGHT : 0);
  useFocusEffect(useCallback(() => snackbarOffsetStore.set(snackbarOffset), [snackbarOffset]));

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.screen}>
      <ScreenHeader {...headerProps} />
      <OfflineBanner />
      <View style={[layout.fill, !footer && { marginBottom: bottomInset }]}>
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={fab ? layout.listContentWithFab : layout.listContent}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {fab}
      </View>
      {footer ? (
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: bottomInset + space.md }]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
});
