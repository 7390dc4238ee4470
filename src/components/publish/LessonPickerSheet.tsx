import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TEXTBOOK_VOLUMES, type TextbookLesson } from '../../domain/publish/textbookLessons';
import { colors } from '../../theme/tokens';
import { formatVolume } from '../library/libraryLabels';
import { BottomSheet } from '../ui/BottomSheet';
import { ChipGroup } from '../ui/ChipGroup';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

interface LessonPickerSheetProps {
  grade: number;
  onSelect: (lesson: TextbookLesson) => void;
  onClose: () => void;
}

export function LessonPickerSheet({ grade, onSelect, onClose }: LessonPickerSheetProps) {
  const { t } = useTranslation();
  const gradeVolumeIndex = TEXTBOOK_VOLUMES.findIndex((volume) => volume.grade === grade);
  const [volumeIndex, setVolumeIndex] = useState(Math.max(0, gradeVolumeIndex));
  return (
    <BottomSheet visible title={t('publish.handwriting.pickLesson')} onClose={onClose}>
      {gradeVolumeIndex < 0 && <Notice tone="neutral" message={t('publish.handwriting.lessonsHint')} />}
      <ChipGroup
        scroll
        label={t('publish.handwriting.volume')}
        options={TEXTBOOK_VOLUMES.map((volume, index) => ({
          value: index,
          label: formatVolume(volume.grade, volume.term),
        }))}
        value={volumeIndex}
        onChange={setVolumeIndex}
      />
      {TEXTBOOK_VOLUMES[volumeIndex]?.lessons.map((lesson) => (
        <ListRow key={lesson.title} flat title={lesson.title} onPress={() => onSelect(lesson)}>
          <Text kai variant="heading" color={colors.textOnTint}>
            {[...lesson.characters].join(' ')}
          </Text>
        </ListRow>
      ))}
    </BottomSheet>
  );
}
