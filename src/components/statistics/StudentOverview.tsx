import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { computeAverageResult, listTrends } from '../../domain/statistics/studentStatistics';
import type { StudentHistory } from '../../hooks/useStudentStatistics';
import { flowerTint, space, taskTypeTints } from '../../theme/tokens';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { SectionHeader } from '../ui/SectionHeader';
import { TrendChart } from '../ui/TrendChart';
import { Figure } from './Figure';
import { HeadlineFigures } from './HeadlineFigures';
import { RecurringCharactersCard } from './RecurringCharactersCard';
import { buildTrendPoints } from './trendPoints';

/** Everything on the student page above the list of tasks. */
export function StudentOverview({ history }: { history: StudentHistory }) {
  const { t } = useTranslation();
  const { student, results, scoredResults, reports } = history;
  // A single score is no trend, and the list of tasks shows it.
  const trends = listTrends(scoredResults).filter((trend) => trend.results.length > 1);
  return (
    <View style={styles.cards}>
      {student.removed && <Notice tone="warning" message={t('statistics.removed')} />}
      <Card>
        <HeadlineFigures totals={history}>
          <Figure
            label={t('statistics.flowers')}
            value={student.flowersTotal}
            color={flowerTint.foreground}
          />
        </HeadlineFigures>
      </Card>
      {trends.map((trend) => {
        const title = t(`common.taskTypes.${trend.type}`);
        const tint = taskTypeTints[trend.type];
        const average = `${t('live.header.average')} ${computeAverageResult(trend.results)}`;
        return (
          <Card key={trend.type} title={title} action={<Badge tint={tint} label={average} />}>
            <TrendChart
              label={title}
              color={tint.foreground}
              points={buildTrendPoints(trend.results, (result) => result.score)}
            />
          </Card>
        );
      })}
      {scoredResults.length > 0 && <RecurringCharactersCard reports={reports} />}
      {results.length > 0 && <SectionHeader title={t('statistics.tasks')} count={results.length} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.md },
});
