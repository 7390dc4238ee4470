type EmulatorVariable = 'FIRESTORE_EMULATOR_HOST' | 'FIREBASE_AUTH_EMULATOR_HOST';

/** Without the variable, the SDKs would try to reach the hosted service. */
export function requireEmulatorHost(variableName: EmulatorVariable): string {
  const host = process.env[variableName];
  if (!host) throw new Error(`${variableName} is not set. Run this suite with "npm run test:server".`);
  return host;
}

export async function clearFirestore(projectId: string): Promise<void> {
  const host = requireEmulatorHost('FIRESTORE_EMULATOR_HOST');
  const url = `http://${host}/emulator/v1/projects/${projectId}/databases/(default)/documents`;
  const response = await fetch(url, { method: 'DELETE' });
  if (!response.ok) throw new Error(`Clearing project ${projectId} failed with status ${response.status}`);
}
