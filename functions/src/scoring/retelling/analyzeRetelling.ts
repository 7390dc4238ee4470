import type { RetellingEvidence } from '../../../../src/domain/entities';
import { LIMITS } from '../../../../src/domain/limits';
import type { Analysis, RetellingRequest } from '../../ports/Scorer';
import { deriveReadings } from '../../tasks/readings';
import { getDurationMs } from '../audio/samples';
import { analyzeSpeech } from '../speech/analyzeSpeech';
import { computeMatchCost, listExpectedSyllables } from '../speech/expectedSyllables';
import { isClear } from '../speech/observation';

export async function analyzeRetelling({
  audio,
  keyTerms,
}: RetellingRequest): Promise<Analysis<RetellingEvidence>> {
  const terms = [...new Set([...keyTerms.rangeTerms, ...keyTerms.bookTerms])];
  const readings = await Promise.all(terms.map(deriveReadings));
  return analyzeSpeech<RetellingEvidence>(
    audio,
    LIMITS.maxRetellingDurationMs,
    (recording, observations, inventory) => {
      if (terms.length < LIMITS.keyTermCount.min) return 'too-few-key-terms';
      const clearObservations = observations.filter(isClear);
      const heardTerms = terms.filter((term, index) => {
        const expected = listExpectedSyllables(term, readings[index] ?? [], inventory);
        return clearObservations.some((_, start) =>
          expected.every((syllable, offset) => {
            const observation = clearObservations[start + offset];
            return observation && computeMatchCost(syllable, observation) < 3;
          }),
        );
      });
      const relevance = Math.round(100 * Math.min(1, heardTerms.length / LIMITS.keyTermCount.min));
      return { type: 'book_reading', durationMs: getDurationMs(recording.samples), relevance, heardTerms };
    },
  );
}
