import { useState } from 'react';

import { ChildNameStep } from '../../components/join/ChildNameStep';
import { InviteCodeStep, type ResolvedInvite } from '../../components/join/InviteCodeStep';
import { TeacherJoinNotice } from '../../components/join/TeacherJoinNotice';
import { useAccount } from '../../hooks/useAccount';
import type { ScreenProps } from '../navigation/routes';

export function JoinClassScreen({ navigation, route }: ScreenProps<'JoinClass'>) {
  const { role } = useAccount();
  const [linkedCode, setLinkedCode] = useState(route.params?.code ?? '');
  const [invite, setInvite] = useState<ResolvedInvite | null>(null);

  function clearInvite() {
    setLinkedCode('');
    setInvite(null);
  }

  function openMyTasks() {
    // A first join writes the role, and the navigator then replaces this screen with the parent tabs.
    if (role === 'parent') navigation.popTo('ParentTabs', { screen: 'MyTasks' });
  }

  if (role === 'teacher') return <TeacherJoinNotice code={linkedCode} onClose={navigation.goBack} />;
  if (invite === null) return <InviteCodeStep initialCode={linkedCode} onResolved={setInvite} />;
  return <ChildNameStep invite={invite} onChangeCode={clearInvite} onDone={openMyTasks} />;
}
