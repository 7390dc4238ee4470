import { createContext, useContext } from 'react';

import type { User } from '../domain/entities';

export const AccountContext = createContext<User | null>(null);

/** Returns the signed-in user. */
export function useAccount(): User {
  const user = useContext(AccountContext);
  if (!user) throw new Error('useAccount() was called outside an AccountContext provider');
  return user;
}
