import { StyleSheet, View } from 'react-native';

import type { CharacterResult } from '../../domain/handwritingResults';
import type { StrokeOutlines } from '../../services/strokeOutlineService';
import { space, type Tone } from '../../theme/tokens';
import { Badge } from '../ui/Badge';
import type { IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { CharacterCrop } from './CharacterCrop';
import { GridSquare } from './GridSquare';
import { PagedTiles } from './PagedTiles';
import { ScoredTile, TILE_PADDING } from './ScoredTile';

interface ComparisonGroupProps {
  title: string;
  message?: string;
  tone: Tone;
  icon: IconName;
  results: readonly CharacterResult[];
  outlines: StrokeOutlines;
  onSelect: (index: number) => void;
}

/** Each character as the child wrote it, beside its model form. An empty group draws nothing. */
export function ComparisonGroup({
  title,
  message,
  tone,
  icon,
  results,
  outlines,
  onSelect,
}: ComparisonGroupProps) {
  if (results.length === 0) return null;

  function renderTile({ index, char, written }: CharacterResult, width: number) {
    const size = (width - 3 * TILE_PADDING) / 2;
    return (
      <ScoredTile
        key={index}
        name={char}
        score={written?.score}
        width={width}
        onPress={() => onSelect(index)}
      >
        <View style={styles.pair}>
          <CharacterCrop char={char} written={written} size={size} />
          <GridSquare char={char} outline={outlines[char]} size={size} />
        </View>
      </ScoredTile>
    );
  }

  return (
    <View role="group" aria-label={title} style={styles.group}>
      <Badge label={title} tone={tone} icon={icon} />
      <PagedTiles items={results} minTileWidth={88} renderTile={renderTile} />
      {message !== undefined && (
        <Text variant="small" secondary>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  pair: { flexDirection: 'row', gap: TILE_PADDING },
});
