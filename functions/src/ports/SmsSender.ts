/** The SMS gateway. An entry point supplies the implementation. */
export interface SmsSender {
  /** Sends the sign-in `code` to the 11-digit mainland number `phone`. Rejects if the gateway refuses. */
  send(phone: string, code: string): Promise<void>;
}
