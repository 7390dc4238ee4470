import type { ConfigContext, ExpoConfig } from 'expo/config';

import type { AppOptions } from './src/createApp';

export type BackendSettings = Pick<AppOptions, 'firebase' | 'inviteBaseUrl'>;

/** Reads the settings listed in `.env.example`. A `demo-` project id cannot belong to a real project. */
function readBackendSettings(): BackendSettings {
  const projectId = process.env.FIREBASE_PROJECT_ID || 'demo-unconfigured';
  const region = process.env.FUNCTIONS_REGION || 'asia-east2';
  return {
    firebase: { options: { projectId, apiKey: process.env.FIREBASE_API_KEY || projectId }, region },
    inviteBaseUrl:
      process.env.INVITE_BASE_URL || `https://${region}-${projectId}.cloudfunctions.net/invitePage`,
  };
}

export default function createExpoConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return {
    ...config,
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined },
    extra: { ...config.extra, ...readBackendSettings() },
  };
}
