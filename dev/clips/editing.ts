import { readFile } from 'node:fs/promises';

import { decodeAudio } from '../../functions/src/scoring/audio/decodeAudio';
import { PCM_OPTIONS, runFFmpeg } from '../../functions/src/scoring/audio/ffmpeg';
import { SAMPLES_PER_MS } from '../../functions/src/scoring/audio/samples';
import { LIMITS } from '../../src/domain/limits';
import { getClipPath, type Clip } from './index';

const ENCODER_OPTIONS = {
  wav: ['-f', 'wav'],
  m4a: ['-c:a', 'aac', '-aac_coder', 'fast', '-b:a', '32k', '-movflags', 'faststart', '-f', 'mp4'],
  webm: ['-c:a', 'libvorbis', '-f', 'webm'],
  mp3: ['-f', 'mp3'],
};

export async function readClipSamples(clip: Clip): Promise<Int16Array> {
  const result = await decodeAudio(await readFile(getClipPath(clip)), LIMITS.maxReadingDurationMs);
  if (result.status !== 'decoded') throw new Error(`Cannot decode ${clip.fileName}: ${result.reason}`);
  return result.samples;
}

export function createSilence(durationMs: number): Int16Array {
  return new Int16Array(durationMs * SAMPLES_PER_MS);
}

export function concatSamples(parts: readonly Int16Array[]): Int16Array {
  const samples = new Int16Array(parts.reduce((sum, part) => sum + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    samples.set(part, offset);
    offset += part.length;
  }
  return samples;
}

/** `filterGraph` is in FFmpeg's filter syntax. */
export async function encodeSamples(
  samples: Int16Array,
  format: keyof typeof ENCODER_OPTIONS,
  filterGraph = 'anull',
): Promise<Uint8Array> {
  const bytes = await runFFmpeg(new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength), {
    inputOptions: PCM_OPTIONS,
    outputOptions: ['-filter_complex', filterGraph, ...ENCODER_OPTIONS[format]],
  });
  if (!bytes) throw new Error(`FFmpeg failed with format "${format}" and filterGraph "${filterGraph}"`);
  return bytes;
}
