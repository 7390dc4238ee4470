export const REGION = 'asia-east2';
export const LOOPBACK_HOST = '127.0.0.1';

function createProfile(name: 'dev' | 'test', projectId: string, portOffset: number) {
  return {
    name,
    projectId,
    ports: {
      web: 8081 + portOffset,
      auth: 9099 + portOffset,
      firestore: 8080 + portOffset,
      firestoreWebsocket: 9150 + portOffset,
      functions: 5001 + portOffset,
      hub: 4400 + portOffset,
      logging: 4500 + portOffset,
      eventarc: 9299 + portOffset,
      tasks: 9499 + portOffset,
      standIns: 5055 + portOffset,
    },
  };
}

/** The project id and ports of one local stack. Tests have their own, so they can run beside `npm run dev`. */
export type Profile = ReturnType<typeof createProfile>;

export const DEV_PROFILE = createProfile('dev', 'demo-inksprout', 0);
export const TEST_PROFILE = createProfile('test', 'demo-inksprout-test', 20_000);

export function findProfile(projectId: string | undefined): Profile {
  return projectId === TEST_PROFILE.projectId ? TEST_PROFILE : DEV_PROFILE;
}

export function getUrls({ projectId, ports }: Profile, host = LOOPBACK_HOST) {
  return {
    web: `http://${host}:${ports.web}`,
    auth: `http://${host}:${ports.auth}`,
    firestore: `http://${host}:${ports.firestore}`,
    functions: `http://${host}:${ports.functions}/${projectId}/${REGION}`,
    standIns: `http://${host}:${ports.standIns}`,
  };
}
