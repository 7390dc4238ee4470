import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TaskType } from '../../domain/entities';
import type { ScoreTrend } from '../../domain/results';
import { formatDate } from '../../i18n/format';
import { taskTypeTints } from '../../theme/tokens';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/ChipGroup';
import { TrendChart } from '../ui/TrendChart';

/** Charts one task type at a time, because scores of different types are not comparable. */
export function ScoreTrendCard({ trends }: { trends: readonly ScoreTrend[] }) {
  const { t } = useTranslation();
  const [selectedType, setSelectedType] = useState<TaskType | null>(null);
  const trend = trends.find(({ type }) => type === selectedType) ?? trends[0];
  if (!trend) return null;

  const typeName = t(`common.taskTypes.${trend.type}`);
  const tint = taskTypeTints[trend.type];
  const options = trends.map(({ type }) => ({
    value: type,
    label: t(`common.taskTypes.${type}`),
    tint: taskTypeTints[type],
  }));
  return (
    <Card
      title={t('reports.results.trendTitle')}
      action={trends.length === 1 && <Badge label={typeName} tint={tint} />}
    >
      {trends.length > 1 && (
        <ChipGroup
          label={t('reports.results.trendType')}
          options={options}
          value={trend.type}
          onChange={setSelectedType}
        />
      )}
      <TrendChart
        label={t('reports.results.trendLabel', { type: typeName })}
        color={tint.foreground}
        points={trend.reports.map((report) => ({
          label: formatDate(report.submittedAt, report.submittedAt),
          value: report.finalScore,
        }))}
      />
    </Card>
  );
}
