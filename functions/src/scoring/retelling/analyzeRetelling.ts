import type { RetellingEvidence } from '../../../../src/domain/entities';
import { LIMITS } from '../../../../src/domain/limits';
import { hasEnoughKeyTerms } from '../../../../src/domain/taskContent';
import type { Analysis, RetellingRequest } from '../../ports/Scorer';
import { analyzeSpeech } from '../speech/analyzeSpeech';
import { judgeRetelling } from './judgeRetelling';
import { prepareTerms } from './terms';

export async function analyzeRetelling({
  audio,
  keyTerms,
}: RetellingRequest): Promise<Analysis<RetellingEvidence>> {
  if (!hasEnoughKeyTerms(keyTerms)) return { status: 'unscorable', reason: 'too-few-key-terms' };
  const terms = await prepareTerms(keyTerms);
  return analyzeSpeech(audio, LIMITS.maxRetellingDurationMs, (speech) => judgeRetelling(terms, speech));
}
