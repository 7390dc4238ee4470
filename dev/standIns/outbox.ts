import { appendFile, readFile } from 'node:fs/promises';

import type { PushSender } from '../../functions/src/ports/PushSender';
import type { SmsSender } from '../../functions/src/ports/SmsSender';
import type { OutboxMessage } from './outboxMessage';

export interface Outbox {
  smsSender: SmsSender;
  pushSender: PushSender;
  /** Resolves to every recorded message, oldest first. */
  readMessages(): Promise<OutboxMessage[]>;
}

/** Records SMS codes and pushes in a JSON Lines file, which all function processes share, and delivers none. */
export function createOutbox(filePath: string, log?: (line: string) => void): Outbox {
  const recordMessage = (message: OutboxMessage) => appendFile(filePath, `${JSON.stringify(message)}\n`);
  return {
    smsSender: {
      send(phone, code) {
        log?.(`SMS code for ${phone}: ${code}`);
        return recordMessage({ kind: 'sms', sentAt: Date.now(), phone, code });
      },
    },
    pushSender: {
      send: (userId, title, body, link) =>
        recordMessage({ kind: 'push', sentAt: Date.now(), userId, title, body, link }),
    },
    async readMessages() {
      const lines = (await readFile(filePath, { encoding: 'utf8', flag: 'a+' })).split('\n');
      return lines.slice(0, -1).map((line) => JSON.parse(line));
    },
  };
}
