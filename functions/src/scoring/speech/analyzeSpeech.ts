import type { Evidence, UnscorableReason } from '../../../../src/domain/entities';
import type { Analysis } from '../../ports/Scorer';
import { loadRecording, type Recording } from '../audio/loadRecording';
import { getAcousticModel } from './acousticModel';
import type { Observation } from './observation';
import { recognizeSyllables } from './recognizeSyllables';
import type { SyllableInventory } from './syllableInventory';

/** Decodes and recognises `audio`, then lets `judge` turn the result into evidence. */
export async function analyzeSpeech<E extends Evidence>(
  audio: Uint8Array,
  maxDurationMs: number,
  judge: (
    recording: Recording,
    observations: Observation[],
    inventory: SyllableInventory,
  ) => E | UnscorableReason,
): Promise<Analysis<E>> {
  const model = await getAcousticModel();
  if (!model) return { status: 'unscorable', reason: 'model-unavailable' };
  const result = await loadRecording(audio, maxDurationMs);
  if (result.status === 'unscorable') return result;
  const judgement = judge(
    result.recording,
    await recognizeSyllables(model, result.recording),
    model.inventory,
  );
  return typeof judgement === 'string'
    ? { status: 'unscorable', reason: judgement }
    : { status: 'analyzed', model: model.name, evidence: judgement };
}
