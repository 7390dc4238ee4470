import { useTranslation } from 'react-i18next';

import { SECOND_MS } from '../../domain/durations';
import type { EpochMs } from '../../domain/time';
import { useNow } from '../../hooks/useNow';
import { formatShortTime } from '../../i18n/format';
import { Button } from '../ui/Button';

/** A longer delay, which an hourly or daily limit imposes, is shown as a clock time. */
const MAX_COUNTDOWN_SECONDS = 120;

interface ResendCodeButtonProps {
  resendAt: EpochMs;
  loading: boolean;
  onPress: () => void;
}

export function ResendCodeButton({ resendAt, loading, onPress }: ResendCodeButtonProps) {
  const { t } = useTranslation();
  const seconds = Math.ceil((resendAt - useNow(SECOND_MS)) / SECOND_MS);

  function getLabel() {
    if (seconds <= 0) return t('auth.signIn.resend');
    if (seconds <= MAX_COUNTDOWN_SECONDS) return t('auth.signIn.resendCountdown', { seconds });
    return t('auth.signIn.resendAfter', { time: formatShortTime(resendAt) });
  }

  return (
    <Button
      variant="text"
      size="small"
      label={getLabel()}
      disabled={seconds > 0}
      loading={loading}
      onPress={onPress}
    />
  );
}
