import type { App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import type { CallName, CallResponse, ParsedRequest } from '../../src/domain/calls';
import { MINUTE_MS } from '../../src/domain/durations';
import { AppError } from '../../src/domain/errors';
import type { EpochMs } from '../../src/domain/time';
import { createCollections, type Collections } from './database/collections';
import type { MediaStore } from './ports/MediaStore';
import type { PushSender } from './ports/PushSender';
import type { Scorer } from './ports/Scorer';
import type { SmsSender } from './ports/SmsSender';

/** A call that needs a missing provider fails with `provider-missing`. */
export interface Ports {
  smsSender?: SmsSender;
  pushSender?: PushSender;
  mediaStore?: MediaStore;
  scorer: Scorer;
}

export interface ContextOptions {
  app: App;
  ports: Ports;
  getSmsCodeSecret(): string;
  /** Defaults to the system clock. */
  now?(): EpochMs;
  /** Defaults to 60 seconds. */
  scoringTimeoutMs?: number;
}

/** Everything that a handler depends on. */
export interface ServerContext extends Required<Omit<ContextOptions, 'app'>> {
  auth: Auth;
  firestore: Firestore;
  collections: Collections;
}

export type CallHandler<Name extends CallName, CallerId = string> = (
  context: ServerContext,
  callerId: CallerId,
  request: ParsedRequest<Name>,
) => Promise<CallResponse<Name>>;

/** A handler that signed-out callers can reach. */
export type PublicCallHandler<Name extends CallName> = CallHandler<Name, string | null>;

export function createContext(options: ContextOptions): ServerContext {
  const { app, ports, getSmsCodeSecret, now = Date.now, scoringTimeoutMs = MINUTE_MS } = options;
  const firestore = getFirestore(app);
  const collections = createCollections(firestore);
  return { auth: getAuth(app), firestore, collections, ports, getSmsCodeSecret, now, scoringTimeoutMs };
}

export function requireMediaStore({ ports }: ServerContext): MediaStore {
  if (!ports.mediaStore) throw new AppError('provider-missing', { provider: 'MediaStore' });
  return ports.mediaStore;
}
