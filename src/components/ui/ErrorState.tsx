import { useTranslation } from 'react-i18next';

import { toAppError } from '../../domain/errors';
import { formatError } from '../../i18n/format';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry?: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const isOffline = toAppError(error).code === 'offline';
  return (
    <EmptyState
      drawing={isOffline ? 'offline' : 'error'}
      title={t(isOffline ? 'common.offline.title' : 'common.loadFailed')}
      message={isOffline ? t('common.offline.message') : formatError(error)}
      action={onRetry && { label: t('common.actions.retry'), icon: 'refresh-cw', onPress: onRetry }}
    />
  );
}
