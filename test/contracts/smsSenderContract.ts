import type { SmsSender } from '../../functions/src/ports/SmsSender';

export interface SmsSenderHarness {
  sender: SmsSender;
  /** An 11-digit number that may receive test messages. */
  phone: string;
  /** Resolves to the text of the latest message sent to `phone`, for example from the gateway's delivery log. */
  readLatestText(): Promise<string | undefined>;
  /** A sender that the gateway refuses, for example one with a wrong API key. */
  failingSender: SmsSender;
}

/** Declares the tests that every SmsSender must pass. */
export function describeSmsSenderContract(providerName: string, harness: SmsSenderHarness): void {
  describe(`SmsSender contract: ${providerName}`, () => {
    test('delivers the code with its leading zeros', async () => {
      await harness.sender.send(harness.phone, '004271');
      expect(await harness.readLatestText()).toContain('004271');
    });

    test('rejects when the gateway refuses', async () => {
      await expect(harness.failingSender.send(harness.phone, '004271')).rejects.toBeDefined();
    });
  });
}
