import { encodeSamples } from '../../../../dev/clips/editing';
import { LIMITS } from '../../../../src/domain/limits';
import { decodeAudio } from './decodeAudio';
import { getDurationMs, SAMPLE_RATE } from './samples';

const TONE_MS = 8000;
const TONE = Int16Array.from(
  { length: (TONE_MS / 1000) * SAMPLE_RATE },
  (_, index) => 8000 * Math.sin(index / 5),
);
const UNREADABLE = { status: 'unscorable', reason: 'media-unreadable' };
const TOO_LONG = { status: 'unscorable', reason: 'media-too-long' };

async function decodeSeconds(bytes: Uint8Array, maxDurationMs = TONE_MS) {
  const result = await decodeAudio(bytes, maxDurationMs);
  return result.status === 'decoded' ? Math.round(getDurationMs(result.samples) / 1000) : result;
}

it.each(['wav', 'm4a', 'webm', 'mp3'] as const)('decodes 48 kHz stereo %s to 16 kHz mono', async (format) => {
  expect(await decodeSeconds(await encodeSamples(TONE, format, 'aformat=r=48000:cl=stereo'))).toBe(8);
});

it.each(['wav', 'm4a', 'webm'] as const)('refuses a truncated %s file', async (format) => {
  const bytes = await encodeSamples(TONE, format);
  expect(await decodeSeconds(bytes.subarray(0, Math.floor(bytes.length * 0.8)))).toEqual(UNREADABLE);
});

it('decodes a streamed WAV file, whose header declares no length', async () => {
  const bytes = Buffer.from(await encodeSamples(TONE.subarray(1), 'wav'));
  bytes.writeUInt32LE(0xffffffff, bytes.indexOf('data') + 4);
  expect(await decodeSeconds(bytes)).toBe(8);
});

it.each([
  ['an empty file', Buffer.alloc(0)],
  ['text', Buffer.from('not audio '.repeat(100))],
  ['an image', Buffer.concat([Buffer.from('P5 16 16 255\n'), Buffer.alloc(256)])],
  ['a playlist', Buffer.from("ffconcat version 1.0\nfile 'input'\n")],
])('refuses %s', async (_, bytes) => {
  expect(await decodeSeconds(bytes)).toEqual(UNREADABLE);
});

it('refuses surround sound', async () => {
  expect(await decodeSeconds(await encodeSamples(TONE, 'wav', 'aformat=cl=5.1'))).toEqual(UNREADABLE);
});

it('accepts a recording that overruns the limit by a second', async () => {
  expect(await decodeSeconds(await encodeSamples(TONE, 'wav'), TONE_MS - 1000)).toBe(8);
});

it('refuses a recording that overruns the limit by more than five seconds', async () => {
  expect(await decodeSeconds(await encodeSamples(TONE, 'wav'), 1000)).toEqual(TOO_LONG);
});

it('refuses an oversized file', async () => {
  expect(await decodeSeconds(new Uint8Array(LIMITS.maxAudioBytes + 1))).toEqual(TOO_LONG);
});
