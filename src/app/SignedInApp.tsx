import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { FlowerCelebration } from '../components/reports/FlowerCelebration';
import { BrandBackdrop } from '../components/ui/BrandBackdrop';
import { Card } from '../components/ui/Card';
import { ErrorState } from '../components/ui/ErrorState';
import { UiProvider } from '../components/ui/UiProvider';
import { AccountContext } from '../hooks/useAccount';
import { useFamilyBackgroundWork } from '../hooks/useFamilyBackgroundWork';
import { useLiveDocument } from '../hooks/useLive';
import { useTrackServerReachability } from '../hooks/useServerReachability';
import { clearDeletedAccount } from '../services/accountService';
import { getLiveData } from '../services/live';
import { startReconnecting } from '../services/liveStores';
import { clearDataOnSessionEnd } from '../services/signOutService';
import { LaunchScreen } from './LaunchScreen';
import { RootNavigator } from './navigation/RootNavigator';

function FamilyOverlay() {
  useFamilyBackgroundWork();
  return <FlowerCelebration />;
}

function AccountGate({ userId }: { userId: string }) {
  const account = useLiveDocument('users', userId);
  const user = getLiveData(account);
  // A denied read is not proof of deletion, so it shows an error and keeps unsent work.
  const isAccountDeleted = user === null;

  useTrackServerReachability(account.status === 'ready');
  useEffect(() => startReconnecting(), []);
  useEffect(() => clearDataOnSessionEnd(userId), [userId]);
  useEffect(() => {
    if (isAccountDeleted) void clearDeletedAccount(userId);
  }, [isAccountDeleted, userId]);

  if (account.status === 'failed') {
    return (
      <BrandBackdrop>
        <Card>
          <ErrorState error={account.error} onRetry={account.retry} />
        </Card>
      </BrandBackdrop>
    );
  }
  if (!user) return <LaunchScreen />;

  return (
    <AccountContext value={user}>
      <RootNavigator role={user.role} />
      {user.role === 'parent' && <FamilyOverlay />}
    </AccountContext>
  );
}

export default function SignedInApp({ userId }: { userId: string }) {
  return (
    <GestureHandlerRootView>
      <UiProvider>
        <AccountGate userId={userId} />
      </UiProvider>
    </GestureHandlerRootView>
  );
}
