import { useTranslation } from 'react-i18next';

import { BookDetail } from '../../../components/library/BookDetail';
import { ClassicDetail } from '../../../components/library/ClassicDetail';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { LiveContent } from '../../../components/ui/LiveContent';
import { Screen } from '../../../components/ui/Screen';
import { useLibraryItem } from '../../../hooks/useLibrary';
import { getLiveData } from '../../../services/live';
import type { ScreenProps } from '../../navigation/routes';

export function LibraryItemScreen({ navigation, route }: ScreenProps<'LibraryItem'>) {
  const { t } = useTranslation();
  const liveItem = useLibraryItem(route.params.itemId);
  const item = getLiveData(liveItem);

  if (!item) {
    return (
      <Screen title={t('library.title')}>
        <LiveContent live={liveItem}>
          {() => (
            <EmptyState
              drawing="library"
              title={t('library.missing.title')}
              message={t('library.missing.message')}
            />
          )}
        </LiveContent>
      </Screen>
    );
  }

  const isBook = item.kind === 'book';
  return (
    <Screen
      title={isBook ? t('library.sections.book') : t(`library.forms.${item.form}`)}
      scroll={!isBook}
      footer={
        <Button
          icon="send"
          label={t('library.useInTask')}
          onPress={() => navigation.navigate('Publish', { libraryItemId: item.id })}
        />
      }
    >
      {isBook ? <BookDetail book={item} /> : <ClassicDetail classic={item} />}
    </Screen>
  );
}
