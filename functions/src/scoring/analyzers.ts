import type { Analyzers } from './serveAnalyzers';

/** The real models. Each family is imported on its first request, so a worker loads only what it uses. */
export const modelAnalyzers: Analyzers = {
  analyzeReading: async (request) => (await import('./reading/analyzeReading')).analyzeReading(request),
  analyzeHandwriting: async (request) =>
    (await import('./handwriting/analyzeHandwriting')).analyzeHandwriting(request),
  analyzeRetelling: async (request) =>
    (await import('./retelling/analyzeRetelling')).analyzeRetelling(request),
};
