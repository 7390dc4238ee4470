import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../domain/limits';
import { hasTypedInput, type BookDraft, type Draft, type Passage } from '../../domain/publish/draft';
import { suggestTitle } from '../../domain/publish/title';
import type { ContentErrors } from '../../domain/publish/validateDraft';
import { formatError } from '../../i18n/format';
import { Card } from '../ui/Card';
import { useSnackbar } from '../ui/SnackbarProvider';
import { TextField } from '../ui/TextField';
import { BookFields } from './BookFields';
import { HandwritingFields } from './HandwritingFields';
import { ReadAloudFields } from './ReadAloudFields';

interface ContentCardProps {
  draft: Draft;
  grade: number;
  errors: ContentErrors;
  onChange: (changes: Partial<Draft>) => void;
}

export function ContentCard({ draft, grade, errors, onChange }: ContentCardProps) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const section = draft[draft.type];
  const suggestedTitle = suggestTitle(draft);

  function changeSection(newSection: Passage | BookDraft) {
    onChange({ [draft.type]: newSection });
  }

  function replaceSection(newSection: Passage | BookDraft) {
    changeSection(newSection);
    if (hasTypedInput(section))
      showSnackbar(t('publish.draft.replaced'), { onUndo: () => changeSection(section) });
  }

  const sectionProps = { grade, errors, onChange: changeSection, onReplace: replaceSection };
  return (
    <Card>
      {draft.type === 'read_aloud' && <ReadAloudFields {...sectionProps} section={draft.read_aloud} />}
      {draft.type === 'handwriting' && <HandwritingFields {...sectionProps} section={draft.handwriting} />}
      {draft.type === 'book_reading' && <BookFields {...sectionProps} section={draft.book_reading} />}
      <TextField
        label={t('publish.taskTitle')}
        placeholder={suggestedTitle || t('publish.taskTitlePlaceholder')}
        value={section.title ?? suggestedTitle}
        onChangeText={(title) => changeSection({ ...section, title })}
        counterMax={LIMITS.taskTitleLength.max}
        error={errors.title && formatError(errors.title)}
      />
    </Card>
  );
}
