import AsyncStorage from '@react-native-async-storage/async-storage';

/** Resolves to null when `key` is not set. The caller validates the value. */
export async function readJson(key: string): Promise<unknown> {
  return JSON.parse((await AsyncStorage.getItem(key)) ?? 'null');
}

export function writeJson(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}

export function removeJson(key: string): Promise<void> {
  return AsyncStorage.removeItem(key);
}

export async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}
