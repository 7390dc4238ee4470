import { inspect } from 'node:util';

import type {
  Analysis,
  HandwritingRequest,
  ReadingRequest,
  RetellingRequest,
  ScoringRequest,
} from '../ports/Scorer';
import type { WorkerResponse } from './workerProtocol';

export interface Analyzers {
  analyzeReading(request: ReadingRequest): Promise<Analysis>;
  analyzeHandwriting(request: HandwritingRequest): Promise<Analysis>;
  analyzeRetelling(request: RetellingRequest): Promise<Analysis>;
}

/** Makes the current process a worker that answers the requests of `createModelScorer`. */
export function serveAnalyzers(analyzers: Analyzers): void {
  const sendResponse = (response: WorkerResponse) => process.send?.(response);

  process.on('message', async (request: ScoringRequest) => {
    try {
      sendResponse({ ok: true, analysis: await dispatchRequest(analyzers, request) });
    } catch (error) {
      sendResponse({ ok: false, message: inspect(error) });
    }
  });
  // The IPC channel closes when the parent ends for any reason, SIGKILL included.
  process.on('disconnect', () => process.exit());
}

function dispatchRequest(analyzers: Analyzers, request: ScoringRequest): Promise<Analysis> {
  switch (request.type) {
    case 'read_aloud':
      return analyzers.analyzeReading(request);
    case 'handwriting':
      return analyzers.analyzeHandwriting(request);
    case 'book_reading':
      return analyzers.analyzeRetelling(request);
  }
}
