import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatChapterNumber } from '../library/libraryLabels';
import { BottomSheet } from '../ui/BottomSheet';
import { ListRow } from '../ui/ListRow';
import { TaskTypeIcon } from '../ui/TaskTypeIcon';
import { formatBookScope, type BookScope } from './taskLabels';

/** The book and its assigned range. It opens the chapter titles when the task has any. */
export function BookCard({ task }: { task: BookScope }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const chapters = task.chapters.filter((chapter) => chapter.title !== '');
  return (
    <>
      <ListRow
        title={`《${task.bookTitle}》`}
        subtitle={formatBookScope(task)}
        leading={<TaskTypeIcon type="book_reading" />}
        onPress={chapters.length > 0 ? () => setIsSheetVisible(true) : undefined}
      />
      <BottomSheet
        visible={isSheetVisible}
        title={t('work.book.chaptersTitle')}
        onClose={() => setIsSheetVisible(false)}
      >
        {chapters.map((chapter) => (
          <ListRow key={chapter.no} flat title={chapter.title} subtitle={formatChapterNumber(chapter)} />
        ))}
      </BottomSheet>
    </>
  );
}
