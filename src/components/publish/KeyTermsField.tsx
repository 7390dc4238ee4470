import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LIMITS } from '../../domain/limits';
import { getKeyTermsText, needsKeyTerms, splitKeyTerms } from '../../domain/publish/book';
import type { BookDraft } from '../../domain/publish/draft';
import { formatError } from '../../i18n/format';
import { layout } from '../../theme/layout';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import type { SectionProps } from './sectionProps';

/** Suggested terms are shown as a summary until the teacher chooses to edit them. */
export function KeyTermsField({
  section: book,
  errors,
  onChange,
  onReplace,
}: Omit<SectionProps<BookDraft>, 'grade'>) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const text = getKeyTermsText(book);
  const label = t('publish.book.keyTerms');
  const hint = t('publish.book.keyTermsHint', { count: splitKeyTerms(text).length });

  if (book.keyTerms === null && text !== '' && !isEditing && !needsKeyTerms(book)) {
    return (
      <Field label={label} hint={hint}>
        <View style={layout.row}>
          <Text variant="small" numberOfLines={2} style={layout.fill}>
            {text}
          </Text>
          <IconButton
            icon="edit-2"
            variant="tinted"
            label={t('publish.book.editTerms')}
            onPress={() => setIsEditing(true)}
          />
        </View>
      </Field>
    );
  }
  return (
    <>
      <TextField
        multiline
        label={label}
        placeholder={t('publish.book.keyTermsPlaceholder')}
        value={text}
        onChangeText={(keyTerms) => onChange({ ...book, keyTerms })}
        hint={hint}
        error={errors.keyTerms && formatError(errors.keyTerms)}
      />
      {book.keyTerms !== null && Boolean(book.source?.keyTerms.length) && (
        <Button
          variant="text"
          size="small"
          icon="rotate-ccw"
          label={t('publish.book.resetTerms')}
          onPress={() => onReplace({ ...book, keyTerms: null })}
        />
      )}
      {book.bookTitle !== '' && needsKeyTerms(book) && (
        <Notice tone="warning" message={t('publish.book.fewTermsNotice', { min: LIMITS.keyTermCount.min })} />
      )}
    </>
  );
}
