import { readFile } from 'node:fs/promises';

import createFFmpegCore from '@ffmpeg/core';

import { SECOND_MS } from '../../../../src/domain/durations';
import { LIMITS } from '../../../../src/domain/limits';
import { memoizeAsync } from '../memoize';
import { getDurationMs, SAMPLE_RATE } from './samples';

export type DecodeResult =
  | { status: 'decoded'; samples: Int16Array }
  | { status: 'unscorable'; reason: 'media-unreadable' | 'media-too-long' };

/** A recorder stops slightly after its limit. */
const DURATION_TOLERANCE_MS = 5 * SECOND_MS;
const MAX_ALLOCATION_BYTES = 32_000_000;
/** Self-contained audio containers. Playlist formats, which name other inputs, are excluded. */
const ALLOWED_DEMUXERS = 'mov,matroska,wav,mp3,ogg,flac,aac,amr,aiff,caf,asf';
/** FFmpeg logs one of these for a truncated MP4, WebM or WAV file, and still exits with code 0. */
const TRUNCATION_MESSAGE = /partial file|File ended prematurely|Packet corrupt/;
/** A streamed WAV file declares no length, so its short last packet is not a truncation. */
const STREAMED_WAV_MESSAGE = /Ignoring maximum wav data size/;

const compileFFmpeg = memoizeAsync(async () => {
  // @ffmpeg/core is built for a Web Worker and reads `self.location.href` when it starts.
  Object.assign(globalThis, { self: globalThis, location: { href: '' } });
  return WebAssembly.compile(await readFile(require.resolve('@ffmpeg/core/wasm')));
});

/** Decodes `bytes` by content, whatever their declared type. Decoding stops just after `maxDurationMs`. */
export async function decodeAudio(bytes: Uint8Array, maxDurationMs: number): Promise<DecodeResult> {
  if (bytes.length > LIMITS.maxAudioBytes) return { status: 'unscorable', reason: 'media-too-long' };
  const allowedDurationMs = maxDurationMs + DURATION_TOLERANCE_MS;

  const ffmpeg = await instantiateFFmpeg();
  let hasTruncationMessage = false;
  let isStreamedWav = false;
  ffmpeg.setLogger(({ message }) => {
    hasTruncationMessage ||= TRUNCATION_MESSAGE.test(message);
    isStreamedWav ||= STREAMED_WAV_MESSAGE.test(message);
  });
  ffmpeg.FS.writeFile('input', bytes);
  const exitCode = ffmpeg.exec(
    ...['-loglevel', 'warning', '-max_alloc', String(MAX_ALLOCATION_BYTES)],
    ...['-format_whitelist', ALLOWED_DEMUXERS, '-i', 'input'],
    ...['-map', '0:a:0', '-ac', '1', '-ar', String(SAMPLE_RATE), '-f', 's16le'],
    // Unlike `-t`, a size limit does not depend on the timestamps in the file.
    ...['-fs', String((allowedDurationMs / SECOND_MS + 1) * SAMPLE_RATE * Int16Array.BYTES_PER_ELEMENT)],
    'output',
  );
  if (exitCode !== 0 || (hasTruncationMessage && !isStreamedWav)) {
    return { status: 'unscorable', reason: 'media-unreadable' };
  }

  const samples = new Int16Array(ffmpeg.FS.readFile('output').buffer);
  if (getDurationMs(samples) > allowedDurationMs) return { status: 'unscorable', reason: 'media-too-long' };
  return { status: 'decoded', samples };
}

/** Each file gets a new instance, because FFmpeg ends a run by aborting and leaks memory when it does. */
async function instantiateFFmpeg() {
  const wasmModule = await compileFFmpeg();
  return createFFmpegCore({
    instantiateWasm(imports, onInstance) {
      const instance = new WebAssembly.Instance(wasmModule, imports);
      onInstance(instance);
      return instance.exports;
    },
  });
}
