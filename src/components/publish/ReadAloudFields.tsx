import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MINUTE_MS } from '../../domain/durations';
import type { LibraryItem } from '../../domain/entities';
import { parseTaskText } from '../../domain/input/freeText';
import { LIMITS } from '../../domain/limits';
import type { Passage } from '../../domain/publish/draft';
import { listSentences } from '../../domain/publish/excerpt';
import { createPassage, getCurrentSource, toPassageSource } from '../../domain/publish/passage';
import { estimateReadingMs } from '../../domain/publish/readingTime';
import { formatError } from '../../i18n/format';
import { formatGrade } from '../../i18n/formatGrade';
import { LibraryPickerSheet } from '../library/LibraryPickerSheet';
import { ReadingTime } from '../library/ReadingTime';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Notice } from '../ui/Notice';
import { TextField } from '../ui/TextField';
import { ExcerptSheet } from './ExcerptSheet';
import { PinyinTool } from './PinyinTool';
import type { SectionProps } from './sectionProps';
import { SourceText } from './SourceText';

export function ReadAloudFields({
  section: passage,
  grade,
  errors,
  onChange,
  onReplace,
}: SectionProps<Passage>) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'library' | 'excerpt' | null>(null);
  const [isEditing, setIsEditing] = useState(false);
  const shownSource = isEditing || errors.text ? null : getCurrentSource('read_aloud', passage);
  const parsedText = parseTaskText(passage.text);
  const closeSheet = () => setOpenSheet(null);

  function selectItem(item: LibraryItem) {
    if (item.kind === 'classic') onReplace(createPassage('read_aloud', toPassageSource(item)));
    setIsEditing(false);
    closeSheet();
  }

  function editText(text: string) {
    setIsEditing(true);
    onChange({ ...passage, text, untrimmedText: null });
  }

  function applyExcerpt(excerpt: Passage) {
    onChange(excerpt);
    closeSheet();
  }

  return (
    <>
      {shownSource ? (
        <SourceText source={shownSource} text={passage.text} onPressChange={() => setOpenSheet('library')} />
      ) : (
        <>
          <Button
            variant="secondary"
            size="small"
            icon="book-open"
            label={t('publish.pickFromLibrary')}
            onPress={() => setOpenSheet('library')}
          />
          <TextField
            kai
            multiline
            label={t('publish.reading.text')}
            placeholder={t('publish.reading.placeholder')}
            value={passage.text}
            onChangeText={editText}
            counterMax={LIMITS.taskTextLength.max}
            error={errors.text && formatError(errors.text)}
          />
        </>
      )}
      {passage.text.trim() !== '' && (
        <>
          <ReadingTime text={passage.text} grade={grade} />
          {estimateReadingMs(passage.text, grade) > LIMITS.maxReadingDurationMs && (
            <Notice
              tone="warning"
              message={t('publish.reading.tooLong', {
                minutes: LIMITS.maxReadingDurationMs / MINUTE_MS,
                grade: formatGrade(grade),
              })}
            />
          )}
          <ChipRow>
            {listSentences(passage).length > 1 && (
              <Chip
                icon="scissors"
                label={t('publish.excerpt.open')}
                onPress={() => setOpenSheet('excerpt')}
              />
            )}
            {parsedText.ok && (
              <PinyinTool type="read_aloud" passage={passage} text={parsedText.value} onChange={onChange} />
            )}
            {shownSource && (
              <Chip icon="edit-2" label={t('common.actions.edit')} onPress={() => setIsEditing(true)} />
            )}
          </ChipRow>
        </>
      )}
      {openSheet === 'library' && (
        <LibraryPickerSheet kind="classic" onSelect={selectItem} onClose={closeSheet} />
      )}
      {openSheet === 'excerpt' && (
        <ExcerptSheet passage={passage} grade={grade} onDone={applyExcerpt} onClose={closeSheet} />
      )}
    </>
  );
}
