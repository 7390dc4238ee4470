import { connectFunctionsEmulator, getFunctions, httpsCallable, type Functions } from 'firebase/functions';

import { isOnline } from '../device/network';
import type { CallName, CallRequest, CallResponse } from '../domain/calls';
import { AppError } from '../domain/errors';
import { getFirebase } from './app';
import { convertFirebaseError } from './errors';

const CALL_TIMEOUT_MS = 30_000;

let functions: Functions | undefined;

function getFunctionsClient(): Functions {
  if (functions) return functions;
  const { app, settings } = getFirebase();
  functions = getFunctions(app, settings.region);
  if (settings.emulators) {
    connectFunctionsEmulator(functions, settings.emulators.host, settings.emulators.functionsPort);
  }
  return functions;
}

/** Calls the callable function `name`. Every rejection is an AppError. */
export async function callFunction<Name extends CallName>(
  name: Name,
  request: CallRequest<Name>,
): Promise<CallResponse<Name>> {
  if (!isOnline()) throw new AppError('offline');
  const callable = httpsCallable<CallRequest<Name>, CallResponse<Name>>(getFunctionsClient(), name, {
    timeout: CALL_TIMEOUT_MS,
  });
  try {
    return (await callable(request)).data;
  } catch (error) {
    throw convertFirebaseError(error);
  }
}
