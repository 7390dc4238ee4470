import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CharacterGroupName, CharacterResult } from '../../domain/handwritingResults';
import type { StrokeOutlines } from '../../services/strokeOutlineService';
import { space } from '../../theme/tokens';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';
import { CharacterCrop } from './CharacterCrop';
import { GridSquare } from './GridSquare';
import { PagedTiles } from './PagedTiles';
import { ScoredTile, TILE_PADDING } from './ScoredTile';

interface ComparisonGroupProps {
  name: CharacterGroupName;
  results: readonly CharacterResult[];
  outlines: StrokeOutlines;
  onSelect: (index: number) => void;
}

const BADGES = {
  best: { tone: 'success', icon: 'star' },
  practice: { tone: 'warning', icon: 'edit-3' },
  illegible: { tone: 'danger', icon: 'help-circle' },
  others: { tone: 'neutral', icon: 'grid' },
} as const;

/** Each character as the child wrote it, beside its model form. An empty group draws nothing. */
export function ComparisonGroup({ name, results, outlines, onSelect }: ComparisonGroupProps) {
  const { t } = useTranslation();
  if (results.length === 0) return null;
  const title = t(`handwriting.report.${name}`);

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
      <Badge label={title} {...BADGES[name]} />
      <PagedTiles items={results} minTileWidth={88} renderTile={renderTile} />
      {name === 'illegible' && (
        <Text variant="small" secondary>
          {t('handwriting.report.illegibleMessage')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  pair: { flexDirection: 'row', gap: TILE_PADDING },
});
