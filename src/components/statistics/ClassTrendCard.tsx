import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassStatistics } from '../../domain/statistics/classStatistics';
import { colors } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { SegmentedTabs } from '../ui/SegmentedTabs';
import { TrendChart } from '../ui/TrendChart';
import { buildTrendPoints } from './trendPoints';

type Measure = 'completionPercent' | 'averageScore';

export function ClassTrendCard({ taskTotals }: Pick<ClassStatistics, 'taskTotals'>) {
  const { t } = useTranslation();
  const [measure, setMeasure] = useState<Measure>('completionPercent');
  const charts = {
    completionPercent: { label: t('live.header.completion'), unit: '%', color: colors.primary },
    averageScore: { label: t('live.header.average'), color: colors.info },
  };
  return (
    <Card title={t('statistics.trend')}>
      <SegmentedTabs
        value={measure}
        onChange={setMeasure}
        options={[
          { value: 'completionPercent', label: charts.completionPercent.label },
          { value: 'averageScore', label: charts.averageScore.label },
        ]}
      />
      <TrendChart {...charts[measure]} points={buildTrendPoints(taskTotals, (totals) => totals[measure])} />
    </Card>
  );
}
