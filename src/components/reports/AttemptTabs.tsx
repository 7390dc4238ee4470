import { useTranslation } from 'react-i18next';

import type { Attempt } from '../../domain/statistics/studentWork';
import { SegmentedTabs } from '../ui/SegmentedTabs';

interface AttemptTabsProps {
  attempts: readonly Attempt[];
  attemptNumber: number;
  onChange: (attemptNumber: number) => void;
}

/** Renders nothing for a single attempt. */
export function AttemptTabs({ attempts, attemptNumber, onChange }: AttemptTabsProps) {
  const { t } = useTranslation();
  if (attempts.length < 2) return null;
  const options = attempts.map(({ submission: { attempt }, report }) => {
    const score = report?.finalScore ?? null;
    const label =
      score === null ? t('common.attempt', { attempt }) : t('reports.attemptWithScore', { attempt, score });
    return { value: attempt, label };
  });
  return <SegmentedTabs value={attemptNumber} options={options} onChange={onChange} />;
}
