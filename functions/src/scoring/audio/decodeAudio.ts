import { SECOND_MS } from '../../../../src/domain/durations';
import { LIMITS } from '../../../../src/domain/limits';
import { PCM_OPTIONS, runFFmpeg } from './ffmpeg';
import { getDurationMs, SAMPLES_PER_MS } from './samples';

export type DecodeResult =
  | { status: 'decoded'; samples: Int16Array }
  | { status: 'unscorable'; reason: 'media-unreadable' | 'media-too-long' };

/** A recorder stops slightly after its limit. */
const DURATION_TOLERANCE_MS = 5 * SECOND_MS;
const MAX_ALLOCATION_BYTES = 32_000_000;
/** Self-contained audio containers. Playlist formats, which name other inputs, are excluded. */
const ALLOWED_DEMUXERS = 'mov,matroska,wav,mp3,ogg,flac,aac,amr,aiff,caf,asf';
/** Fails on the first frame of surround sound, which no phone records and which is slow to decode. */
const MONO_OR_STEREO_OPTIONS = [
  '-noauto_conversion_filters',
  '-af',
  'aformat=channel_layouts=mono|stereo,aresample',
];
/** FFmpeg logs one of these for a truncated MP4, WebM or WAV file, and still exits with code 0. */
const TRUNCATION_MESSAGE = /partial file|File ended prematurely|Packet corrupt/;
/** A streamed WAV file declares no length, so its short last packet is not a truncation. */
const STREAMED_WAV_MESSAGE = /Ignoring maximum wav data size/;

/** Decodes `bytes` by content, whatever their declared type. Decoding stops just after `maxDurationMs`. */
export async function decodeAudio(bytes: Uint8Array, maxDurationMs: number): Promise<DecodeResult> {
  if (bytes.length > LIMITS.maxAudioBytes) return { status: 'unscorable', reason: 'media-too-long' };
  const allowedDurationMs = maxDurationMs + DURATION_TOLERANCE_MS;
  const maxOutputBytes = (allowedDurationMs + SECOND_MS) * SAMPLES_PER_MS * Int16Array.BYTES_PER_ELEMENT;

  let hasTruncationMessage = false;
  let isStreamedWav = false;
  const output = await runFFmpeg(bytes, {
    inputOptions: ['-max_alloc', String(MAX_ALLOCATION_BYTES), '-format_whitelist', ALLOWED_DEMUXERS],
    // Unlike `-t`, the size limit `-fs` does not depend on the timestamps in the file.
    outputOptions: [
      '-map',
      '0:a:0',
      ...MONO_OR_STEREO_OPTIONS,
      ...PCM_OPTIONS,
      '-fs',
      String(maxOutputBytes),
    ],
    onLog(message) {
      hasTruncationMessage ||= TRUNCATION_MESSAGE.test(message);
      isStreamedWav ||= STREAMED_WAV_MESSAGE.test(message);
    },
  });
  if (!output || (hasTruncationMessage && !isStreamedWav))
    return { status: 'unscorable', reason: 'media-unreadable' };

  const samples = new Int16Array(output.buffer);
  if (getDurationMs(samples) > allowedDurationMs) return { status: 'unscorable', reason: 'media-too-long' };
  return { status: 'decoded', samples };
}
