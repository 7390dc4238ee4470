import { addEventListener, getInitialURL } from 'expo-linking';

/** Resolves to the URL that launched the app, or its current Android activity. */
export function getLaunchUrl(): Promise<string | null> {
  return getInitialURL();
}

/** Calls `listener` with each URL that is opened while the app is running. */
export function listenForUrls(listener: (url: string) => void): void {
  addEventListener('url', (event) => listener(event.url));
}

/** A phone has no address bar, so there is nothing to reset. */
export function resetLocation(): void {}
