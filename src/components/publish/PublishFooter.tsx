import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AppError } from '../../domain/errors';
import { useIsOnline } from '../../hooks/useIsOnline';
import { layout } from '../../theme/layout';
import { colors } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Text } from '../ui/Text';

interface PublishFooterProps {
  summary: string;
  submitLabel: string;
  hasFieldErrors: boolean;
  isPending: boolean;
  error: AppError | null;
  onPreview: () => void;
  onSubmit: () => void;
}

export function PublishFooter({
  summary,
  submitLabel,
  hasFieldErrors,
  isPending,
  error,
  onPreview,
  onSubmit,
}: PublishFooterProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  function getStatus() {
    if (!isOnline) return { text: t('publish.offline'), color: colors.warning };
    if (hasFieldErrors) return { text: t('publish.invalid'), color: colors.danger };
    if (error?.code === 'unreachable') return { text: t('publish.unconfirmed'), color: colors.warning };
    return { text: summary, color: colors.textSecondary };
  }

  const status = getStatus();
  return (
    <>
      <ErrorNotice error={error} />
      <Text variant="small" centered color={status.color}>
        {status.text}
      </Text>
      <View style={layout.row}>
        <Button variant="secondary" icon="eye" label={t('publish.preview.open')} onPress={onPreview} />
        <Button
          label={submitLabel}
          loading={isPending}
          disabled={!isOnline}
          onPress={onSubmit}
          style={layout.fill}
        />
      </View>
    </>
  );
}
