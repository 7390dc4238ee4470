import { useEffect, useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { useOpenReportOnReceipt } from '../../hooks/useOpenReportOnReceipt';
import { useProgressReporting } from '../../hooks/useProgressReporting';
import type { TakeRecorder } from '../../hooks/useTakeRecorder';
import { Screen } from '../ui/Screen';
import { LocalWorkCard } from './LocalWorkCard';
import { PermissionNotice } from './PermissionNotice';
import { RecorderControls } from './RecorderControls';
import { formatTaskEnd } from './taskLabels';
import { TaskSummary } from './TaskSummary';
import type { TaskViewProps } from './taskViewProps';

interface TaskFrameProps extends TaskViewProps {
  /** Puts the recorder's controls in the footer, in place of `footer`. */
  recorder?: TakeRecorder;
  footer?: ReactNode;
  /** Switches between the parts of a task, inside the header. */
  tabs?: ReactNode;
  /** The body scrolls to the top when this changes. */
  contentKey?: string;
  children: ReactNode;
}

/** The parts of Task do that all task types share. */
export function TaskFrame({
  assignment,
  work,
  now,
  recorder,
  footer,
  tabs,
  contentKey,
  children,
}: TaskFrameProps) {
  const { task, student } = assignment;
  const { local, blocker, isEditable } = work;
  const isRecording = recorder !== undefined && recorder.phase !== 'idle';
  const isMicrophoneDenied = recorder !== undefined && isEditable && recorder.microphone.isDenied;
  // A running recording keeps its Stop button even if the task ends, and a draft needs no microphone.
  const hasRecorderControls = isRecording || (isEditable && (local !== null || !isMicrophoneDenied));
  const hasLockedWork = local !== null && !isEditable;

  useProgressReporting(assignment, {
    isOpen: blocker === null,
    isPractising: isRecording || (isEditable && local !== null),
  });
  useOpenReportOnReceipt(assignment);

  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [contentKey, hasLockedWork, isMicrophoneDenied]);

  return (
    <Screen
      title={task.title}
      subtitle={`${student.name} · ${formatTaskEnd(task, now)}`}
      headerContent={tabs}
      scrollRef={scrollRef}
      footer={
        recorder
          ? hasRecorderControls && (
              <RecorderControls assignment={assignment} work={work} recorder={recorder} />
            )
          : footer
      }
    >
      <TaskSummary assignment={assignment} work={work} now={now} />
      {hasLockedWork && <LocalWorkCard {...local} openTask={blocker ? undefined : task} />}
      {isMicrophoneDenied && (
        <PermissionNotice permission="microphone" onRetry={recorder.microphone.requestAccess} />
      )}
      {blocker !== 'task-not-started' && children}
    </Screen>
  );
}
