import type { Analysis } from '../../../functions/src/ports/Scorer';
import type { TestServer } from './TestServer';

export interface SuspendedRun {
  /** Lets the scorer return `analysis`, and resolves when the worker has finished. */
  resume(analysis: Analysis): Promise<void>;
}

/** Starts a job and resolves once its worker holds the lease. */
export function startSuspendedRun(server: TestServer, submissionId: string): Promise<SuspendedRun> {
  return new Promise((resolveStarted) => {
    server.ports.scorer.analyze.mockImplementationOnce(
      () =>
        new Promise((resolveAnalysis) => {
          resolveStarted({
            resume(analysis) {
              resolveAnalysis(analysis);
              return completion;
            },
          });
        }),
    );
    const completion = server.runJob(submissionId);
  });
}
