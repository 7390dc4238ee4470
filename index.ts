import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import type { BackendSettings } from './app.config';
import { createApp } from './src/createApp';

const backendSettings = Constants.expoConfig?.extra as BackendSettings;

// The operator passes `createMediaStore` here. See docs/deploying.md.
registerRootComponent(
  createApp({ firebase: backendSettings.firebase, inviteBaseUrl: backendSettings.inviteBaseUrl }),
);
