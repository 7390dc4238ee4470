import { initializeApp } from 'firebase-admin/app';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onCall, onRequest, type CallableOptions } from 'firebase-functions/https';
import type { Expression } from 'firebase-functions/params';
import { onSchedule } from 'firebase-functions/scheduler';

import type { CallName } from '../../src/domain/calls';
import { AppError } from '../../src/domain/errors';
import { createInvitePageHandler } from './classes/invitePage';
import { createContext, type Ports, type ServerContext } from './context';
import { toHttpsError } from './httpsErrors';
import { CALL_NAMES, invokeCall } from './invokeCall';
import { processScoringJob } from './jobs/processScoringJob';
import { runTick } from './tick';

export interface FunctionSettings {
  region: string | Expression<string>;
  getSmsCodeSecret(): string;
  /** The secrets that `getSmsCodeSecret` and the providers read. */
  secrets: CallableOptions['secrets'];
  /** The prefix of the invite page's "Open the app" link. */
  appLinkBase: string;
}

function createCallable(context: ServerContext, name: CallName, options: CallableOptions) {
  return onCall(options, async ({ auth, data }) => {
    try {
      return await invokeCall(context, name, auth?.uid ?? null, data);
    } catch (error) {
      throw error instanceof AppError ? toHttpsError(error) : error;
    }
  });
}

/** Initializes the default Firebase app and returns every Cloud Function, keyed by name. */
export function createFunctions(ports: Ports, settings: FunctionSettings) {
  const { region, secrets, getSmsCodeSecret, appLinkBase } = settings;
  const context = createContext({ app: initializeApp(), ports, getSmsCodeSecret });
  const callables = Object.fromEntries(
    CALL_NAMES.map((name) => [name, createCallable(context, name, { region, secrets, memory: '512MiB' })]),
  ) as Record<CallName, ReturnType<typeof createCallable>>;

  return {
    ...callables,
    invitePage: onRequest({ region }, createInvitePageHandler(appLinkBase)),
    runScoringJob: onDocumentCreated(
      {
        region,
        secrets,
        document: 'scoringJobs/{jobId}',
        concurrency: 1,
        cpu: 2,
        memory: '4GiB',
        timeoutSeconds: 120,
      },
      async ({ data: job }) => {
        if (job) await processScoringJob(context, job.get('submissionId'));
      },
    ),
    minuteTick: onSchedule(
      { region, secrets, schedule: 'every 1 minutes', memory: '512MiB', timeoutSeconds: 540 },
      () => runTick(context),
    ),
  };
}
