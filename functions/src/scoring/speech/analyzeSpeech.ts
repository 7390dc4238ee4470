import type { Evidence, UnscorableReason } from '../../../../src/domain/entities';
import type { Analysis } from '../../ports/Scorer';
import { loadRecording } from '../audio/loadRecording';
import { getAcousticModel } from './acousticModel';
import { recognizeSpeech, type RecognizedSpeech } from './recognizeSpeech';

/** Decodes and recognises `audio`, then lets `judge` turn the result into evidence. */
export async function analyzeSpeech<E extends Evidence>(
  audio: Uint8Array,
  maxDurationMs: number,
  judge: (speech: RecognizedSpeech) => E | UnscorableReason,
): Promise<Analysis<E>> {
  const model = await getAcousticModel();
  if (!model) return { status: 'unscorable', reason: 'model-unavailable' };
  const result = await loadRecording(audio, maxDurationMs);
  if (result.status === 'unscorable') return result;
  const judgement = judge(await recognizeSpeech(model, result.recording));
  return typeof judgement === 'string'
    ? { status: 'unscorable', reason: judgement }
    : { status: 'analyzed', model: model.name, evidence: judgement };
}
