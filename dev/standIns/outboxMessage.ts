export type OutboxMessage =
  | { kind: 'sms'; sentAt: number; phone: string; code: string }
  | { kind: 'push'; sentAt: number; userId: string; title: string; body: string; link?: string };

export function findLatestCode(messages: OutboxMessage[], phone: string): string | undefined {
  return messages
    .flatMap((message) => (message.kind === 'sms' && message.phone === phone ? [message.code] : []))
    .at(-1);
}
