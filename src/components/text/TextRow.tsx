import { memo, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TextCell } from '../../domain/textLayout';
import { CharacterCell } from './CharacterCell';
import type { CharacterMarks } from './characterMark';

/** Closing punctuation fills only part of its cell, so a row that ends with it would look off-centre. */
const PUNCTUATION_OFFSET_COLUMNS = 0.3;

interface TextRowProps {
  cells: readonly TextCell[];
  cellWidth: number;
  isCentered: boolean;
  pinyin?: readonly string[] | null;
  marks?: CharacterMarks;
  activeIndex: number | null;
  onPressCharacter?: (index: number) => void;
  pressable: 'all' | 'marked';
  ref?: Ref<View>;
}

export const TextRow = memo(function TextRow({
  cells,
  cellWidth,
  isCentered,
  pinyin,
  marks,
  activeIndex,
  onPressCharacter,
  pressable,
  ref,
}: TextRowProps) {
  const characters = cells.map(({ text, index, columnSpan }) => {
    if (index === null) return { text, columnSpan, reading: pinyin ? '' : undefined };
    const mark = marks?.get(index);
    const isPressable = onPressCharacter && (pressable === 'all' || mark);
    return {
      text,
      columnSpan,
      mark,
      reading: pinyin ? (pinyin[index] ?? '') : undefined,
      isActive: index === activeIndex,
      onPress: isPressable ? () => onPressCharacter(index) : undefined,
    };
  });
  const endsWithPunctuation = cells.at(-1)?.index === null;
  // A row without buttons is one screen-reader element, so that it is read as a phrase.
  const isPhrase = characters.every((character) => !character.onPress);
  const phrase = characters.map(({ text, mark }) => (mark?.label ? `${text}(${mark.label})` : text)).join('');

  return (
    <View
      ref={ref}
      accessible={isPhrase}
      role="group"
      aria-label={isPhrase ? phrase : undefined}
      style={[
        styles.row,
        isCentered && styles.centeredRow,
        isCentered && endsWithPunctuation && { left: cellWidth * PUNCTUATION_OFFSET_COLUMNS },
      ]}
    >
      {characters.map((character, column) => (
        <CharacterCell key={column} {...character} cellWidth={cellWidth} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  centeredRow: { justifyContent: 'center' },
});
