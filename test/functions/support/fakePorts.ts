import type { MediaStore } from '../../../functions/src/ports/MediaStore';
import type { PushSender } from '../../../functions/src/ports/PushSender';
import type { Analysis, ScoringRequest } from '../../../functions/src/ports/Scorer';
import type { SmsSender } from '../../../functions/src/ports/SmsSender';
import type { Evidence, ReadingEvidence } from '../../../src/domain/entities';

export const FAKE_MODEL_NAME = 'fake-model';
export const FAKE_RELEVANCE = 80;

function buildAnalysis(evidence: Evidence): Analysis {
  return { status: 'analyzed', model: FAKE_MODEL_NAME, evidence };
}

/** With no `overrides`, describes a reading without an error. */
export function buildReadingAnalysis(overrides: Partial<ReadingEvidence> = {}): Analysis {
  return buildAnalysis({
    type: 'read_aloud',
    durationMs: 12_000,
    startOffsetsMs: [],
    wrongIndexes: [],
    missingIndexes: [],
    extraIndexes: [],
    pauses: [],
    ...overrides,
  });
}

/** Hears a perfect reading, finds only the first handwriting target, and rates a retelling `FAKE_RELEVANCE`. */
async function analyzeRequest({ type }: ScoringRequest, _signal: AbortSignal): Promise<Analysis> {
  if (type === 'read_aloud') return buildReadingAnalysis();
  if (type === 'book_reading') {
    return buildAnalysis({ type, durationMs: 60_000, relevance: FAKE_RELEVANCE, heardTerms: ['孙悟空'] });
  }
  const box = { x: 0, y: 0, width: 0.1, height: 0.1 };
  return buildAnalysis({
    type,
    photos: [{ width: 1200, height: 1600, rotation: 0 }],
    matches: [{ index: 0, photoIndex: 0, box, stroke: 90, structure: 80, neatness: 70 }],
    looksPrinted: false,
  });
}

function createMemoryMediaStore(): MediaStore & { files: Map<string, Uint8Array> } {
  const files = new Map<string, Uint8Array>();
  return {
    files,
    createUploadTarget: async (key) => ({ url: `memory:${key}`, headers: {} }),
    getUrl: async (key, expiresAt) => `memory:${key}?expiresAt=${expiresAt}`,
    getByteCount: async (key) => files.get(key)?.length ?? null,
    read: async (key) => files.get(key) ?? Promise.reject(new Error(`No file is stored under key ${key}`)),
    remove: async (key) => {
      files.delete(key);
    },
  };
}

export function createFakePorts() {
  return {
    smsSender: { send: jest.fn<Promise<void>, Parameters<SmsSender['send']>>().mockResolvedValue() },
    pushSender: { send: jest.fn<Promise<void>, Parameters<PushSender['send']>>().mockResolvedValue() },
    mediaStore: createMemoryMediaStore(),
    scorer: { analyze: jest.fn(analyzeRequest) },
  };
}
