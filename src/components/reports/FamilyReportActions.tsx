import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Assignment } from '../../domain/assignments';
import { LIMITS } from '../../domain/limits';
import { getTaskStatus } from '../../domain/taskSchedule';
import { findSubmitBlocker } from '../../domain/workStatus';
import { useNow } from '../../hooks/useNow';
import { layout } from '../../theme/layout';
import { Button } from '../ui/Button';

interface FamilyReportActionsProps {
  /** Null when the family can no longer read the task. */
  assignment: Assignment | null;
  attemptCount: number;
}

export function FamilyReportActions({ assignment, attemptCount }: FamilyReportActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={layout.wrap}>
      {assignment && <ReturnToTaskButton assignment={assignment} attemptCount={attemptCount} />}
      <Button
        label={t('common.actions.done')}
        onPress={() => navigation.dispatch(StackActions.popToTop())}
        style={styles.button}
      />
    </View>
  );
}

function ReturnToTaskButton({
  assignment: { task, student },
  attemptCount,
}: FamilyReportActionsProps & { assignment: Assignment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  // A daily log uses no attempt, so a book task stays open after the last one.
  const isOpenBook = task.type === 'book_reading' && getTaskStatus(task, now) === 'active';
  if (!isOpenBook && findSubmitBlocker(task, attemptCount, now)) return null;
  return (
    <Button
      variant="secondary"
      icon={isOpenBook ? 'calendar' : 'rotate-ccw'}
      label={
        isOpenBook
          ? t('reports.family.continueReading')
          : t('reports.family.tryAgain', { count: LIMITS.maxAttempts - attemptCount })
      }
      // `popTo` replaces this screen when Task do is not beneath it.
      onPress={() =>
        navigation.dispatch(StackActions.popTo('TaskDo', { taskId: task.id, studentId: student.id }))
      }
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, maxWidth: '100%' },
});
