import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StrokeOutline } from '../../domain/entities';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { Text } from '../ui/Text';
import { CharacterGrid } from './CharacterGrid';
import { GridSquare } from './GridSquare';

interface StrokeOrderProps {
  char: string;
  outline?: StrokeOutline | null;
}

const ANIMATION_SIZE = 224;
const STEP_SIZE = 44;

/** The character being written, above the stroke-by-stroke diagram that a copybook prints. */
export function StrokeOrder({ char, outline }: StrokeOrderProps) {
  const { t } = useTranslation();
  return (
    <>
      <View style={layout.centered}>
        <CharacterGrid key={char} autoPlay char={char} outline={outline} size={ANIMATION_SIZE} />
      </View>
      <Text variant="small" secondary centered>
        {outline
          ? t('handwriting.targets.strokeCount', { count: outline.strokes.length })
          : t('handwriting.targets.noStrokeOrder')}
      </Text>
      <View style={styles.steps}>
        {outline?.strokes.map((path, index) => (
          <GridSquare key={path} char={char} outline={outline} size={STEP_SIZE} progress={index + 1} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.xs },
});
