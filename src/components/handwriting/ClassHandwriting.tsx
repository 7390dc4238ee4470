import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { HandwritingTask, Report } from '../../domain/entities';
import {
  listTargetCharacters,
  selectHardestCharacters,
  summarizeClassCharacters,
  type HandwritingEntry,
} from '../../domain/handwritingResults';
import { useStrokeOutlines } from '../../hooks/useStrokeOutlines';
import { space } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/ChipGroup';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';
import { CharacterCrop } from './CharacterCrop';
import { HardestCharacters } from './HardestCharacters';
import { PagedTiles } from './PagedTiles';
import { ScoredTile, TILE_PADDING } from './ScoredTile';

interface ClassHandwritingProps {
  task: HandwritingTask;
  /** The counted report of each student on the roster. */
  entries: readonly HandwritingEntry[];
  onOpenReport: (report: Report) => void;
  onFollowUp: (targetChars: string) => void;
}

export function ClassHandwriting({ task, entries, onOpenReport, onFollowUp }: ClassHandwritingProps) {
  const { t } = useTranslation();
  const outlines = useStrokeOutlines(task.targetChars);
  const [selectedChar, setSelectedChar] = useState<string | null>(null);
  const targets = listTargetCharacters(task.targetChars, task.pinyin);
  const characters = summarizeClassCharacters(targets, entries);
  // The first ranking is kept, so that an arriving result changes neither the chips nor the selection.
  const [chipOrder, setChipOrder] = useState<string[]>([]);
  if (chipOrder.length === 0 && characters.length > 0) setChipOrder(characters.map(({ char }) => char));
  const selected = characters.find(({ char }) => char === (selectedChar ?? chipOrder[0]));
  if (!selected) {
    return (
      <EmptyState
        drawing="results"
        title={t('handwriting.class.emptyTitle')}
        message={t('handwriting.class.emptyMessage')}
      />
    );
  }

  return (
    <View style={styles.container}>
      <HardestCharacters
        characters={selectHardestCharacters(characters)}
        outlines={outlines}
        selectedChar={selected.char}
        onSelect={setSelectedChar}
        onFollowUp={onFollowUp}
      />
      <Card title={t('handwriting.class.everyone', { char: selected.char })}>
        <ChipGroup
          scroll
          label={t('handwriting.class.chooseCharacter')}
          options={chipOrder.map((char) => ({ value: char, label: char }))}
          value={selected.char}
          onChange={setSelectedChar}
        />
        <PagedTiles
          key={selected.char}
          items={selected.samples}
          minTileWidth={66}
          renderTile={({ student, report, written }, width) => (
            <ScoredTile
              key={student.id}
              name={student.name}
              score={written?.score}
              width={width}
              onPress={() => onOpenReport(report)}
            >
              <CharacterCrop char={selected.char} written={written} size={width - 2 * TILE_PADDING} />
              <Text variant="caption" centered numberOfLines={1}>
                {student.name}
              </Text>
            </ScoredTile>
          )}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: space.md },
});
