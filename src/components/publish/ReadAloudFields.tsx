import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MINUTE_MS } from '../../domain/durations';
import type { LibraryItem } from '../../domain/entities';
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
import { PinyinChip } from './PinyinChip';
import type { SectionProps } from './sectionProps';
import { SheetChip } from './SheetChip';
import { SourceText } from './SourceText';

export function ReadAloudFields({
  section: passage,
  grade,
  errors,
  onChange,
  onReplace,
}: SectionProps<Passage>) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isEditing, setIsEditing] = useState(false);
  const shownSource = isEditing || errors.text ? null : getCurrentSource('read_aloud', passage);

  function selectItem(item: LibraryItem) {
    if (item.kind === 'classic') onReplace(createPassage('read_aloud', toPassageSource(item)));
    setIsEditing(false);
    setIsPickerOpen(false);
  }

  function editText(text: string) {
    setIsEditing(true);
    onChange({ ...passage, text, untrimmedText: null });
  }

  return (
    <>
      {shownSource ? (
        <SourceText source={shownSource} text={passage.text} onPressChange={() => setIsPickerOpen(true)} />
      ) : (
        <>
          <Button
            variant="secondary"
            size="small"
            icon="book-open"
            label={t('publish.pickFromLibrary')}
            onPress={() => setIsPickerOpen(true)}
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
              <SheetChip
                icon="scissors"
                label={t('publish.excerpt.open')}
                renderSheet={(onClose) => (
                  <ExcerptSheet passage={passage} grade={grade} onDone={onChange} onClose={onClose} />
                )}
              />
            )}
            <PinyinChip type="read_aloud" passage={passage} onChange={onChange} />
            {shownSource && (
              <Chip icon="edit-2" label={t('common.actions.edit')} onPress={() => setIsEditing(true)} />
            )}
          </ChipRow>
        </>
      )}
      {isPickerOpen && (
        <LibraryPickerSheet kind="classic" onSelect={selectItem} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
