import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listTargetCharacters } from '../../domain/handwritingResults';
import { useStrokeOutlines } from '../../hooks/useStrokeOutlines';
import { space } from '../../theme/tokens';
import { Text } from '../ui/Text';
import { CharacterGrid } from './CharacterGrid';
import { CharacterSheet } from './CharacterSheet';
import { StrokeOrder } from './StrokeOrder';
import { TileGrid } from './TileGrid';

interface TargetCharactersProps {
  targetChars: string;
  pinyin: readonly string[];
}

export function TargetCharacters({ targetChars, pinyin }: TargetCharactersProps) {
  const { t } = useTranslation();
  const outlines = useStrokeOutlines(targetChars);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const targets = listTargetCharacters(targetChars, pinyin);
  return (
    <View style={styles.container}>
      <View>
        <Text role="heading" bold>
          {t('handwriting.targets.title')}
        </Text>
        <Text variant="small" secondary>
          {t('handwriting.targets.hint')}
        </Text>
      </View>
      <TileGrid minTileWidth={66}>
        {(size) =>
          targets.map((target) => (
            <CharacterGrid
              key={target.index}
              char={target.char}
              pinyin={target.pinyin}
              outline={outlines[target.char]}
              size={size}
              onPress={() => setSelectedIndex(target.index)}
            />
          ))
        }
      </TileGrid>
      <CharacterSheet characters={targets} selectedIndex={selectedIndex} onSelect={setSelectedIndex}>
        {({ char }) => <StrokeOrder char={char} outline={outlines[char]} />}
      </CharacterSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: space.sm },
});
