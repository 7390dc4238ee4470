import { setStringAsync } from 'expo-clipboard';

export { getStringAsync as readClipboardText } from 'expo-clipboard';

export async function writeClipboardText(text: string): Promise<void> {
  const isWritten = await setStringAsync(text);
  if (!isWritten) throw new Error('Clipboard.setStringAsync() returned false');
}
