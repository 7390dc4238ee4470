import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getShortChapterTitle } from '../../domain/library/chapters';
import { getChapterList, setFirstChapter } from '../../domain/publish/book';
import type { BookDraft } from '../../domain/publish/draft';
import { formatError } from '../../i18n/format';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { formatChapterNumber } from '../library/libraryLabels';
import { Select } from '../ui/Select';
import { TextField } from '../ui/TextField';
import type { SectionProps } from './sectionProps';

type ChapterRangeFieldsProps = Pick<SectionProps<BookDraft>, 'section' | 'errors' | 'onChange'>;

/** Two pickers for a book with a chapter list, otherwise two number fields. */
export function ChapterRangeFields({ section: book, errors, onChange }: ChapterRangeFieldsProps) {
  const { t } = useTranslation();
  const options = getChapterList(book)?.map((chapter) => ({
    value: chapter.no,
    label: `${formatChapterNumber(chapter)} ${getShortChapterTitle(chapter)}`.trim(),
  }));

  if (options) {
    const firstChapter = Number(book.chapterFrom);
    return (
      <>
        <Select
          label={t('publish.book.chapterFrom')}
          options={options}
          value={firstChapter}
          onChange={(value) => onChange(setFirstChapter(book, value))}
        />
        <Select
          label={t('publish.book.chapterTo')}
          options={options.filter((option) => option.value >= firstChapter)}
          value={Number(book.chapterTo)}
          onChange={(value) => onChange({ ...book, chapterTo: String(value) })}
        />
      </>
    );
  }
  return (
    <View style={styles.numberFields}>
      {(['chapterFrom', 'chapterTo'] as const).map((field) => (
        <TextField
          key={field}
          label={t(`publish.book.${field}`)}
          inputMode="numeric"
          selectTextOnFocus
          value={book[field]}
          onChangeText={(text) => onChange({ ...book, [field]: text })}
          error={errors[field] && formatError(errors[field])}
          style={layout.fill}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  numberFields: { flexDirection: 'row', gap: space.md },
});
