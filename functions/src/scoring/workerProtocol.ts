import type { Analysis } from '../ports/Scorer';

/** The parent sends one `ScoringRequest` at a time, and the worker answers each with one response. */
export type WorkerResponse = { ok: true; analysis: Analysis } | { ok: false; message: string };
