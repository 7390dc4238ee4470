/** The push gateway. An entry point supplies the implementation. Device tokens are in `pushTokens/{userId}`. */
export interface PushSender {
  /** Delivers `link`, the deep link that the notification opens, as the data field `link`. Rejects on refusal. */
  send(userId: string, title: string, body: string, link?: string): Promise<void>;
}
