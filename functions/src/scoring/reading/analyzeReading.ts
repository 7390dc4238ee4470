import type { ReadingEvidence } from '../../../../src/domain/entities';
import { LIMITS } from '../../../../src/domain/limits';
import type { Analysis, ReadingRequest } from '../../ports/Scorer';
import { analyzeSpeech } from '../speech/analyzeSpeech';
import { judgeReading } from './judgeReading';

export function analyzeReading(request: ReadingRequest): Promise<Analysis<ReadingEvidence>> {
  return analyzeSpeech(request.audio, LIMITS.maxReadingDurationMs, (speech) => judgeReading(request, speech));
}
