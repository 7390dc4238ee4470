import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import type { Live } from '../../services/live';
import { layout } from '../../theme/layout';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface LiveContentProps<Data> {
  live: Live<Data>;
  skeleton?: ReactNode;
  /** Adds the screen gutter to the loading, failed and offline states, for use in an unpadded body. */
  padded?: boolean;
  children: (data: Data) => ReactNode;
}

export function LiveContent<Data>({
  live,
  skeleton = <Skeleton />,
  padded = false,
  children,
}: LiveContentProps<Data>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (live.status === 'ready' || live.status === 'cached') return children(live.data);

  let placeholder = skeleton;
  if (live.status === 'failed') {
    placeholder = <ErrorState error={live.error} onRetry={live.retry} />;
  } else if (!isOnline) {
    placeholder = (
      <EmptyState drawing="offline" title={t('common.offline.title')} message={t('common.offline.message')} />
    );
  }
  return padded ? (
    <ScrollView contentContainerStyle={layout.listContent}>{placeholder}</ScrollView>
  ) : (
    placeholder
  );
}
