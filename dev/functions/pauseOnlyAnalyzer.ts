import { loadRecording, type Recording } from '../../functions/src/scoring/audio/loadRecording';
import { getDurationMs } from '../../functions/src/scoring/audio/samples';
import { findPauses } from '../../functions/src/scoring/reading/findPauses';
import type { Analyzers } from '../../functions/src/scoring/serveAnalyzers';
import type { ReadingEvidence, RetellingEvidence } from '../../src/domain/entities';
import { LIMITS } from '../../src/domain/limits';
import { getScoredCharacters } from '../../src/domain/text';

export const PAUSE_ONLY_MODEL_NAME = '开发替身：只听时长和停顿 (stand-in: length and pauses only)';

/** The fastest plausible reading. Characters that do not fit into the speech at this rate are missing. */
const MIN_CHARACTER_MS = 150;
const FULL_RETELLING_MS = 20_000;

/** Stands in for the speech model when there are no weights. It recognises no words. */
export const pauseOnlyAnalyzer: Pick<Analyzers, 'analyzeReading' | 'analyzeRetelling'> = {
  async analyzeReading({ audio, text }) {
    const result = await loadRecording(audio, LIMITS.maxReadingDurationMs);
    if (result.status === 'unscorable') return result;
    return {
      status: 'analyzed',
      model: PAUSE_ONLY_MODEL_NAME,
      evidence: estimateReading(result.recording, text),
    };
  },
  async analyzeRetelling({ audio }) {
    const result = await loadRecording(audio, LIMITS.maxRetellingDurationMs);
    if (result.status === 'unscorable') return result;
    return {
      status: 'analyzed',
      model: PAUSE_ONLY_MODEL_NAME,
      evidence: estimateRetelling(result.recording),
    };
  },
};

/** Spreads the characters of `text` evenly over the speech. */
function estimateReading({ samples, speechIntervals }: Recording, text: string): ReadingEvidence {
  const slotsMs = speechIntervals.flatMap(({ startMs, endMs }) =>
    Array.from(
      { length: Math.ceil((endMs - startMs) / MIN_CHARACTER_MS) },
      (_, slot) => startMs + slot * MIN_CHARACTER_MS,
    ),
  );
  const durationMs = getDurationMs(samples);
  const characterCount = getScoredCharacters(text).length;
  const slotsPerCharacter = Math.max(1, slotsMs.length / characterCount);
  const characters = Array.from({ length: characterCount }, (_, index) => ({
    index,
    timeMs: slotsMs[Math.floor(index * slotsPerCharacter)] ?? durationMs,
  }));
  return {
    type: 'read_aloud',
    durationMs,
    startOffsetsMs: characters.map(({ timeMs }) => timeMs),
    wrongIndexes: [],
    missingIndexes: characters.slice(slotsMs.length).map(({ index }) => index),
    extraIndexes: [],
    pauses: findPauses(speechIntervals, characters.slice(0, slotsMs.length)),
  };
}

function estimateRetelling({ samples, speechIntervals }: Recording): RetellingEvidence {
  const speechMs = speechIntervals.reduce((sum, { startMs, endMs }) => sum + endMs - startMs, 0);
  const relevance = Math.round(100 * Math.min(1, speechMs / FULL_RETELLING_MS));
  return { type: 'book_reading', durationMs: getDurationMs(samples), relevance, heardTerms: [] };
}
