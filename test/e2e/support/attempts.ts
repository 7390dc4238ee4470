import { storeAttempt, type AttemptOptions, type MediaFile } from '../../../dev/seed/attempts';
import { createHandwritingSample } from '../../../dev/seed/handwriting';
import type { Evidence, Student, Task } from '../../../src/domain/entities';
import { getScoredCharacters } from '../../../src/domain/text';
import { backend } from './data';

/** In a seeded reading, character n starts at (n + 1) × this offset. */
export const CHARACTER_DURATION_MS = 500;

interface SeedAttemptOptions extends Pick<
  AttemptOptions,
  'attempt' | 'submittedAt' | 'failureReason' | 'reportFields'
> {
  /** Replaces the score that the evidence would give. */
  aiScore?: number;
  wrongIndexes?: number[];
  /** Skipped characters of a reading, or illegible targets of a page. */
  missingIndexes?: number[];
  /** Leaves the attempt in the `scoring` state. */
  isScoring?: boolean;
}

/** Returns 8 kHz, 8-bit mono silence. */
function createSilentWav(durationMs: number): MediaFile {
  const samples = Buffer.alloc(durationMs * 8, 128);
  const header = Buffer.from(
    'RIFF____WAVEfmt \x10\0\0\0\x01\0\x01\0\x40\x1f\0\0\x40\x1f\0\0\x01\0\x08\0data____',
    'latin1',
  );
  header.writeUInt32LE(samples.length + 36, 4);
  header.writeUInt32LE(samples.length, 40);
  return { bytes: Buffer.concat([header, samples]), contentType: 'audio/wav' };
}

async function createSample(
  task: Task,
  options: SeedAttemptOptions,
): Promise<{ file: MediaFile; evidence: Evidence }> {
  const { wrongIndexes = [], missingIndexes = [], aiScore: score = 85 } = options;
  if (task.type === 'handwriting') {
    const getSubScores = () => ({ stroke: score, structure: score, neatness: score });
    return createHandwritingSample({ targetChars: task.targetChars, missingIndexes, getSubScores });
  }
  if (task.type === 'book_reading') {
    const evidence = { type: task.type, durationMs: 10_000, relevance: 80, heardTerms: ['孙悟空', '花果山'] };
    return { file: createSilentWav(evidence.durationMs), evidence };
  }
  const startOffsetsMs = getScoredCharacters(task.text).map(
    (_, index) => (index + 1) * CHARACTER_DURATION_MS,
  );
  const durationMs = (startOffsetsMs.length + 2) * CHARACTER_DURATION_MS;
  return {
    file: createSilentWav(durationMs),
    evidence: {
      type: task.type,
      durationMs,
      startOffsetsMs,
      wrongIndexes,
      missingIndexes,
      extraIndexes: [],
      pauses: [],
    },
  };
}

/** Stores an attempt with playable media and planted evidence. Resolves to its report, if it has one. */
export async function seedAttempt(task: Task, student: Student, options: SeedAttemptOptions = {}) {
  const { aiScore, isScoring, failureReason } = options;
  const { file, evidence } = await createSample(task, options);
  return storeAttempt(backend, task, student, {
    ...options,
    file,
    evidence: isScoring || failureReason ? null : evidence,
    reportFields: { ...(aiScore !== undefined && { aiScore }), ...options.reportFields },
  });
}
