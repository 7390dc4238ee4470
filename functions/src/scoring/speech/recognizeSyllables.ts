import type { Recording } from '../audio/loadRecording';
import { getDurationMs, listGaps, SAMPLES_PER_MS, sliceSamples, type Interval } from '../audio/samples';
import type { AcousticModel } from './acousticModel';
import { computeFilterbank, STANDARD_FRAME_SHIFT } from './filterbank';
import { findPeaks } from './findPeaks';
import { isClear, type Observation } from './observation';

/** Maps a voice towards the adult conversational speech that the model was trained on. */
interface VoiceAdaptation {
  /** Speed-up factor. It lengthens the frame shift, which leaves the pitch unchanged. */
  tempo: number;
  /** Vocal tract length normalisation factor. */
  warp: number;
}

const MAX_SEGMENT_MS = 20_000;
const PEAK_RADIUS_MS = 90;

const PROBE_MS = 10_000;
const PROBE_PADDING_MS = 100;
const PROBE_ADAPTATION: VoiceAdaptation = { tempo: 1.2, warp: 1.08 };
const CANDIDATE_WARPS = [1, 1.1, 1.2];
const TARGET_SYLLABLE_MS = 260;
const MAX_TEMPO = 1.7;

/** Returns what the model heard in `recording`, without reference to any text. */
export async function recognizeSyllables(model: AcousticModel, recording: Recording): Promise<Observation[]> {
  const adaptation = await estimateAdaptation(model, extractProbe(recording));
  const observations: Observation[] = [];
  for (const segment of splitAtPauses(recording)) {
    observations.push(
      ...(await recognizeSegment(
        model,
        sliceSamples(recording.samples, segment),
        adaptation,
        segment.startMs,
      )),
    );
  }
  return observations;
}

async function recognizeSegment(
  model: AcousticModel,
  samples: Int16Array,
  { tempo, warp }: VoiceAdaptation,
  startMs = 0,
): Promise<Observation[]> {
  const frameShift = Math.round(STANDARD_FRAME_SHIFT * tempo);
  const frameMs = (model.subsamplingFactor * frameShift) / SAMPLES_PER_MS;
  const logits = await model.computeLogits(computeFilterbank(samples, frameShift, warp));
  const peaks = findPeaks(logits, model.inventory, Math.round((PEAK_RADIUS_MS * tempo) / frameMs));
  return peaks.map(({ frame, ...peak }) => ({ ...peak, timeMs: Math.round(startMs + frame * frameMs) }));
}

/** Takes the tempo from the speaking rate, then the warp under which the model is most confident. */
async function estimateAdaptation(model: AcousticModel, probe: Int16Array): Promise<VoiceAdaptation> {
  const syllableMs = estimateSyllableMs(await recognizeSegment(model, probe, PROBE_ADAPTATION));
  const tempo = Math.min(Math.max(syllableMs / TARGET_SYLLABLE_MS, 1), MAX_TEMPO);
  let best = { warp: 1, confidence: -Infinity };
  for (const warp of CANDIDATE_WARPS) {
    const observations = await recognizeSegment(model, probe, { tempo, warp });
    const confidence = observations.reduce(
      (sum, { probabilities }) => sum + Math.max(...probabilities) ** 2,
      0,
    );
    if (confidence > best.confidence) best = { warp, confidence };
  }
  return { tempo, warp: best.warp };
}

/** Returns the median interval between consecutive syllables. */
function estimateSyllableMs(observations: Observation[]): number {
  const instants = observations.filter(isClear).map(({ timeMs }) => ({ startMs: timeMs, endMs: timeMs }));
  const intervalsMs = listGaps(instants).map(({ startMs, endMs }) => endMs - startMs);
  return intervalsMs.sort((a, b) => a - b)[Math.floor(intervalsMs.length / 2)] ?? TARGET_SYLLABLE_MS;
}

/** Returns the first `PROBE_MS` of speech, with its pauses shortened. */
function extractProbe({ samples, speechIntervals }: Recording): Int16Array {
  const probe = new Int16Array(PROBE_MS * SAMPLES_PER_MS);
  let length = 0;
  let copiedUntilMs = 0;
  for (const interval of speechIntervals) {
    const startMs = Math.max(copiedUntilMs, interval.startMs - PROBE_PADDING_MS);
    copiedUntilMs = interval.endMs + PROBE_PADDING_MS;
    const speech = sliceSamples(samples, { startMs, endMs: copiedUntilMs }).subarray(
      0,
      probe.length - length,
    );
    probe.set(speech, length);
    length += speech.length;
  }
  return probe.subarray(0, length);
}

/** Covers the whole recording, since voice activity detection can miss a quiet syllable. */
function splitAtPauses({ samples, speechIntervals }: Recording): Interval[] {
  const durationMs = getDurationMs(samples);
  const cutPointsMs = listGaps(speechIntervals)
    .sort((a, b) => b.endMs - b.startMs - (a.endMs - a.startMs))
    .map(({ startMs, endMs }) => (startMs + endMs) / 2);
  const segments: Interval[] = [];
  let startMs = 0;
  while (durationMs - startMs > MAX_SEGMENT_MS) {
    const latestEndMs = startMs + MAX_SEGMENT_MS;
    const endMs =
      cutPointsMs.find((ms) => ms > latestEndMs - MAX_SEGMENT_MS / 2 && ms <= latestEndMs) ?? latestEndMs;
    segments.push({ startMs, endMs });
    startMs = endMs;
  }
  return [...segments, { startMs, endMs: durationMs }];
}
