import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { convert } from 'pinyin-pro';

import { PCM_OPTIONS } from '../../../functions/src/scoring/audio/ffmpeg';
import { SAMPLE_RATE, SAMPLES_PER_MS } from '../../../functions/src/scoring/audio/samples';
import { toZhuyin } from './zhuyin';

/** Where Debian's gcin-voice package installs its recordings, one directory per syllable and tone. */
const VOICE_DIRECTORY = '/usr/share/gcin-voice/ogg';
/** Directory name suffixes of the neutral tone and of tones 1 to 4. */
const TONE_SUFFIXES = ['1', '', '2', '3', '4'];
/** Plays a syllable 10% faster and higher, which is closer to a child's voice. */
const SPEED_FILTER = `aresample=${SAMPLE_RATE},asetrate=${1.1 * SAMPLE_RATE}`;
/** The recordings start at the release of a stop or affricate, without the silent closure before it. */
const STOP_INITIAL = /^[bpdtgkjqzc]/;
const CLOSURE_MS = 50;
const BYTES_PER_MS = SAMPLES_PER_MS * Int16Array.BYTES_PER_ELEMENT;

/** A recording that is built by appending syllables and silences. */
export class Utterance {
  private pcm = Buffer.alloc(0);

  get durationMs(): number {
    return Math.round(this.pcm.length / BYTES_PER_MS);
  }

  appendSilence(durationMs: number): void {
    this.pcm = Buffer.concat([this.pcm, Buffer.alloc(durationMs * BYTES_PER_MS)]);
  }

  /** `syllable` is tone-marked pinyin. */
  appendSyllable(syllable: string): void {
    if (STOP_INITIAL.test(syllable)) this.appendSilence(CLOSURE_MS);
    const options = ['-v', 'error', '-i', findRecording(syllable), '-af', SPEED_FILTER, ...PCM_OPTIONS, '-'];
    this.pcm = Buffer.concat([this.pcm, execFileSync('ffmpeg', options)]);
  }

  /** The extension of `outputPath` selects the format. */
  writeFile(outputPath: string): void {
    const options = ['-v', 'error', ...PCM_OPTIONS, '-i', '-', '-b:a', '28k', '-bitexact', '-y', outputPath];
    execFileSync('ffmpeg', options, { input: this.pcm });
  }
}

/** Uses another tone of `syllable` when its own was not recorded. */
function findRecording(syllable: string): string {
  const tone = Number(/\d/.exec(convert(syllable, { format: 'symbolToNum' }))?.[0] ?? 0);
  const recordingPath = [TONE_SUFFIXES[tone], ...TONE_SUFFIXES]
    .map((suffix) => path.join(VOICE_DIRECTORY, `${toZhuyin(syllable)}${suffix}`, '3.ogg'))
    .find(existsSync);
  if (!recordingPath) throw new Error(`No recording of syllable "${syllable}" in ${VOICE_DIRECTORY}`);
  return recordingPath;
}
