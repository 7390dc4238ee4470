import { File } from 'expo-file-system';

export function readLocalFile(localUri: string): Promise<ArrayBuffer> {
  return new File(localUri).arrayBuffer();
}
