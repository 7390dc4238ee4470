import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Attempt, SubmittedWork } from '../../domain/statistics/studentWork';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useReviewForm } from '../../hooks/useReviewForm';
import type { TaskOverview } from '../../hooks/useTaskSummary';
import { layout } from '../../theme/layout';
import { FlowerToggle } from '../tasks/FlowerToggle';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { useConfirm } from '../ui/ConfirmProvider';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Screen } from '../ui/Screen';
import { useSnackbar } from '../ui/SnackbarProvider';
import { AiScoreCard } from './AiScoreCard';
import { AttemptProgressCard } from './AttemptProgressCard';
import { AttemptTabs } from './AttemptTabs';
import { RecomputedScore } from './RecomputedScore';
import { ReportFootnotes } from './ReportFootnotes';
import { ReviewFormCard } from './ReviewFormCard';
import { ReviewNotices } from './ReviewNotices';
import { SubmittedWorkView } from './SubmittedWorkView';
import { TeacherFeedbackCard } from './TeacherFeedbackCard';
import { VerdictEditor } from './VerdictEditor';

interface ReviewEditorProps {
  overview: TaskOverview;
  work: SubmittedWork;
  attempt: Attempt;
  onOpenAttempt: (attemptNumber: number) => void;
  /** Null when no other work awaits review. */
  onOpenNext: (() => void) | null;
}

/** The review screen for one attempt. It holds that attempt's form, so key it by submission id. */
export function ReviewEditor({
  overview: { task, schoolClass },
  work,
  attempt,
  onOpenAttempt,
  onOpenNext,
}: ReviewEditorProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const { form, draftReport, saveAction } = useReviewForm(attempt);
  const [isFinished, setIsFinished] = useState(false);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const clearSelection = () => setSelectedIndex(null);
  const { student } = work;
  const { isDirty } = form.formState;

  useDiscardGuard(isDirty && !isFinished);
  // Leaving in an effect lets the guard above turn off first.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  function submitReview(onSaved?: () => void) {
    return form.handleSubmit(async (review) => {
      const result = await saveAction.run(review);
      if (!result.ok) return;
      showSnackbar(t('reports.review.saved', { name: student.name }));
      // `onSaved` unmounts the form, which would discard input entered during the request.
      if (!result.value.hasNewerEdits && navigation.isFocused()) onSaved?.();
    })();
  }

  async function openAttempt(attemptNumber: number) {
    if (attemptNumber === attempt.submission.attempt) return;
    const question = {
      title: t('reports.review.switchTitle'),
      message: t('reports.review.switchMessage'),
      confirmLabel: t('reports.review.switchConfirm'),
      destructive: true,
    };
    if (!isDirty || (await confirm(question))) onOpenAttempt(attemptNumber);
  }

  const footer = (
    <>
      {draftReport && selectedIndex !== null && (
        <VerdictEditor report={draftReport} index={selectedIndex} form={form} onClose={clearSelection} />
      )}
      <ErrorNotice error={saveAction.error} />
      <View style={layout.row}>
        <FlowerToggle taskId={task.id} student={student} hasFlower={work.flower !== null} />
        <Button
          variant="secondary"
          label={t('common.actions.save')}
          disabled={saveAction.isPending}
          onPress={submitReview}
        />
        <Button
          label={t(onOpenNext ? 'reports.review.saveAndNext' : 'reports.review.saveAndFinish')}
          loading={saveAction.isPending}
          onPress={() => submitReview(onOpenNext ?? (() => setIsFinished(true)))}
          style={layout.fill}
        />
      </View>
    </>
  );

  return (
    <Screen
      title={student.name}
      subtitle={`${task.title} · ${schoolClass.name}`}
      classColor={schoolClass.color}
      actions={
        <Chip
          label={t('reports.review.timeline')}
          onPress={() => navigation.navigate('StudentTimeline', { taskId: task.id, studentId: student.id })}
        />
      }
      footer={footer}
    >
      <AttemptTabs
        attempts={work.attempts}
        attemptNumber={attempt.submission.attempt}
        onChange={openAttempt}
      />
      <ReviewNotices work={work} attempt={attempt} onOpenAttempt={openAttempt} />
      <TeacherFeedbackCard score={attempt.report?.teacherScore} />
      {attempt.report && <AiScoreCard compact report={attempt.report} />}
      <SubmittedWorkView
        attempt={{ ...attempt, report: draftReport }}
        task={task}
        selection={{ index: selectedIndex, onSelect: setSelectedIndex }}
      />
      <AttemptProgressCard attempts={work.attempts} report={attempt.report} />
      <ReviewFormCard
        form={form}
        taskType={task.type}
        aiScore={attempt.report?.aiScore ?? null}
        onFieldFocus={clearSelection}
      >
        {draftReport && selectedIndex === null && <RecomputedScore report={draftReport} form={form} />}
      </ReviewFormCard>
      <ReportFootnotes attempt={attempt} />
    </Screen>
  );
}
