import { useMemo } from 'react';

import type { ClientCollections } from '../domain/entities';
import { AppError } from '../domain/errors';
import { restartFirestoreConnection } from '../firebase/firestore';
import type { CollectionName } from '../firebase/queries';
import type { Live } from '../services/live';
import { useLiveDocument } from './useLive';

const NOT_FOUND: Live<never> = {
  status: 'failed',
  error: new AppError('not-found'),
  retry: () => void restartFirestoreConnection(),
};

/** Like `useLiveDocument`, but a missing document fails with `not-found`. */
export function useRequiredDocument<Name extends CollectionName>(
  collection: Name,
  id: string | null,
): Live<ClientCollections[Name]> {
  const live = useLiveDocument(collection, id);
  return useMemo(() => {
    if (!('data' in live)) return live;
    return live.data === null ? NOT_FOUND : { ...live, data: live.data };
  }, [live]);
}
