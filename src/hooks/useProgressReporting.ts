import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { getWorkOwnership, type Assignment } from '../domain/assignments';
import { reportOpened, startActivity } from '../services/progressService';
import { buildAssignmentQuery } from './useAssignmentWork';
import { useLiveQuery } from './useLive';

interface ProgressState {
  /** False if the task accepts no attempt. */
  isOpen: boolean;
  isPractising: boolean;
}

/** Tells the teacher that the task was opened, and that the child is practising while the screen has focus. */
export function useProgressReporting(assignment: Assignment, { isOpen, isPractising }: ProgressState): void {
  const progress = useLiveQuery(buildAssignmentQuery('taskProgress', assignment));
  const isFirstOpening =
    isOpen && progress.status === 'ready' && !progress.data.some((document) => 'openedAt' in document);
  const isActive = useIsFocused() && isPractising;
  const getOwnership = useEffectEvent(() => getWorkOwnership(assignment));

  useEffect(() => {
    if (isFirstOpening) reportOpened(getOwnership());
  }, [isFirstOpening]);

  useEffect(() => (isActive ? startActivity(getOwnership(), 'practising') : undefined), [isActive]);
}
