import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { extractTargetCharacters, getDistinctIdeographs } from '../../domain/input/freeText';
import { LIMITS } from '../../domain/limits';
import type { Passage } from '../../domain/publish/draft';
import { layout } from '../../theme/layout';
import { colors, radii } from '../../theme/tokens';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { SelectionSheet } from './SelectionSheet';

const MAX_TARGETS = LIMITS.targetCharacterCount.max;

interface CharacterPickerSheetProps {
  passage: Passage;
  onDone: (passage: Passage) => void;
  onClose: () => void;
}

/** Offers the characters of the passage's source and any that the teacher typed. */
export function CharacterPickerSheet({ passage, onDone, onClose }: CharacterPickerSheetProps) {
  const { t } = useTranslation();
  const targets = extractTargetCharacters(passage.text);
  const [selection, setSelection] = useState(targets);
  const candidates = getDistinctIdeographs((passage.source?.text ?? '') + targets.join(''));
  return (
    <SelectionSheet
      title={t('publish.handwriting.chooseCharacters')}
      summary={
        <Text variant="small" color={selection.length > MAX_TARGETS ? colors.danger : colors.textSecondary}>
          {t('publish.handwriting.chosenCount', { count: selection.length, max: MAX_TARGETS })}
        </Text>
      }
      isEmpty={selection.length === 0}
      onSelectAll={() => setSelection(candidates)}
      onSelectNone={() => setSelection([])}
      onDone={() => onDone({ ...passage, text: selection.join('') })}
      onClose={onClose}
    >
      <View style={layout.wrap}>
        {candidates.map((char) => {
          const isSelected = selection.includes(char);
          return (
            <Touchable
              key={char}
              role="checkbox"
              aria-checked={isSelected}
              onPress={() =>
                setSelection(isSelected ? selection.filter((other) => other !== char) : [...selection, char])
              }
              style={[layout.centered, styles.tile, isSelected && styles.selectedTile]}
            >
              <Text kai variant="title" color={isSelected ? colors.onPrimary : colors.text}>
                {char}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </SelectionSheet>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 51,
    minHeight: 51,
    borderWidth: 1,
    borderColor: colors.gridLine,
    borderRadius: radii.input,
    backgroundColor: colors.paper,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primary },
});
