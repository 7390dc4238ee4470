/** In a browser, every link starts a new page load. */
export async function listenForUrls(listener: (url: string) => void): Promise<void> {
  listener(window.location.href);
}

/** Clears the screen path from the address bar, so that the next navigator starts on the home screen. */
export function resetLocation(): void {
  window.history.replaceState(null, '', '/');
}
