import type { ReactNode } from 'react';

import type { Live } from '../../services/live';
import { LiveContent } from '../ui/LiveContent';
import { Screen } from '../ui/Screen';

interface LiveScreenProps<Data> {
  /** The header title of the loading, failed and offline states. */
  title: string;
  live: Live<Data>;
  /** Renders a whole `Screen`. */
  children: (data: Data) => ReactNode;
}

/** For a screen whose header, footer or initial state depends on `live`. */
export function LiveScreen<Data>({ title, live, children }: LiveScreenProps<Data>) {
  const content = <LiveContent live={live}>{children}</LiveContent>;
  return 'data' in live ? content : <Screen title={title}>{content}</Screen>;
}
