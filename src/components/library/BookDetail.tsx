import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Book, LibraryChapter } from '../../domain/entities';
import { joinKeyTerms } from '../../domain/publish/book';
import { layout } from '../../theme/layout';
import { colors, space, taskTypeTints } from '../../theme/tokens';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { ItemBadges } from './ItemBadges';
import { LibraryCover } from './LibraryCover';
import { formatChapterNumber } from './libraryLabels';

function BookOverview({ book }: { book: Book }) {
  const { t } = useTranslation();
  return (
    <View style={styles.overview}>
      <Card>
        <View style={styles.titleRow}>
          <LibraryCover large kind="book" title={book.title} />
          <View style={layout.fill}>
            <Text kai variant="title">
              {book.title}
            </Text>
            {book.author !== '' && <Text secondary>{book.author}</Text>}
          </View>
        </View>
        <ItemBadges item={book} />
      </Card>
      {book.keyTerms.length > 0 && (
        <Card title={t('library.keyTerms')}>
          <View style={layout.wrap}>
            {book.keyTerms.map((term) => (
              <Badge key={term} label={term} tint={taskTypeTints.book_reading} />
            ))}
          </View>
          <Text variant="caption" secondary>
            {t('library.keyTermsHint')}
          </Text>
        </Card>
      )}
      {book.note !== null && <Notice tone="neutral" message={book.note} />}
      {book.chapters ? (
        <SectionHeader title={t('library.chapters')} count={book.chapters.length} />
      ) : (
        <Notice tone="neutral" icon="list" message={t('library.noChapters')} />
      )}
    </View>
  );
}

/** A chapter without a title is described by its key terms. */
function ChapterRow({ chapter }: { chapter: LibraryChapter }) {
  return (
    <View style={styles.chapter}>
      <Text variant="caption" bold color={colors.primary}>
        {formatChapterNumber(chapter)}
      </Text>
      {chapter.title !== '' && <Text kai>{chapter.title}</Text>}
      {chapter.title === '' && chapter.keyTerms.length > 0 && (
        <Text variant="small" secondary>
          {joinKeyTerms(chapter.keyTerms)}
        </Text>
      )}
    </View>
  );
}

export function BookDetail({ book }: { book: Book }) {
  return (
    <FlatList
      tabIndex={0}
      data={book.chapters}
      keyExtractor={(chapter) => String(chapter.no)}
      renderItem={({ item }) => <ChapterRow chapter={item} />}
      ListHeaderComponent={<BookOverview book={book} />}
      contentContainerStyle={layout.listContent}
    />
  );
}

const styles = StyleSheet.create({
  overview: { gap: space.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  chapter: { paddingBottom: space.md, borderBottomWidth: 1, borderBottomColor: colors.border },
});
