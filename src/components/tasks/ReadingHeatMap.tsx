import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { ReadAloudTask } from '../../domain/entities';
import { buildHeatMap, listHardestCharacters, type HeatCell } from '../../domain/statistics/heatMap';
import type { ScoredWork } from '../../domain/statistics/studentWork';
import { layout } from '../../theme/layout';
import { heatTints } from '../../theme/tokens';
import { ReadingText } from '../text/ReadingText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { CharacterMissesSheet } from './CharacterMissesSheet';
import { HardestCharacters } from './HardestCharacters';

const HARDEST_CHARACTER_COUNT = 4;

interface ReadingHeatMapProps {
  task: ReadAloudTask;
  scored: readonly ScoredWork[];
}

/** The task's text with each character coloured by how many students missed it. */
export function ReadingHeatMap({ task, scored }: ReadingHeatMapProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  const heatMap = useMemo(() => buildHeatMap(task.text, scored), [task.text, scored]);
  const { cells, judgedCount } = heatMap;
  const hardestCells = listHardestCharacters(heatMap, HARDEST_CHARACTER_COUNT);
  const selectedCell = cells.find((cell) => cell.index === selectedIndex);
  const marks = useMemo(
    () =>
      new Map(
        cells.map(({ index, level, misses }) => {
          const label = t('live.heatMap.missCount', { missCount: misses.length, judgedCount });
          return [index, { tint: heatTints[level], caption: String(misses.length), label }];
        }),
      ),
    [cells, judgedCount, t],
  );

  function openFollowUp(followUpCells: readonly HeatCell[]) {
    const indexes = followUpCells.map((cell) => cell.index).sort((a, b) => a - b);
    setSelectedIndex(null);
    navigation.navigate('Publish', { followUpTaskId: task.id, characterIndexes: indexes.join(',') });
  }

  function getHint() {
    if (judgedCount === 0) return t('live.heatMap.noResults');
    return cells.length === 0 ? t('live.heatMap.noMisses', { count: judgedCount }) : t('live.heatMap.hint');
  }

  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={layout.listContent}>
        {hardestCells.length > 0 && (
          <Card title={t('live.heatMap.hardest')}>
            <HardestCharacters
              cells={hardestCells}
              pinyin={task.pinyin}
              judgedCount={judgedCount}
              onSelect={setSelectedIndex}
            />
            <Button
              variant="secondary"
              size="small"
              icon="plus"
              label={t('live.heatMap.followUp')}
              onPress={() => openFollowUp(hardestCells)}
            />
          </Card>
        )}
        <Card title={t('live.heatMap.wholeText')}>
          <Text variant="small" secondary>
            {getHint()}
          </Text>
          <ReadingText
            text={task.text}
            marks={marks}
            pressable="marked"
            onPressCharacter={setSelectedIndex}
          />
        </Card>
      </ScrollView>
      {selectedCell && (
        <CharacterMissesSheet
          cell={selectedCell}
          judgedCount={judgedCount}
          onFollowUp={() => openFollowUp([selectedCell])}
          onClose={() => setSelectedIndex(null)}
        />
      )}
    </>
  );
}
