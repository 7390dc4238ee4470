import { OfflineRecognizer } from 'sherpa-onnx-node';

import { FULL_SCALE, SAMPLE_RATE } from '../../functions/src/scoring/audio/samples';
import { INFERENCE_THREAD_COUNT } from '../../functions/src/scoring/speech/acousticModel';
import { findSpeechModelFiles } from '../../functions/src/scoring/speech/modelFiles';

export function toWaveform(samples: Int16Array): Float32Array {
  return new Float32Array(samples).map((sample) => sample / FULL_SCALE);
}

/** Returns sherpa-onnx's transcription with the scorer's own model: the test oracle and the speed baseline. */
export function createSherpaTranscriber() {
  const files = findSpeechModelFiles();
  if (!files) throw new Error('SPEECH_MODEL_DIR names no speech model');
  const recognizer = new OfflineRecognizer({
    modelConfig: {
      senseVoice: { model: files.weightsPath, language: 'zh' },
      tokens: files.tokensPath,
      numThreads: INFERENCE_THREAD_COUNT,
    },
  });
  return (waveform: Float32Array) => {
    const stream = recognizer.createStream();
    stream.acceptWaveform({ sampleRate: SAMPLE_RATE, samples: waveform });
    recognizer.decode(stream);
    return recognizer.getResult(stream);
  };
}
