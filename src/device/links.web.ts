export async function getLaunchUrl(): Promise<string | null> {
  return window.location.href;
}

/** In a browser, every link starts a new page load. */
export function listenForUrls(): void {}

/** Clears the screen path from the address bar, so that the next navigator starts on the home screen. */
export function resetLocation(): void {
  window.history.replaceState(null, '', '/');
}
