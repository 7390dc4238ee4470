import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SECOND_MS } from '../../domain/durations';
import type { EpochMs } from '../../domain/time';
import { useNow } from '../../hooks/useNow';
import { formatShortTime } from '../../i18n/format';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** A longer delay, which an hourly or daily limit imposes, is shown as a clock time. */
const MAX_COUNTDOWN_SECONDS = 120;

interface ResendCodeButtonProps {
  resendAt: EpochMs;
  loading: boolean;
  onPress: () => void;
}

/** Shows a countdown in place of the button until `resendAt`. */
export function ResendCodeButton({ resendAt, loading, onPress }: ResendCodeButtonProps) {
  const { t } = useTranslation();
  const seconds = Math.ceil((resendAt - useNow(SECOND_MS)) / SECOND_MS);

  if (seconds <= 0) {
    return (
      <Button
        variant="text"
        size="small"
        label={t('auth.signIn.resend')}
        loading={loading}
        onPress={onPress}
      />
    );
  }
  return (
    <Text variant="small" secondary centered style={styles.countdown}>
      {seconds <= MAX_COUNTDOWN_SECONDS
        ? t('auth.signIn.resendCountdown', { seconds })
        : t('auth.signIn.resendAfter', { time: formatShortTime(resendAt) })}
    </Text>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: space.md },
});
