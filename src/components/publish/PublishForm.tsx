import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';

import { TASK_TYPES } from '../../domain/entities';
import { getAudienceGrade, type Draft } from '../../domain/publish/draft';
import { getDeadline } from '../../domain/publish/schedule';
import {
  parseDraftContent,
  validateDraftClasses,
  validateDraftDeadline,
} from '../../domain/publish/validateDraft';
import { useDraft } from '../../hooks/useDraft';
import { useNow } from '../../hooks/useNow';
import type { PublishSetup } from '../../hooks/usePublishSetup';
import { useSubmitDraft } from '../../hooks/useSubmitDraft';
import { formatDateTime } from '../../i18n/format';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { SegmentedTabs } from '../ui/SegmentedTabs';
import { ClassesCard } from './ClassesCard';
import { ContentCard } from './ContentCard';
import { PreviewSheet } from './PreviewSheet';
import { PublishFooter } from './PublishFooter';
import { RestoredDraftBar } from './RestoredDraftBar';
import { ScheduleCard } from './ScheduleCard';

export function PublishForm({ title, setup }: { title: string; setup: PublishSetup }) {
  const { t } = useTranslation();
  const now = useNow();
  const scrollRef = useRef<ScrollView>(null);
  const editor = useDraft(setup);
  const submitAction = useSubmitDraft(setup, editor);
  const [showsErrors, setShowsErrors] = useState(false);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);

  const { draft } = editor;
  const isCorrection = setup.origin.kind === 'correction';
  const grade = getAudienceGrade(draft, setup.classes);
  const deadline = getDeadline(draft, now);
  const { content, errors } = parseDraftContent(draft);
  const classError = validateDraftClasses(draft);
  const deadlineError = validateDraftDeadline(draft, now);
  const isValid = content !== null && !classError && !deadlineError;

  function changeDraft(changes: Partial<Draft>) {
    if (changes.type) setShowsErrors(false);
    submitAction.clearError();
    editor.updateDraft(changes);
  }

  function revealErrors() {
    setShowsErrors(true);
    if (content) scrollRef.current?.scrollToEnd();
    else scrollRef.current?.scrollTo({ y: 0 });
  }

  function submitDraft() {
    Keyboard.dismiss();
    if (isValid) void submitAction.run(content, deadline);
    else revealErrors();
  }

  const footer = (
    <PublishFooter
      summary={t('publish.summary', {
        count: draft.classIds.length,
        deadline: formatDateTime(deadline, now),
      })}
      submitLabel={t(isCorrection ? 'publish.submitCorrection' : 'publish.submit')}
      hasFieldErrors={showsErrors && !isValid}
      isPending={submitAction.isPending}
      error={submitAction.error}
      onPreview={content ? () => setIsPreviewOpen(true) : revealErrors}
      onSubmit={submitDraft}
    />
  );
  return (
    <Screen title={title} scrollRef={scrollRef} footer={footer}>
      {editor.isRestored && <RestoredDraftBar onDiscard={editor.discardDraft} />}
      {isCorrection ? (
        <Notice tone="info" message={t('publish.correctionNotice')} />
      ) : (
        <SegmentedTabs
          value={draft.type}
          options={TASK_TYPES.map((value) => ({ value, label: t(`common.taskTypes.${value}`) }))}
          onChange={(type) => changeDraft({ type })}
        />
      )}
      <ContentCard draft={draft} grade={grade} errors={showsErrors ? errors : {}} onChange={changeDraft} />
      <ClassesCard
        label={t(isCorrection ? 'publish.correctionClasses' : 'publish.classes')}
        classes={setup.classes}
        classIds={draft.classIds}
        error={showsErrors ? classError : null}
        onChange={(classIds) => changeDraft({ classIds })}
      />
      <ScheduleCard draft={draft} now={now} deadlineError={deadlineError} onChange={changeDraft} />
      {isPreviewOpen && content && (
        <PreviewSheet
          draft={draft}
          content={content}
          grade={grade}
          deadline={deadline}
          onClose={() => setIsPreviewOpen(false)}
        />
      )}
    </Screen>
  );
}
