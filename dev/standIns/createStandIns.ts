import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { getUrls, type Profile } from '../profiles';
import { createDiskMediaStore } from './diskMediaStore';
import { createOutbox } from './outbox';

export function getDataDirectory(rootDirectory: string, profile: Profile): string {
  return path.join(rootDirectory, '.dev-data', profile.name);
}

function readOrCreateSecret(filePath: string): string {
  if (!existsSync(filePath)) writeFileSync(filePath, randomUUID());
  return readFileSync(filePath, 'utf8');
}

/** Creates the local SmsSender, PushSender and MediaStore. Every process of a stack shares their files. */
export function createStandIns(rootDirectory: string, profile: Profile, log?: (line: string) => void) {
  const dataDirectory = getDataDirectory(rootDirectory, profile);
  const mediaDirectory = path.join(dataDirectory, 'media');
  mkdirSync(mediaDirectory, { recursive: true });
  return {
    ...createOutbox(path.join(dataDirectory, 'outbox.jsonl'), log),
    smsCodeSecret: readOrCreateSecret(path.join(dataDirectory, 'sms-code.secret')),
    mediaStore: createDiskMediaStore({
      directory: mediaDirectory,
      baseUrl: `${getUrls(profile, process.env.EXPO_PUBLIC_DEV_HOST).standIns}/media`,
      signingSecret: readOrCreateSecret(path.join(dataDirectory, 'media-url.secret')),
    }),
  };
}
