import { useTranslation } from 'react-i18next';

import { formatError } from '../../i18n/format';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry?: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      drawing="error"
      title={t('common.loadFailed')}
      message={formatError(error)}
      action={onRetry && { label: t('common.actions.retry'), icon: 'refresh-cw', onPress: onRetry }}
    />
  );
}
