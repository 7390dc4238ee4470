import type { ComponentProps, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { layout } from '../../theme/layout';
import { paperTheme } from '../../theme/paperTheme';
import { colors } from '../../theme/tokens';
import { ConfirmProvider } from './ConfirmProvider';
import { FontProvider } from './FontProvider';
import { Icon, type IconName } from './Icon';
import { OverlayOutlet } from './OverlayOutlet';
import { SnackbarProvider } from './SnackbarProvider';

const paperSettings: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => <Icon name={name as IconName} size={size} color={color} />,
};

/** Requires a `SafeAreaProvider` ancestor. */
export function UiProvider({ children }: PropsWithChildren) {
  return (
    <FontProvider>
      <PaperProvider theme={paperTheme} settings={paperSettings}>
        <ConfirmProvider>
          <SnackbarProvider>
            <View style={styles.window}>
              <View style={[layout.column, styles.page]}>{children}</View>
              <OverlayOutlet isRoot />
            </View>
          </SnackbarProvider>
        </ConfirmProvider>
      </PaperProvider>
    </FontProvider>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: colors.window },
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
});
