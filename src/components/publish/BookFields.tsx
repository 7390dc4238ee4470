import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LibraryItem } from '../../domain/entities';
import { LIMITS } from '../../domain/limits';
import { createBookDraft, setOtherEdition } from '../../domain/publish/book';
import { EMPTY_BOOK, type BookDraft } from '../../domain/publish/draft';
import { formatError } from '../../i18n/format';
import { LibraryCover } from '../library/LibraryCover';
import { LibraryPickerSheet } from '../library/LibraryPickerSheet';
import { Button } from '../ui/Button';
import { Checkbox } from '../ui/Checkbox';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Stepper } from '../ui/Stepper';
import { TextField } from '../ui/TextField';
import { ChapterRangeFields } from './ChapterRangeFields';
import { KeyTermsField } from './KeyTermsField';
import type { SectionProps } from './sectionProps';

const DAILY_MINUTES_STEP = 5;

export function BookFields({ section: book, errors, onChange, onReplace }: SectionProps<BookDraft>) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { dailyMinutes } = book;

  function selectItem(item: LibraryItem) {
    if (item.kind === 'book') onReplace({ ...createBookDraft(item), dailyMinutes });
    setIsPickerOpen(false);
  }

  return (
    <>
      {book.source ? (
        <ListRow
          flat
          title={book.bookTitle}
          subtitle={book.source.author}
          leading={<LibraryCover kind="book" title={book.bookTitle} />}
          onPress={() => setIsPickerOpen(true)}
          action={
            <IconButton
              icon="x"
              label={t('publish.book.remove')}
              onPress={() => onReplace({ ...EMPTY_BOOK, dailyMinutes })}
            />
          }
        />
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
            label={t('publish.book.title')}
            placeholder={t('publish.book.placeholder')}
            value={book.bookTitle}
            onChangeText={(bookTitle) => onChange({ ...book, bookTitle })}
            error={errors.bookTitle && formatError(errors.bookTitle)}
          />
        </>
      )}
      <ChapterRangeFields section={book} errors={errors} onChange={onChange} />
      {book.source?.chapters && (
        <Checkbox
          label={t('publish.book.otherEdition')}
          checked={book.isOtherEdition}
          onChange={(isChecked) => onChange(setOtherEdition(book, isChecked))}
        />
      )}
      <Stepper
        {...LIMITS.dailyMinutes}
        step={DAILY_MINUTES_STEP}
        label={t('publish.book.dailyMinutes')}
        unit={t('publish.book.minuteUnit')}
        value={dailyMinutes}
        onChange={(value) => onChange({ ...book, dailyMinutes: value })}
      />
      <KeyTermsField section={book} errors={errors} onChange={onChange} onReplace={onReplace} />
      {isPickerOpen && (
        <LibraryPickerSheet kind="book" onSelect={selectItem} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
