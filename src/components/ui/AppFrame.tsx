import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../theme/layout';
import { colors } from '../../theme/tokens';
import { FontProvider } from './FontProvider';

/** Loads the fonts, and centres the app in a phone-width column on a wide window. */
export function AppFrame({ children }: PropsWithChildren) {
  return (
    <FontProvider>
      <View style={styles.window}>
        <View style={[layout.column, styles.page]}>{children}</View>
      </View>
    </FontProvider>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: colors.window },
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
});
