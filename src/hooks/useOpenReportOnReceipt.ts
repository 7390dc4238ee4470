import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { belongsToAssignment, type Assignment } from '../domain/assignments';
import { syncStatusStore } from '../services/queue/sync';
import { useStore } from './useStore';

/** Replaces the focused screen with the report when the server acknowledges an attempt of `assignment`. */
export function useOpenReportOnReceipt(assignment: Assignment): void {
  const navigation = useNavigation();
  const { receipts } = useStore(syncStatusStore);
  const [receiptCountAtMount] = useState(receipts.length);
  const receipt = receipts
    .slice(receiptCountAtMount)
    .filter((candidate) => candidate.kind === 'submission')
    .findLast((candidate) => belongsToAssignment(candidate, assignment));

  useEffect(() => {
    if (!receipt || !navigation.isFocused()) return;
    const { taskId, studentId, attempt } = receipt;
    navigation.dispatch(StackActions.replace('Report', { taskId, studentId, attempt }));
  }, [receipt, navigation]);
}
