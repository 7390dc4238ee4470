import type { MediaStoreFactory } from '../ports/MediaStore';

/** What an entry point supplies, apart from the Firebase settings. */
export interface AppConfig {
  /** The public URL of the `invitePage` function, without a trailing slash. */
  inviteBaseUrl: string;
  /** When absent, media operations fail with `provider-missing` and work stays queued. */
  createMediaStore?: MediaStoreFactory;
}

let appConfig: AppConfig | undefined;

export function setAppConfig(config: AppConfig): void {
  appConfig = config;
}

export function getAppConfig(): AppConfig {
  if (!appConfig) throw new Error('getAppConfig() was called before setAppConfig()');
  return appConfig;
}
