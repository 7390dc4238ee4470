import { serveAnalyzers } from '../../functions/src/scoring/serveAnalyzers';

let activeRequestCount = 0;

const rejectRequest = () => Promise.reject(new Error('injected failure'));

// A reading's `text` selects the fault. The answer's `model` is "<pid>:<text>:<concurrent requests>".
serveAnalyzers({
  async analyzeReading({ text }) {
    if (text === 'throw') return rejectRequest();
    if (text === 'exit') process.exit(3);
    if (text === 'block') Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
    activeRequestCount++;
    await new Promise((resolve) => setTimeout(resolve, 10));
    const model = `${process.pid}:${text}:${activeRequestCount--}`;
    return {
      status: 'analyzed',
      model,
      evidence: { type: 'book_reading', durationMs: 0, relevance: 0, heardTerms: [] },
    };
  },
  analyzeHandwriting: rejectRequest,
  analyzeRetelling: rejectRequest,
});

// A native library's handle can keep the event loop alive in the same way.
setInterval(() => undefined, 1000);
