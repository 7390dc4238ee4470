import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TaskSummary } from '../../domain/statistics/taskSummary';
import { space } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { ProgressBar } from '../ui/ProgressBar';
import { BandChart, type BandChartProps } from './BandChart';
import { Figure } from './Figure';
import { HeadlineFigures } from './HeadlineFigures';
import { TopScorers } from './TopScorers';

interface TaskTotalsCardProps extends Omit<BandChartProps, 'counts'> {
  summary: TaskSummary;
}

export function TaskTotalsCard({ summary, ...chartProps }: TaskTotalsCardProps) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <HeadlineFigures totals={summary}>
        <Figure
          label={t('live.states.scored')}
          value={summary.scored.length}
          unit={`/${summary.roster.length}`}
        />
      </HeadlineFigures>
      <ProgressBar label={t('live.header.completion')} progress={(summary.completionPercent ?? 0) / 100} />
      <BandChart counts={summary.bandCounts} {...chartProps} />
      <Divider />
      <TopScorers works={summary.topScorers} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.md },
});
