import { lazy, Suspense } from 'react';

import { useStore } from '../hooks/useStore';
import { sessionStore } from '../services/sessionService';
import { SignInScreen } from './auth/SignInScreen';
import { LaunchScreen } from './LaunchScreen';

// Loaded on demand, so that sign-in does not wait for Firestore, navigation and the other screens.
const SignedInApp = lazy(() => import('./SignedInApp'));

export function SessionGate() {
  const session = useStore(sessionStore);
  if (session.status === 'loading') return <LaunchScreen />;
  if (session.status === 'signedOut') return <SignInScreen />;
  return (
    <Suspense fallback={<LaunchScreen />}>
      <SignedInApp key={session.userId} userId={session.userId} />
    </Suspense>
  );
}
