import { estimateSignalToNoiseDb } from '../audio/levels';
import type { Recording } from '../audio/loadRecording';
import { getDurationMs, SAMPLES_PER_MS, sliceSamples, type Interval } from '../audio/samples';
import type { AcousticModel } from './acousticModel';
import { decodeLogits } from './decodeLogits';
import { computeFilterbank, STANDARD_FRAME_SHIFT } from './filterbank';
import { mergePasses } from './mergePasses';
import { findLikeliestSyllable, type Observation } from './observation';
import { computeGain, extractExcerpt, normalizeSamples, splitAtPauses } from './prepareAudio';
import type { SyllableInventory } from './syllableInventory';

export interface RecognizedSpeech {
  durationMs: number;
  speechIntervals: Interval[];
  signalToNoiseDb: number;
  /** In time order. */
  observations: Observation[];
  /** How many recognition passes were averaged. */
  passCount: number;
  inventory: SyllableInventory;
}

/** Maps a child's or a reciter's voice towards the adult conversational speech that the model was trained on. */
interface VoiceAdaptation {
  /** Speed-up factor. It lengthens the frame shift, which leaves the pitch unchanged. */
  tempo: number;
  /** Vocal tract length normalisation factor. */
  warp: number;
}

const ADAPTATIONS: VoiceAdaptation[] = [
  { tempo: 1, warp: 1 },
  { tempo: 1, warp: 1.1 },
  { tempo: 1.2, warp: 1 },
  { tempo: 1.2, warp: 1.2 },
  { tempo: 1.4, warp: 1 },
  { tempo: 1.4, warp: 1.1 },
  { tempo: 1.4, warp: 1.2 },
  { tempo: 1.65, warp: 1.1 },
];
const EXCERPT_MS = 8000;

/** A recording is recognised under as many adaptations as fit into this much audio, and at least one. */
const AUDIO_BUDGET_MS = 300_000;
const MAX_PASS_COUNT = 5;

/** Frames of one pass within this distance, at tempo 1, belong to one syllable. */
const PEAK_RADIUS_MS = 100;

/** Returns what the model heard in `recording`, without reference to any text. */
export async function recognizeSpeech(model: AcousticModel, recording: Recording): Promise<RecognizedSpeech> {
  const durationMs = getDurationMs(recording.samples);
  const excerpt = extractExcerpt(recording, EXCERPT_MS);
  const gain = computeGain(excerpt);
  const passCount = Math.min(Math.max(Math.floor(AUDIO_BUDGET_MS / durationMs), 1), MAX_PASS_COUNT);
  const adaptations = (await rankAdaptations(model, normalizeSamples(excerpt, gain))).slice(0, passCount);

  const observations: Observation[] = [];
  for (const segment of splitAtPauses(recording)) {
    const samples = normalizeSamples(sliceSamples(recording.samples, segment), gain);
    const passes: Observation[][] = [];
    for (const adaptation of adaptations) passes.push(await runPass(model, samples, adaptation));
    for (const observation of mergePasses(passes)) {
      observations.push({ ...observation, timeMs: Math.round(segment.startMs + observation.timeMs) });
    }
  }
  return {
    durationMs,
    speechIntervals: recording.speechIntervals,
    signalToNoiseDb: estimateSignalToNoiseDb(recording.samples),
    observations,
    passCount,
    inventory: model.inventory,
  };
}

async function runPass(
  model: AcousticModel,
  samples: Float32Array,
  { tempo, warp }: VoiceAdaptation,
): Promise<Observation[]> {
  const frameShift = Math.round(STANDARD_FRAME_SHIFT * tempo);
  const frameMs = (model.subsamplingFactor * frameShift) / SAMPLES_PER_MS;
  const logits = await model.computeLogits(computeFilterbank(samples, frameShift, warp));
  return decodeLogits(logits, model.inventory, frameMs, PEAK_RADIUS_MS * tempo);
}

/** Orders `ADAPTATIONS` by how many syllables of `excerpt` the model hears with confidence. */
async function rankAdaptations(model: AcousticModel, excerpt: Float32Array): Promise<VoiceAdaptation[]> {
  const ratings = [];
  for (const adaptation of ADAPTATIONS) {
    const syllables = (await runPass(model, excerpt, adaptation)).map(findLikeliestSyllable);
    ratings.push({
      adaptation,
      confidence: syllables.reduce((sum, { probability }) => sum + probability ** 2, 0),
    });
  }
  return ratings.sort((a, b) => b.confidence - a.confidence).map(({ adaptation }) => adaptation);
}
