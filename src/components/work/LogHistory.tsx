import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import type { DailyLog } from '../../hooks/useDailyLogs';
import { useRecordStatus } from '../../hooks/useLocalWork';
import type { LogRecord } from '../../services/queue/schema';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { StatusLines } from './StatusLines';
import { formatLogDate } from './taskLabels';
import { useDiscardRecord } from './useDiscardRecord';

function UnsentLogRow({ record, title }: { record: LogRecord; title: string }) {
  const { t } = useTranslation();
  const status = useRecordStatus(record);
  const discard = useDiscardRecord(record);
  const discardLabel = t('work.book.discardLog', { date: formatLogDate(record.date) });
  return (
    <ListRow
      flat
      title={title}
      subtitle={record.note}
      action={
        status.kind !== 'uploading' && (
          <IconButton icon="trash-2" label={discardLabel} onPress={discard.run} />
        )
      }
    >
      <StatusLines status={status} />
    </ListRow>
  );
}

function LogRow({ log }: { log: DailyLog }) {
  const { t } = useTranslation();
  const title = `${t('common.minuteCount', { count: log.minutes })} · ${formatLogDate(log.date)}`;
  if (log.unsentRecord) return <UnsentLogRow record={log.unsentRecord} title={title} />;
  const marks = [log.late && t('reports.book.late'), log.offline && t('reports.book.offline')].filter(
    Boolean,
  );
  const trailing = marks.length > 0 && (
    <Text variant="caption" secondary>
      {marks.join(' · ')}
    </Text>
  );
  return <ListRow flat title={title} subtitle={log.note} trailing={trailing} />;
}

/** The daily logs, latest first. `logs` is in ascending date order. */
export function LogHistory({ logs }: { logs: DailyLog[] }) {
  const { t } = useTranslation();
  if (logs.length === 0) return null;
  return (
    <Card title={t('work.book.historyTitle')}>
      {[...logs].reverse().map((log, index) => (
        <Fragment key={log.date}>
          {index > 0 && <Divider />}
          <LogRow log={log} />
        </Fragment>
      ))}
    </Card>
  );
}
