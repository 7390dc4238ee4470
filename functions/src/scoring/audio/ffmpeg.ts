import { readFile } from 'node:fs/promises';

import createFFmpegCore from '@ffmpeg/core';

import { memoizeAsync } from '../memoize';
import { SAMPLE_RATE } from './samples';

/** FFmpeg's options for the sample format of `samples.ts`. */
export const PCM_OPTIONS = ['-f', 's16le', '-ac', '1', '-ar', String(SAMPLE_RATE)];

const compileFFmpeg = memoizeAsync(async () => {
  // @ffmpeg/core is built for a Web Worker and reads `self.location.href` when it starts.
  Object.assign(globalThis, { self: globalThis, location: { href: '' } });
  return WebAssembly.compile(await readFile(require.resolve('@ffmpeg/core/wasm')));
});

/** Converts `input` in memory. Returns null when FFmpeg fails. */
export async function runFFmpeg(
  input: Uint8Array,
  {
    inputOptions,
    outputOptions,
    onLog,
  }: { inputOptions: string[]; outputOptions: string[]; onLog?: (message: string) => void },
): Promise<Uint8Array | null> {
  const wasmModule = await compileFFmpeg();
  // Each run gets a new instance, because FFmpeg ends a run by aborting and leaks memory when it does.
  const ffmpeg = await createFFmpegCore({
    instantiateWasm(imports, onInstance) {
      const instance = new WebAssembly.Instance(wasmModule, imports);
      onInstance(instance);
      return instance.exports;
    },
  });
  ffmpeg.setLogger(({ message }) => onLog?.(message));
  ffmpeg.FS.writeFile('input', input);
  const exitCode = ffmpeg.exec(
    '-loglevel',
    'warning',
    ...inputOptions,
    '-i',
    'input',
    ...outputOptions,
    'output',
  );
  return exitCode === 0 ? ffmpeg.FS.readFile('output') : null;
}
