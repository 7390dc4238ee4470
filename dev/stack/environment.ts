import path from 'node:path';

import { LOOPBACK_HOST, type Profile } from '../profiles';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Points this process, and every process that it starts, at the stack of `profile`. */
export function applyStackEnvironment({ projectId, ports }: Profile): void {
  Object.assign(process.env, {
    GCLOUD_PROJECT: projectId,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    // Stops the Admin SDK from probing for a Google Cloud metadata server.
    METADATA_SERVER_DETECTION: 'none',
    EXPO_PUBLIC_PROJECT_ID: projectId,
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
  });
  // The functions run in another working directory.
  if (process.env.SPEECH_MODEL_DIR) process.env.SPEECH_MODEL_DIR = path.resolve(process.env.SPEECH_MODEL_DIR);
  if (process.env.OCR_MODEL_DIR) process.env.OCR_MODEL_DIR = path.resolve(process.env.OCR_MODEL_DIR);
}
