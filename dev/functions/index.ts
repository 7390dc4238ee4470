import path from 'node:path';

import { createFunctions } from '../../functions/src/createFunctions';
import { createModelScorer } from '../../functions/src/scoring/createModelScorer';
import { findProfile, getUrls, REGION } from '../profiles';
import { createStandIns } from '../standIns/createStandIns';

// This file runs from dev/functions/lib.
const rootDirectory = path.resolve(__dirname, '../../..');
const profile = findProfile(process.env.GCLOUD_PROJECT);
const { smsSender, pushSender, mediaStore, smsCodeSecret } = createStandIns(
  rootDirectory,
  profile,
  console.log,
);
const scorer = createModelScorer({ workerPath: path.join(__dirname, 'worker.js') });

module.exports = createFunctions(
  { smsSender, pushSender, mediaStore, scorer },
  {
    region: REGION,
    getSmsCodeSecret: () => smsCodeSecret,
    secrets: [],
    appLinkBase: `${getUrls(profile).web}/`,
  },
);
