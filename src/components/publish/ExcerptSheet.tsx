import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Passage } from '../../domain/publish/draft';
import {
  getSelectedSentenceIndexes,
  joinSentences,
  listSentences,
  trimPassage,
} from '../../domain/publish/excerpt';
import { ReadingTime } from '../library/ReadingTime';
import { Checkbox } from '../ui/Checkbox';
import { SelectionSheet } from './SelectionSheet';

interface ExcerptSheetProps {
  passage: Passage;
  grade: number;
  onDone: (passage: Passage) => void;
  onClose: () => void;
}

export function ExcerptSheet({ passage, grade, onDone, onClose }: ExcerptSheetProps) {
  const { t } = useTranslation();
  const [selectedIndexes, setSelectedIndexes] = useState(() => getSelectedSentenceIndexes(passage));
  const sentences = listSentences(passage);
  return (
    <SelectionSheet
      title={t('publish.excerpt.title')}
      summary={<ReadingTime text={joinSentences(sentences, selectedIndexes)} grade={grade} />}
      isEmpty={selectedIndexes.length === 0}
      onSelectAll={() => setSelectedIndexes([...sentences.keys()])}
      onSelectNone={() => setSelectedIndexes([])}
      onDone={() => onDone(trimPassage(passage, selectedIndexes))}
      onClose={onClose}
    >
      <View>
        {sentences.map((sentence, index) => (
          <Checkbox
            key={index}
            label={sentence.trim()}
            checked={selectedIndexes.includes(index)}
            onChange={(isChecked) =>
              setSelectedIndexes(
                isChecked ? [...selectedIndexes, index] : selectedIndexes.filter((other) => other !== index),
              )
            }
          />
        ))}
      </View>
    </SelectionSheet>
  );
}
