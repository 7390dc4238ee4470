import { useTranslation } from 'react-i18next';

import type { Task } from '../../domain/entities';
import { HandwritingReport } from '../handwriting/HandwritingReport';
import { SubmittedPhotos } from '../handwriting/SubmittedPhotos';
import { ReadingText } from '../text/ReadingText';
import { Card } from '../ui/Card';
import { BookReport } from './BookReport';
import { ReadingReport, type ReadingReportProps } from './ReadingReport';

interface SubmittedWorkViewProps extends Omit<ReadingReportProps, 'task'> {
  /** Null for a removed family, which can no longer read the task. */
  task: Task | null;
}

/** The recording or photos of an attempt, with what the model found in them. */
export function SubmittedWorkView({ attempt, task, ...readingProps }: SubmittedWorkViewProps) {
  const { t } = useTranslation();
  const { submission, report } = attempt;
  switch (submission.type) {
    case 'read_aloud':
      return (
        <ReadingReport {...readingProps} attempt={attempt} task={task?.type === 'read_aloud' ? task : null} />
      );
    case 'book_reading':
      return <BookReport attempt={attempt} />;
    case 'handwriting':
      if (report?.evidence) return <HandwritingReport report={report} mediaKeys={submission.mediaKeys} />;
      return (
        <>
          <SubmittedPhotos mediaKeys={submission.mediaKeys} />
          {task?.type === 'handwriting' && (
            <Card title={t('reports.handwriting.targets')}>
              <ReadingText text={task.targetChars} layout="poem" />
            </Card>
          )}
        </>
      );
  }
}
