import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

export interface SpeechModelFiles {
  /** The name of the directory, which reports show as the model's name. */
  name: string;
  weightsPath: string;
  tokensPath: string;
}

/** Returns the model in the directory that SPEECH_MODEL_DIR names, or null if there is none. */
export function findSpeechModelFiles(env: Partial<NodeJS.ProcessEnv> = process.env): SpeechModelFiles | null {
  if (!env.SPEECH_MODEL_DIR) return null;
  // npm sets INIT_CWD to the directory where the command was typed; the emulator changes the working directory.
  const directory = path.resolve(env.INIT_CWD ?? '.', env.SPEECH_MODEL_DIR);
  const tokensPath = path.join(directory, 'tokens.txt');
  if (!existsSync(tokensPath)) return null;
  const weightsName = readdirSync(directory)
    .sort()
    .find((name) => name.endsWith('.onnx'));
  if (!weightsName) return null;
  return { name: path.basename(directory), weightsPath: path.join(directory, weightsName), tokensPath };
}
