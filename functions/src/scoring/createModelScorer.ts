import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import pLimit from 'p-limit';

import type { Analysis, Scorer, ScoringRequest } from '../ports/Scorer';
import type { WorkerResponse } from './workerProtocol';

export interface ModelScorerOptions {
  /** A module that calls `serveAnalyzers`. */
  workerPath: string;
  /** Node options of the worker. Defaults to those of this process. */
  execArgv?: string[];
  /** Environment of the worker. Defaults to that of this process. */
  env?: NodeJS.ProcessEnv;
}

export interface ModelScorer extends Scorer {
  /** Kills the worker and waits for it to exit. Running, queued and later requests reject. */
  close(): Promise<void>;
}

/**
 * Returns a scorer that runs one request at a time in a worker process. The worker starts on the first request
 * and keeps its models loaded. It is a process because terminating a thread during native inference is unsafe.
 */
export function createModelScorer({ workerPath, execArgv, env }: ModelScorerOptions): ModelScorer {
  const runExclusively = pLimit(1);
  let worker: ChildProcess | null = null;
  let isClosed = false;

  function startWorker(): ChildProcess {
    // The worker's stdout goes to stderr, so a library's logging never mixes with the parent's output.
    const child = fork(workerPath, {
      execArgv,
      env,
      serialization: 'advanced',
      stdio: ['ignore', 2, 2, 'ipc'],
    });
    const killChild = () => child.kill('SIGKILL');
    process.once('exit', killChild);
    child.once('exit', () => process.off('exit', killChild));
    child.channel?.unref();
    return child;
  }

  async function stopWorker(): Promise<void> {
    const child = worker;
    worker = null;
    if (!child?.kill('SIGKILL')) return;
    child.ref();
    await once(child, 'exit');
  }

  async function analyzeInWorker(request: ScoringRequest, signal: AbortSignal): Promise<Analysis> {
    if (signal.aborted) throw signal.reason;
    if (isClosed) throw new Error('analyze() was called on a closed scorer');
    const child = worker?.connected ? worker : startWorker();
    worker = child;

    // Only a busy worker keeps the parent's event loop alive.
    child.ref();
    const response = await rejectOnAbort(sendRequest(child, request), signal).catch(
      async (error: unknown) => {
        await stopWorker();
        throw error;
      },
    );
    child.unref();

    if (!response.ok)
      throw new Error(`Scoring worker failed on a ${request.type} request: ${response.message}`);
    return response.analysis;
  }

  return {
    // The outer `rejectOnAbort` covers the time that a request spends in the queue.
    analyze: (request, signal) => rejectOnAbort(runExclusively(analyzeInWorker, request, signal), signal),
    close() {
      isClosed = true;
      return stopWorker();
    },
  };
}

function sendRequest(child: ChildProcess, request: ScoringRequest): Promise<WorkerResponse> {
  return new Promise((resolve, reject) => {
    const handleExit = (code: number | null, signal: string | null) =>
      reject(new Error(`Scoring worker exited without a response (code ${code}, signal ${signal})`));
    child.once('exit', handleExit).on('error', reject);
    child.once('message', (response: WorkerResponse) => {
      child.off('exit', handleExit).off('error', reject);
      resolve(response);
    });
    child.send(request);
  });
}

function rejectOnAbort<T>(promise: Promise<T>, signal: AbortSignal): Promise<T> {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(signal.reason);
    signal.addEventListener('abort', handleAbort);
    void promise.then(resolve, reject).finally(() => signal.removeEventListener('abort', handleAbort));
  });
}
