import { initializeApp } from 'firebase-admin/app';

import { createContext } from '../../functions/src/context';
import { invokeCall } from '../../functions/src/invokeCall';
import { runTick } from '../../functions/src/tick';
import type { CallName, CallRequest } from '../../src/domain/calls';
import type { EpochMs } from '../../src/domain/time';
import type { Profile } from '../profiles';
import { createStandIns } from '../standIns/createStandIns';
import { applyStackEnvironment, ROOT_DIRECTORY } from './environment';

/** Runs the server's handlers in this process, against the emulators and stand-ins of `profile`. */
export function connectLocalBackend(profile: Profile) {
  applyStackEnvironment(profile);
  const standIns = createStandIns(ROOT_DIRECTORY, profile);
  const context = createContext({
    app: initializeApp({ projectId: profile.projectId }, crypto.randomUUID()),
    ports: {
      ...standIns,
      scorer: { analyze: () => Promise.reject(new Error('Scoring jobs run in the Functions emulator')) },
    },
    getSmsCodeSecret: () => standIns.smsCodeSecret,
  });
  const getContextAt = (now?: EpochMs) => (now === undefined ? context : { ...context, now: () => now });

  return {
    profile,
    standIns,
    context,
    firestore: context.firestore,
    collections: context.collections,
    /** Runs a callable as `callerId`, with the server's clock at `now` when that is given. */
    call: <Name extends CallName>(
      name: Name,
      callerId: string | null,
      request: CallRequest<Name>,
      now?: EpochMs,
    ) => invokeCall(getContextAt(now), name, callerId, request),
    runTick: () => runTick(context),
  };
}

export type LocalBackend = ReturnType<typeof connectLocalBackend>;
