import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TaskType } from '../../domain/entities';
import { LIMITS } from '../../domain/limits';
import { QUICK_PHRASES } from '../../domain/review';
import { EDIT_OPTIONS, type ReviewForm } from '../../hooks/useReviewForm';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { FormTextField } from '../ui/FormTextField';

interface ReviewFormCardProps {
  form: ReviewForm;
  taskType: TaskType;
  aiScore: number | null;
  onFieldFocus: () => void;
  /** Drawn above the score field. */
  children?: ReactNode;
}

export function ReviewFormCard({
  form: { control, getValues, setValue },
  taskType,
  aiScore,
  onFieldFocus,
  children,
}: ReviewFormCardProps) {
  const { t } = useTranslation();
  const hasScore = useWatch({ control, name: 'teacherScore' }) !== '';

  function appendPhrase(phrase: string) {
    setValue('teacherComment', getValues('teacherComment') + phrase, EDIT_OPTIONS);
  }

  return (
    <Card title={t('reports.review.formTitle')} style={styles.card}>
      {children}
      <FormTextField
        control={control}
        onFocus={onFieldFocus}
        name="teacherScore"
        label={t('reports.review.score')}
        hint={
          aiScore === null
            ? t('reports.review.manualScoreHint')
            : t('reports.review.scoreHint', { score: aiScore })
        }
        inputMode="numeric"
        trailing={
          hasScore && (
            <Button
              variant="text"
              size="small"
              label={t('reports.review.clearScore')}
              onPress={() => setValue('teacherScore', '', EDIT_OPTIONS)}
            />
          )
        }
      />
      <FormTextField
        control={control}
        onFocus={onFieldFocus}
        name="teacherComment"
        label={t('reports.review.comment')}
        placeholder={t('reports.review.commentPlaceholder')}
        counterMax={LIMITS.maxTeacherCommentLength}
        multiline
      />
      <ChipRow scroll role="group" aria-label={t('reports.review.quickPhrases')}>
        {QUICK_PHRASES[taskType].map((phrase) => (
          <Chip key={phrase} icon="plus" label={phrase} onPress={() => appendPhrase(phrase)} />
        ))}
      </ChipRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
});
