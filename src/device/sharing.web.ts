import type { SharedMessage } from './sharing';

/** Resolves to false when the browser has no Web Share API or denies it, e.g. without a recent user gesture. */
export async function openShareSheet({ title, message }: SharedMessage): Promise<boolean> {
  if (!('share' in navigator)) return false;
  try {
    await navigator.share({ title, text: message });
    return true;
  } catch (error) {
    const wasDismissed = error instanceof DOMException && error.name === 'AbortError';
    return wasDismissed;
  }
}
