import { useEffect, type ComponentType, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { SessionGate } from './app/SessionGate';
import { AppFrame } from './components/ui/AppFrame';
import { RecoveryScreen } from './components/ui/RecoveryScreen';
import { resetLocation } from './device/links';
import { startNetworkMonitor } from './device/network';
import { initializeFirebase, type FirebaseSettings } from './firebase/app';
import { initializeI18n } from './i18n';
import { setAppConfig, type AppConfig } from './services/appConfig';
import { getDeviceLanguage, restoreLanguage } from './services/languageService';
import { openLaunchLink, startLinkMonitor } from './services/linkService';
import { startSessionMonitor } from './services/sessionService';

export interface AppOptions extends AppConfig {
  firebase: FirebaseSettings;
  /** Rendered above every screen. */
  overlay?: ReactNode;
}

/** Connects the app to the given backend and ports, and returns its root component. Call it once. */
export function createApp({ firebase, overlay, ...config }: AppOptions): ComponentType {
  setAppConfig(config);
  initializeFirebase(firebase);
  initializeI18n(getDeviceLanguage());
  startNetworkMonitor();
  startSessionMonitor();
  startLinkMonitor();
  void restoreLanguage();

  return function App() {
    // Android can start a new activity in a running process. Its link remounts the root and emits no event.
    useEffect(() => {
      void openLaunchLink();
    }, []);

    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppFrame>
          <ErrorBoundary
            onReset={resetLocation}
            fallbackRender={({ resetErrorBoundary }) => <RecoveryScreen onRetry={resetErrorBoundary} />}
          >
            <SessionGate />
          </ErrorBoundary>
          {overlay}
        </AppFrame>
      </SafeAreaProvider>
    );
  };
}
