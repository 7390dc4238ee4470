import { addEventListener, getInitialURL } from 'expo-linking';

/** Calls `listener` with the URL that launched the app, if any, and then with each URL opened later. */
export async function listenForUrls(listener: (url: string) => void): Promise<void> {
  addEventListener('url', (event) => listener(event.url));
  const initialUrl = await getInitialURL();
  if (initialUrl) listener(initialUrl);
}

/** A phone has no address bar, so there is nothing to reset. */
export function resetLocation(): void {}
