import { useTranslation } from 'react-i18next';

import type { PagedQueries } from '../../hooks/usePagedQueries';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';

export function PagingFooter({
  live,
  hasMore,
  isLoadingMore,
  loadMoreError,
  loadMore,
}: PagedQueries<unknown>) {
  const { t } = useTranslation();
  if (live.status === 'failed') return <ErrorNotice error={live.error} onRetry={live.retry} />;
  if (loadMoreError) return <ErrorNotice error={loadMoreError} onRetry={loadMore} />;
  if (!hasMore) return null;
  return (
    <Button variant="text" label={t('common.actions.loadMore')} loading={isLoadingMore} onPress={loadMore} />
  );
}
