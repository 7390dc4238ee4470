import { readFile } from 'node:fs/promises';

import { InferenceSession, Tensor } from 'onnxruntime-node';

import { memoizeAsync } from '../memoize';
import { findSpeechModelFiles, type SpeechModelFiles } from './modelFiles';
import { parseModelMetadata, type ModelMetadata } from './modelMetadata';
import { createSyllableInventory, type SyllableInventory } from './syllableInventory';

/** The scoring function has two CPUs. */
export const INFERENCE_THREAD_COUNT = 2;
/** The output starts with frames for language, emotion, event and text normalisation. */
const PROMPT_FRAME_COUNT = 4;

/** A CTC model with the inputs, output and metadata of sherpa-onnx's `sense_voice_ctc` format. */
export interface AcousticModel {
  name: string;
  /** The first is the CTC blank. */
  tokens: string[];
  inventory: SyllableInventory;
  /** Filterbank frames per output frame. */
  subsamplingFactor: number;
  /** Returns `tokens.length` logits per output frame. */
  computeLogits(filterbank: Float32Array): Promise<Float32Array>;
}

/** Returns the model in SPEECH_MODEL_DIR, loaded once, or null when there is none. */
export const getAcousticModel = memoizeAsync(async () => {
  const files = findSpeechModelFiles();
  if (files) return loadAcousticModel(files);
  console.error(
    `No .onnx file with tokens.txt in SPEECH_MODEL_DIR (${process.env.SPEECH_MODEL_DIR ?? 'unset'})`,
  );
  return null;
});

async function loadAcousticModel(files: SpeechModelFiles): Promise<AcousticModel> {
  const metadata = parseModelMetadata(await readFile(files.weightsPath));
  const session = await InferenceSession.create(files.weightsPath, {
    intraOpNumThreads: INFERENCE_THREAD_COUNT,
    // By default the idle threads keep spinning while the next segment's features are computed.
    extra: { session: { force_spinning_stop: '1' } },
  });
  const tokenLines = (await readFile(files.tokensPath, 'utf8')).trimEnd().split('\n');
  const tokens = tokenLines.map((line) => line.slice(0, line.lastIndexOf(' ')));

  async function computeLogits(filterbank: Float32Array): Promise<Float32Array> {
    const features = stackFrames(filterbank, metadata);
    const frameCount = features.length / metadata.neg_mean.length;
    if (frameCount === 0) return new Float32Array();
    const { logits } = await session.run({
      x: new Tensor('float32', features, [1, frameCount, metadata.neg_mean.length]),
      x_length: new Tensor('int32', [frameCount]),
      language: new Tensor('int32', [metadata.lang_zh]),
      text_norm: new Tensor('int32', [metadata.without_itn]),
    });
    if (logits?.dims[2] !== tokens.length) {
      throw new Error(
        `${files.tokensPath} has ${tokens.length} tokens, but logits has shape [${logits?.dims}]`,
      );
    }
    return (logits.data as Float32Array).subarray(PROMPT_FRAME_COUNT * tokens.length);
  }

  return {
    name: files.name,
    tokens,
    inventory: createSyllableInventory(tokens),
    subsamplingFactor: metadata.lfr_window_shift,
    computeLogits,
  };
}

/**
 * Concatenates neighbouring filterbank frames at a lower frame rate, and normalises mean and variance.
 * Windows are centred, and repeat the first or last frame where they extend past the input.
 */
function stackFrames(filterbank: Float32Array, metadata: ModelMetadata): Float32Array {
  const { lfr_window_size: windowSize, lfr_window_shift: windowShift } = metadata;
  const { neg_mean: negativeMean, inv_stddev: inverseDeviation } = metadata;
  const binCount = negativeMean.length / windowSize;
  const inputCount = filterbank.length / binCount;
  const features = new Float32Array(Math.ceil(inputCount / windowShift) * windowSize * binCount);
  let outputIndex = 0;
  for (let center = 0; center < inputCount; center += windowShift) {
    for (let slot = 0; slot < windowSize; slot++) {
      const frame = Math.min(Math.max(center + slot - ((windowSize - 1) >> 1), 0), inputCount - 1);
      for (let bin = 0; bin < binCount; bin++) {
        const column = slot * binCount + bin;
        features[outputIndex++] =
          (filterbank[frame * binCount + bin]! + negativeMean[column]!) * inverseDeviation[column]!;
      }
    }
  }
  return features;
}
