import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TaskContent } from '../../domain/calls/tasks';
import type { Draft, Passage, PassageType } from '../../domain/publish/draft';
import { getTaskText } from '../../domain/taskContent';
import type { EpochMs } from '../../domain/time';
import { usePassageReadings } from '../../hooks/usePassageReadings';
import { formatDateTime } from '../../i18n/format';
import { colors, radii, space } from '../../theme/tokens';
import { TargetCharacters } from '../handwriting/TargetCharacters';
import { ReadingPage } from '../library/ReadingPage';
import { BottomSheet } from '../ui/BottomSheet';
import { LiveContent } from '../ui/LiveContent';
import { Text } from '../ui/Text';
import { BookCard } from '../work/BookCard';

interface PassagePreviewProps {
  content: Extract<TaskContent, { type: PassageType }>;
  passage: Passage;
  grade: number;
}

function PassagePreview({ content, passage, grade }: PassagePreviewProps) {
  const { readings } = usePassageReadings(content.type, passage, getTaskText(content));
  return (
    <LiveContent live={readings}>
      {(pinyin) =>
        content.type === 'read_aloud' ? (
          <ReadingPage passage={{ ...content, pinyin }} grade={grade} />
        ) : (
          <TargetCharacters targetChars={content.targetChars} pinyin={pinyin} />
        )
      }
    </LiveContent>
  );
}

interface PreviewSheetProps {
  draft: Draft;
  content: TaskContent;
  grade: number;
  deadline: EpochMs;
  onClose: () => void;
}

/** Renders the draft with the components of the family's task screen. */
export function PreviewSheet({ draft, content, grade, deadline, onClose }: PreviewSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet visible title={t('publish.preview.title')} onClose={onClose}>
      <View style={styles.header}>
        <Text variant="heading" color={colors.onPrimary}>
          {content.title}
        </Text>
        <Text variant="caption" color={colors.onPrimary}>
          {t('work.list.dueAt', { time: formatDateTime(deadline) })}
        </Text>
      </View>
      {content.type === 'book_reading' ? (
        <BookCard task={content} />
      ) : (
        <PassagePreview content={content} passage={draft[content.type]} grade={grade} />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radii.button,
    backgroundColor: colors.primary,
  },
});
