import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Report } from '../../domain/entities';
import { computeCorrectedReading } from '../../domain/scoring/assessment';
import { EDIT_OPTIONS, type ReviewForm } from '../../hooks/useReviewForm';
import { layout } from '../../theme/layout';
import { colors, MIN_TARGET_SIZE } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface RecomputedScoreProps {
  /** The report with the form's unsaved corrections. */
  report: Report;
  form: ReviewForm;
}

/** Offers the score that follows from the teacher's corrections as her override. */
export function RecomputedScore({ report, form: { control, setValue } }: RecomputedScoreProps) {
  const { t } = useTranslation();
  const teacherScore = useWatch({ control, name: 'teacherScore' });
  const score = computeCorrectedReading(report)?.score;
  if (score === undefined || report.corrections.length === 0) return null;

  const isUsed = teacherScore === String(score);
  return (
    <View style={[layout.row, styles.offer]}>
      <Text
        variant="small"
        aria-live="polite"
        color={isUsed ? colors.primary : colors.text}
        style={layout.fill}
      >
        {t(isUsed ? 'reports.review.scoreUsed' : 'reports.review.recomputed', { score })}
      </Text>
      {!isUsed && (
        <Button
          variant="secondary"
          size="small"
          label={t('reports.review.useScore', { score })}
          onPress={() => setValue('teacherScore', String(score), EDIT_OPTIONS)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { minHeight: MIN_TARGET_SIZE },
});
