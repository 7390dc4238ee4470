import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScoreTotals } from '../../domain/statistics/taskSummary';
import { layout } from '../../theme/layout';
import { colors } from '../../theme/tokens';
import { Figure } from './Figure';

interface HeadlineFiguresProps {
  totals: Pick<ScoreTotals, 'completionPercent' | 'averageScore'>;
  /** A third `Figure`. */
  children: ReactNode;
}

/** The completion rate and the average of a task, a student or a term. */
export function HeadlineFigures({ totals, children }: HeadlineFiguresProps) {
  const { t } = useTranslation();
  return (
    <View style={layout.row}>
      <Figure
        label={t('live.header.completion')}
        value={totals.completionPercent}
        unit="%"
        color={colors.primary}
      />
      <Figure label={t('live.header.average')} value={totals.averageScore} />
      {children}
    </View>
  );
}
