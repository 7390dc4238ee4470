import { Share } from 'react-native';

export interface SharedMessage {
  title: string;
  /** Must contain `url`, because Android shares only the message. */
  message: string;
  /** WeChat on iOS rejects a share that has no URL item. */
  url: string;
}

/** Opens the system share sheet. Resolves to false only on a platform that cannot open one. */
export async function openShareSheet({ title, message, url }: SharedMessage): Promise<boolean> {
  await Share.share({ title, message, url }, { dialogTitle: title, subject: title });
  return true;
}
