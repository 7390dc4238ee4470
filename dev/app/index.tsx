import { registerRootComponent } from 'expo';

import { createApp } from '../../src/createApp';
import { DEV_PROFILE, findProfile, getUrls, LOOPBACK_HOST, REGION } from '../profiles';
import { DevPanel } from './DevPanel';
import { createLocalMediaStore } from './localMediaStore';

const profile = findProfile(process.env.EXPO_PUBLIC_PROJECT_ID);
const host = process.env.EXPO_PUBLIC_DEV_HOST ?? LOOPBACK_HOST;
const urls = getUrls(profile, host);
const { ports, projectId } = profile;

registerRootComponent(
  createApp({
    firebase: {
      options: { projectId, apiKey: projectId },
      region: REGION,
      emulators: {
        host,
        authPort: ports.auth,
        firestorePort: ports.firestore,
        functionsPort: ports.functions,
      },
    },
    inviteBaseUrl: `${urls.functions}/invitePage`,
    createMediaStore: createLocalMediaStore,
    overlay: profile === DEV_PROFILE && <DevPanel standInsUrl={urls.standIns} />,
  }),
);
