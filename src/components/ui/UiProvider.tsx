import type { ComponentProps, PropsWithChildren } from 'react';
import { PaperProvider } from 'react-native-paper';

import { paperTheme } from '../../theme/paperTheme';
import { ConfirmProvider } from './ConfirmProvider';
import { Icon, type IconName } from './Icon';
import { OverlayOutlet } from './OverlayOutlet';
import { SnackbarProvider } from './SnackbarProvider';

const paperSettings: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => <Icon name={name as IconName} size={size} color={color} />,
};

/**
 * Provides Paper's theme, the dialog and the snackbar. Paper bundles a large icon table, so the sign-in
 * screen stays outside this provider and uses only parts that do not import Paper.
 */
export function UiProvider({ children }: PropsWithChildren) {
  return (
    <PaperProvider theme={paperTheme} settings={paperSettings}>
      <ConfirmProvider>
        <SnackbarProvider>
          {children}
          <OverlayOutlet isRoot />
        </SnackbarProvider>
      </ConfirmProvider>
    </PaperProvider>
  );
}
