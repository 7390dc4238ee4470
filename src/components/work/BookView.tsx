import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookTask } from '../../domain/entities';
import { LIMITS } from '../../domain/limits';
import { useDailyLogForm, type DailyLogForm } from '../../hooks/useDailyLogForm';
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

function DailyLogButton({ form }: { form: DailyLogForm }) {
  const { t } = useTranslation();
  if (!form.isExpanded) {
    return (
      <Button
        variant="secondary"
        icon="edit-3"
        label={t('work.book.editLogs')}
        onPress={() => form.selectDate(form.date)}
      />
    );
  }
  const label = t(form.isLogged ? 'work.book.updateLog' : 'work.book.saveLog', {
    date: formatLogDate(form.date),
  });
  return <Button size="large" icon="check" label={label} onPress={form.saveLog} />;
}

export function BookView(props: TaskViewProps<BookTask>) {
  const { t } = useTranslation();
  const { assignment, now } = props;
  const { task } = assignment;
  const [part, setPart] = useState<(typeof PARTS)[number]>('log');
  const logs = useDailyLogs(assignment);
  const form = useDailyLogForm(assignment, logs ?? [], now);
  const recorder = useTakeRecorder(assignment, LIMITS.maxRetellingDurationMs, {
    hasUnsavedInput: form.hasUnsavedNote,
  });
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
      <TaskFrame {...props} tabs={tabs} contentKey={part} recorder={recorder}>
        <BookCard task={task} />
        <RetellingPrompts />
      </TaskFrame>
    );
  }

  const isFormVisible = canLog && form.isExpanded;
  return (
    <TaskFrame
      {...props}
      tabs={tabs}
      contentKey={isFormVisible ? 'form' : 'calendar'}
      footer={canLog && <DailyLogButton form={form} />}
    >
      <BookCard task={task} />
      {isFormVisible && <DailyLogCard form={form} logs={logs} dailyMinutes={task.dailyMinutes} />}
      {logs ? <ReadingCalendar task={task} logs={logs} now={now} /> : <Skeleton />}
      <LogHistory logs={logs ?? []} />
    </TaskFrame>
  );
}
