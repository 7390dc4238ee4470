const EMULATOR_HOSTS = {
  FIRESTORE_EMULATOR_HOST: process.env.FIRESTORE_EMULATOR_HOST,
  FIREBASE_AUTH_EMULATOR_HOST: process.env.FIREBASE_AUTH_EMULATOR_HOST,
};

/** Without the variable, the SDKs would try to reach the hosted service. */
export function requireEmulatorHost(variableName: keyof typeof EMULATOR_HOSTS): string {
  const host = EMULATOR_HOSTS[variableName];
  if (!host) throw new Error(`${variableName} is not set. Run this suite with "npm run test:server".`);
  return host;
}

export async function clearFirestore(projectId: string): Promise<void> {
  const host = requireEmulatorHost('FIRESTORE_EMULATOR_HOST');
  const url = `http://${host}/emulator/v1/projects/${projectId}/databases/(default)/documents`;
  const response = await fetch(url, { method: 'DELETE' });
  if (!response.ok) throw new Error(`Clearing project ${projectId} failed with status ${response.status}`);
}
