import { useTranslation } from 'react-i18next';

import { formatError } from '../../i18n/format';
import { Notice } from './Notice';

interface ErrorNoticeProps {
  error: unknown;
  onRetry?: () => void;
}

/** Renders nothing while `error` is null or undefined. */
export function ErrorNotice({ error, onRetry }: ErrorNoticeProps) {
  const { t } = useTranslation();
  if (!error) return null;
  const action = onRetry && { label: t('common.actions.retry'), onPress: onRetry };
  return <Notice tone="danger" message={formatError(error)} action={action} />;
}
