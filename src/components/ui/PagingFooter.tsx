import { useTranslation } from 'react-i18next';

import type { PagedQueries } from '../../hooks/usePagedQueries';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';

export function PagingFooter({ live, hasMore, isLoadingMore, loadMore }: PagedQueries<unknown>) {
  const { t } = useTranslation();
  if (live.status === 'failed') return <ErrorNotice error={live.error} onRetry={live.retry} />;
  if (!hasMore) return null;
  return (
    <Button variant="text" label={t('common.actions.loadMore')} loading={isLoadingMore} onPress={loadMore} />
  );
}
