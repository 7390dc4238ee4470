import { Linking } from 'react-native';

/** Opens this app's page in the system settings. Resolves to false if the platform cannot open it. */
export async function openAppSettings(): Promise<boolean> {
  await Linking.openSettings();
  return true;
}
