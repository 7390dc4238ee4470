import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FlowerList } from '../../components/reports/FlowerList';
import { ResultList } from '../../components/reports/ResultList';
import { EmptyState } from '../../components/ui/EmptyState';
import { LiveContent } from '../../components/ui/LiveContent';
import { Screen } from '../../components/ui/Screen';
import { SegmentedTabs } from '../../components/ui/SegmentedTabs';
import { ChildSwitcher } from '../../components/work/ChildSwitcher';
import type { Student } from '../../domain/entities';
import { useChildren, useHasSeveralChildren, useSelectedChild } from '../../hooks/useChildren';
import { space } from '../../theme/tokens';

export function ResultsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const students = useChildren();
  const student = useSelectedChild();
  const hasSeveralChildren = useHasSeveralChildren();
  const noChildState = (
    <EmptyState
      drawing="students"
      title={t('reports.results.noChildTitle')}
      message={t('reports.results.noChildMessage')}
      action={{ label: t('reports.results.joinClass'), onPress: () => navigation.navigate('JoinClass') }}
    />
  );
  return (
    <Screen
      variant="tab"
      scroll={false}
      title={t('reports.results.title')}
      subtitle={student ? `${student.name} · ${student.className}` : undefined}
      headerContent={hasSeveralChildren && <ChildSwitcher />}
    >
      <LiveContent padded live={students}>
        {() => (student ? <ChildResults student={student} /> : noChildState)}
      </LiveContent>
    </Screen>
  );
}

function ChildResults({ student }: { student: Student }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [tab, setTab] = useState<'reports' | 'flowers'>('reports');
  const List = tab === 'reports' ? ResultList : FlowerList;
  return (
    <>
      <View style={styles.tabs}>
        <SegmentedTabs
          value={tab}
          onChange={setTab}
          options={[
            { value: 'reports', label: t('reports.results.reportsTab') },
            { value: 'flowers', label: t('reports.results.flowersTab'), count: student.flowersTotal },
          ]}
        />
      </View>
      <List
        key={student.id}
        student={student}
        onOpenTasks={() => navigation.navigate('ParentTabs', { screen: 'MyTasks' })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: space.gutter, paddingTop: space.lg },
});
