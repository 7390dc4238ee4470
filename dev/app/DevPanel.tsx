import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '../../src/components/ui/BottomSheet';
import { ErrorNotice } from '../../src/components/ui/ErrorNotice';
import { Icon } from '../../src/components/ui/Icon';
import { ListRow } from '../../src/components/ui/ListRow';
import { SectionHeader } from '../../src/components/ui/SectionHeader';
import { Spinner } from '../../src/components/ui/Spinner';
import { Text } from '../../src/components/ui/Text';
import { Touchable } from '../../src/components/ui/Touchable';
import { useAction } from '../../src/hooks/useAction';
import { formatClockTime } from '../../src/i18n/format';
import { requestSmsCode, signInWithCode } from '../../src/services/sessionService';
import { colors, radii } from '../../src/theme/tokens';
import { DEMO_LOGINS } from '../demo/logins';
import { findLatestCode, type OutboxMessage } from '../standIns/outboxMessage';

const POLL_INTERVAL_MS = 1500;
const SHOWN_MESSAGE_COUNT = 8;

async function fetchOutbox(standInsUrl: string): Promise<OutboxMessage[]> {
  return (await fetch(`${standInsUrl}/outbox`)).json();
}

function formatMessage(message: OutboxMessage): string {
  const content =
    message.kind === 'sms' ? `SMS to ${message.phone}: ${message.code}` : `Push: ${message.body}`;
  return `${formatClockTime(message.sentAt)} ${content}`;
}

function RecentMessages({ standInsUrl }: { standInsUrl: string }) {
  const [messages, setMessages] = useState<OutboxMessage[]>([]);
  useEffect(() => {
    const refresh = () => fetchOutbox(standInsUrl).then(setMessages, () => setMessages([]));
    const timer = setInterval(refresh, POLL_INTERVAL_MS);
    void refresh();
    return () => clearInterval(timer);
  }, [standInsUrl]);

  if (messages.length === 0) return <Text secondary>None yet.</Text>;
  // A push to a whole class is shown once.
  const lines = [...new Set(messages.map(formatMessage))].slice(-SHOWN_MESSAGE_COUNT).reverse();
  return lines.map((line) => (
    <Text key={line} variant="small" selectable>
      {line}
    </Text>
  ));
}

/** A tab on the screen's edge that opens the demo logins and the SMS codes and pushes just issued. */
export function DevPanel({ standInsUrl }: { standInsUrl: string }) {
  const [isOpen, setIsOpen] = useState(false);

  const signIn = useAction(async (phone: string) => {
    // Switching between demo accounts would otherwise reach the limit of five codes an hour.
    await fetch(`${standInsUrl}/sign-in-limits`, { method: 'DELETE' });
    await requestSmsCode(phone);
    await signInWithCode(phone, findLatestCode(await fetchOutbox(standInsUrl), phone) ?? '');
    setIsOpen(false);
  });

  return (
    <>
      <Touchable aria-label="Dev panel" hitSlop={12} style={styles.handle} onPress={() => setIsOpen(true)}>
        <Icon name="tool" size={12} color={colors.onPrimary} />
      </Touchable>
      <BottomSheet visible={isOpen} onClose={() => setIsOpen(false)} title="Dev panel">
        <SectionHeader title="Sign in as" />
        {DEMO_LOGINS.map(({ phone, label }) => (
          <ListRow key={phone} flat title={label} subtitle={phone} onPress={() => void signIn.run(phone)} />
        ))}
        {signIn.isPending && <Spinner label="Signing in" />}
        <ErrorNotice error={signIn.error} />
        <SectionHeader title="SMS codes and pushes" />
        {isOpen && <RecentMessages standInsUrl={standInsUrl} />}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    right: 0,
    top: '42%',
    width: 18,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.small,
    borderBottomLeftRadius: radii.small,
    backgroundColor: colors.scrim,
  },
});
