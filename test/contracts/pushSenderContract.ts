import type { PushSender } from '../../functions/src/ports/PushSender';
import { buildTaskLink } from '../../src/domain/links';

export interface PushSenderHarness {
  sender: PushSender;
  /** A user whose device may receive test notifications. */
  userId: string;
  /** Resolves to the latest notification sent to `userId`, for example from the gateway's delivery log. */
  readLatestNotification(): Promise<{ title: string; body: string; link?: string } | undefined>;
  /** A sender that the gateway refuses, for example one with a wrong API key. */
  failingSender: PushSender;
}

const TITLE = '小明有新任务';
const BODY = `Task '静夜思 & "春晓"' is due 5 Mar 21:00`;

/** Declares the tests that every PushSender must pass. */
export function describePushSenderContract(providerName: string, harness: PushSenderHarness): void {
  describe(`PushSender contract: ${providerName}`, () => {
    test('delivers the title and the body unchanged', async () => {
      await harness.sender.send(harness.userId, TITLE, BODY);
      expect(await harness.readLatestNotification()).toMatchObject({ title: TITLE, body: BODY });
    });

    test('delivers the link', async () => {
      const link = buildTaskLink('task', 'student');
      await harness.sender.send(harness.userId, TITLE, BODY, link);
      expect(await harness.readLatestNotification()).toMatchObject({ link });
    });

    test('rejects when the gateway refuses', async () => {
      await expect(harness.failingSender.send(harness.userId, TITLE, BODY)).rejects.toBeDefined();
    });
  });
}
