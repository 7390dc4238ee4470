// Prints the greedy transcripts of two clips, from the scorer's features and from sherpa-onnx, as JSON.
// It runs in its own process because onnxruntime-node rejects the typed arrays of Jest's sandbox.

import { READING_CLIPS } from '../../dev/clips';
import { concatSamples, readClipSamples } from '../../dev/clips/editing';
import { createSherpaTranscriber, toWaveform } from '../../dev/clips/sherpa';
import { SAMPLES_PER_MS } from '../../functions/src/scoring/audio/samples';
import { getAcousticModel } from '../../functions/src/scoring/speech/acousticModel';
import { computeFilterbank, STANDARD_FRAME_SHIFT } from '../../functions/src/scoring/speech/filterbank';

async function transcribeGreedily(samples: Int16Array): Promise<string[]> {
  const model = await getAcousticModel();
  if (!model) throw new Error('SPEECH_MODEL_DIR names no speech model');
  const logits = await model.computeLogits(
    computeFilterbank(new Float32Array(samples), STANDARD_FRAME_SHIFT, 1),
  );
  const tokenCount = model.tokens.length;
  const frameMs = (model.subsamplingFactor * STANDARD_FRAME_SHIFT) / SAMPLES_PER_MS;
  const tokenIds = Array.from({ length: logits.length / tokenCount }, (_, frame) => {
    const frameLogits = logits.subarray(frame * tokenCount, (frame + 1) * tokenCount);
    return frameLogits.indexOf(Math.max(...frameLogits));
  });
  return tokenIds.flatMap((id, frame) =>
    id === 0 || id === tokenIds[frame - 1] ? [] : `${model.tokens[id]}@${frame * frameMs}`,
  );
}

async function printTranscripts(): Promise<void> {
  const clips = [READING_CLIPS['jing-ye-si'], READING_CLIPS['si-ma-guang']];
  const samples = concatSamples(await Promise.all(clips.map(readClipSamples)));
  const { tokens, timestamps } = createSherpaTranscriber()(toWaveform(samples));
  const expected = timestamps.map((seconds, index) => `${tokens[index]}@${Math.round(seconds * 1000)}`);
  console.log(JSON.stringify({ actual: await transcribeGreedily(samples), expected }));
}

void printTranscripts();
