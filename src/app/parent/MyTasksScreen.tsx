import { useTranslation } from 'react-i18next';

import { LiveContent } from '../../components/ui/LiveContent';
import { Screen } from '../../components/ui/Screen';
import { AssignmentList } from '../../components/work/AssignmentList';
import { ChildSwitcher } from '../../components/work/ChildSwitcher';
import { useChildFilter, useHasSeveralChildren, useSelectedChild } from '../../hooks/useChildren';
import { useMyTasks } from '../../hooks/useMyTasks';
import { useNow } from '../../hooks/useNow';

export function MyTasksScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const live = useMyTasks(now);
  const hasSeveralChildren = useHasSeveralChildren();
  const showsAllChildren = useChildFilter() === null && hasSeveralChildren;
  const child = useSelectedChild();
  const childLabel = child ? `${child.name} · ${child.className}` : undefined;
  return (
    <Screen
      variant="tab"
      scroll={false}
      title={t('work.list.title')}
      subtitle={showsAllChildren ? t('work.children.all') : childLabel}
      headerContent={hasSeveralChildren && <ChildSwitcher hasAllOption />}
    >
      <LiveContent padded live={live}>
        {(tasks) => <AssignmentList tasks={tasks} now={now} />}
      </LiveContent>
    </Screen>
  );
}
