import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReadingLogEntry, Report } from '../../domain/entities';
import type { Attempt } from '../../domain/statistics/studentWork';
import { fromShanghaiClock } from '../../domain/time';
import { formatDate } from '../../i18n/format';
import { layout } from '../../theme/layout';
import { taskTypeTints } from '../../theme/tokens';
import { StoredRecording } from '../audio/StoredRecording';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { ExpandableList } from '../ui/ExpandableList';
import { Text } from '../ui/Text';

const COLLAPSED_ENTRY_COUNT = 4;

/** The two parts of a book task's score: the retelling and the daily log. */
export function BookReport({ attempt: { submission, report } }: { attempt: Attempt }) {
  const { t } = useTranslation();
  const evidence = report?.evidence?.type === 'book_reading' ? report.evidence : null;
  const heardTerms = evidence?.heardTerms ?? [];
  return (
    <>
      <Card title={t('reports.book.retellingTitle')}>
        <StoredRecording mediaKey={submission.mediaKeys[0] ?? null} durationMs={evidence?.durationMs} />
        {evidence && (
          <Text variant="small" secondary>
            {t(heardTerms.length > 0 ? 'reports.book.heardTerms' : 'reports.book.noTerms')}
          </Text>
        )}
        {heardTerms.length > 0 && (
          <View testID="heard-terms" style={layout.wrap}>
            {heardTerms.map((term) => (
              <Badge key={term} label={term} tint={taskTypeTints.book_reading} />
            ))}
          </View>
        )}
      </Card>
      <LogCard entries={submission.readingLog ?? []} summary={report?.logSummary ?? null} />
    </>
  );
}

function LogCard({
  entries,
  summary,
}: {
  entries: readonly ReadingLogEntry[];
  summary: Report['logSummary'];
}) {
  const { t } = useTranslation();
  return (
    <Card
      title={t('reports.book.logTitle')}
      action={summary && <Badge tone="success" label={t('reports.book.metDays', summary)} />}
    >
      {entries.length === 0 && (
        <Text variant="small" secondary>
          {t('reports.book.noEntries')}
        </Text>
      )}
      <ExpandableList collapsedCount={COLLAPSED_ENTRY_COUNT}>
        {[...entries].reverse().map((entry) => (
          <View key={entry.date}>
            <View style={layout.wrap}>
              <Text variant="small" bold>
                {formatDate(fromShanghaiClock(entry.date))}
              </Text>
              {entry.late && <Badge label={t('reports.book.late')} />}
              {entry.offline && <Badge label={t('reports.book.offline')} />}
              <Text variant="small" bold style={styles.minutes}>
                {t('common.minuteCount', { count: entry.minutes })}
              </Text>
            </View>
            {entry.note !== '' && (
              <Text variant="small" secondary>
                {entry.note}
              </Text>
            )}
          </View>
        ))}
      </ExpandableList>
    </Card>
  );
}

const styles = StyleSheet.create({
  minutes: { marginLeft: 'auto' },
});
