import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import type { Live } from '../../services/live';
import { layout } from '../../theme/layout';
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
  if (live.status === 'ready' || live.status === 'cached') return children(live.data);

  const placeholder =
    live.status === 'failed' ? <ErrorState error={live.error} onRetry={live.retry} /> : skeleton;
  return padded ? (
    <ScrollView contentContainerStyle={layout.listContent}>{placeholder}</ScrollView>
  ) : (
    placeholder
  );
}
