import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Passage, PassageType } from '../../domain/publish/draft';
import { getScoredCharacters } from '../../domain/text';
import { usePassageReadings } from '../../hooks/usePassageReadings';
import { getLiveData } from '../../services/live';
import { ReadingText } from '../text/ReadingText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { LiveContent } from '../ui/LiveContent';
import { Text } from '../ui/Text';
import { ReadingEditor } from './ReadingEditor';

export interface PinyinSheetProps {
  type: PassageType;
  passage: Passage;
  /** The parsed text of `passage`. */
  text: string;
  onChange: (passage: Passage) => void;
  onClose: () => void;
}

export function PinyinSheet({ type, passage, text, onChange, onClose }: PinyinSheetProps) {
  const { t } = useTranslation();
  const { readings, alternatives, isLoadingAlternatives } = usePassageReadings(type, passage, text);
  const [activeIndex, setActiveIndex] = useState<number | null>(null);
  const pinyin = getLiveData(readings) ?? [];

  function renderEditor(index: number) {
    const char = getScoredCharacters(text)[index] ?? '';
    function correctReading(reading: string) {
      const correctedPinyin = pinyin.map((current, otherIndex) => (otherIndex === index ? reading : current));
      onChange({ ...passage, correction: { text, pinyin: correctedPinyin } });
    }
    return (
      <ReadingEditor
        key={index}
        char={char}
        reading={pinyin[index] ?? ''}
        alternatives={alternatives[char] ?? []}
        isLoadingAlternatives={isLoadingAlternatives}
        onChange={correctReading}
      />
    );
  }

  const footer = (
    <>
      {activeIndex !== null && renderEditor(activeIndex)}
      <Button label={t('common.actions.done')} onPress={onClose} />
    </>
  );
  return (
    <BottomSheet visible title={t('publish.pinyin.title')} footer={footer} onClose={onClose}>
      <Text variant="small" secondary>
        {t('publish.pinyin.hint')}
      </Text>
      <LiveContent live={readings}>
        {(data) => (
          <ReadingText
            size="large"
            text={text}
            pinyin={data}
            activeIndex={activeIndex}
            onPressCharacter={setActiveIndex}
          />
        )}
      </LiveContent>
    </BottomSheet>
  );
}
