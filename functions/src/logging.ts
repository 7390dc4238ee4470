import { error as logError } from 'firebase-functions/logger';

/** Omits the error's message, because a gateway may quote the phone number, the code or a child's name. */
export function logProviderFailure(provider: 'SmsSender' | 'PushSender', error: unknown): void {
  logError(`${provider}.send failed`, { errorName: error instanceof Error ? error.name : typeof error });
}
