import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookTask } from '../../domain/entities';
import { LIMITS } from '../../domain/limits';
import { useDailyLogForm } from '../../hooks/useDailyLogForm';
import { useDailyLogs } from '../../hooks/useDailyLogs';
import { useTakeRecorder } from '../../hooks/useTakeRecorder';
import { Button } from '../ui/Button';
import { SegmentedTabs } from '../ui/SegmentedTabs';
import { Skeleton } from '../ui/Skeleton';
import { BookCard } from './BookCard';
import { DailyLogCard } from './DailyLogCard';
import { LogHistory } from './LogHistory';
import { ReadingCalendar } from './ReadingCalendar';
import { RetellingPrompts } from './RetellingPrompts';
import { TaskFrame } from './TaskFrame';
import { formatLogDate } from './taskLabels';
import type { TaskViewProps } from './taskViewProps';

const PARTS = ['log', 'retelling'] as const;

export function BookView(props: TaskViewProps<BookTask>) {
  const { t } = useTranslation();
  const { assignment, now } = props;
  const { task } = assignment;
  const [part, setPart] = useState<(typeof PARTS)[number]>('log');
  const recorder = useTakeRecorder(assignment, LIMITS.maxRetellingDurationMs);
  const logs = useDailyLogs(assignment);
  const form = useDailyLogForm(assignment, logs ?? [], now);
  const canLog = logs !== null && form.openDates.length > 0;

  function handlePartChange(nextPart: typeof part) {
    recorder.stopRecording();
    setPart(nextPart);
  }

  const tabs = (
    <SegmentedTabs
      value={part}
      onChange={handlePartChange}
      options={PARTS.map((value) => ({ value, label: t(`work.book.parts.${value}`) }))}
    />
  );

  if (part === 'retelling') {
    return (
      <TaskFrame {...props} tabs={tabs} recorder={recorder}>
        <BookCard task={task} />
        <RetellingPrompts />
      </TaskFrame>
    );
  }

  const saveButton = canLog && (
    <Button
      size="large"
      icon="check"
      variant={form.isLogged ? 'secondary' : 'primary'}
      label={t(form.isLogged ? 'work.book.updateLog' : 'work.book.saveLog', {
        date: formatLogDate(form.date),
      })}
      onPress={form.saveLog}
    />
  );
  return (
    <TaskFrame {...props} tabs={tabs} footer={saveButton}>
      <BookCard task={task} />
      {canLog && <DailyLogCard form={form} logs={logs} dailyMinutes={task.dailyMinutes} />}
      {logs ? <ReadingCalendar task={task} logs={logs} now={now} /> : <Skeleton />}
      <LogHistory logs={logs ?? []} />
    </TaskFrame>
  );
}
