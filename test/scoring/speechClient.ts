import { readFileSync } from 'node:fs';

import { getClipPath, type Clip, type ReadingClip } from '../../dev/clips';
import { createModelScorer } from '../../functions/src/scoring/createModelScorer';
import type { KeyTerms } from '../../src/domain/entities';

function readAudio(source: Clip | Uint8Array): Uint8Array {
  return 'fileName' in source ? readFileSync(getClipPath(source)) : source;
}

/** Call inside `describe`. The worker is closed after that block's tests. */
export function createSpeechClient(workerPath: string, envOverrides: Record<string, string> = {}) {
  const scorer = createModelScorer({
    workerPath,
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, ...envOverrides },
  });
  const { signal } = new AbortController();
  afterAll(() => scorer.close());
  return {
    analyzeReading: (source: Clip | Uint8Array, { text, pinyin }: ReadingClip) =>
      scorer.analyze({ type: 'read_aloud', audio: readAudio(source), text, pinyin }, signal),
    analyzeRetelling: (source: Clip | Uint8Array, keyTerms: KeyTerms) =>
      scorer.analyze({ type: 'book_reading', audio: readAudio(source), keyTerms }, signal),
  };
}
