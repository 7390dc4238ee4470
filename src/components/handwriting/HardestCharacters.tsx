import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getScoreBand } from '../../domain/bands';
import type { ClassCharacter } from '../../domain/handwritingResults';
import type { StrokeOutlines } from '../../services/strokeOutlineService';
import { layout } from '../../theme/layout';
import { bandTints, colors, radii, space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { GridSquare } from './GridSquare';

interface HardestCharactersProps {
  characters: readonly ClassCharacter[];
  outlines: StrokeOutlines;
  selectedChar: string;
  onSelect: (char: string) => void;
  onFollowUp: (targetChars: string) => void;
}

export function HardestCharacters({
  characters,
  outlines,
  selectedChar,
  onSelect,
  onFollowUp,
}: HardestCharactersProps) {
  const { t } = useTranslation();
  if (characters.length === 0) return <Notice tone="success" message={t('handwriting.class.allExcellent')} />;
  return (
    <Card title={t('handwriting.class.hardest')} aria-label={t('handwriting.class.hardest')}>
      <View style={styles.list}>
        {characters.map(({ char, averageScore, illegibleCount }) => {
          const average = t('handwriting.class.average', { score: averageScore });
          const illegible =
            illegibleCount > 0 ? t('handwriting.class.illegibleCount', { count: illegibleCount }) : '';
          return (
            <Touchable
              key={char}
              aria-label={`${char} ${average} ${illegible}`.trim()}
              onPress={() => onSelect(char)}
              style={[styles.row, char === selectedChar && styles.selectedRow]}
            >
              <GridSquare char={char} outline={outlines[char]} size={44} />
              <View aria-hidden style={styles.figures}>
                <View style={[layout.wrap, styles.labels]}>
                  <Text variant="small" bold>
                    {average}
                  </Text>
                  <Text variant="caption" color={colors.textOnTint}>
                    {illegible}
                  </Text>
                </View>
                <ProgressBar
                  progress={averageScore / 100}
                  label={average}
                  color={bandTints[getScoreBand(averageScore)].foreground}
                />
              </View>
            </Touchable>
          );
        })}
      </View>
      <Button
        variant="secondary"
        icon="plus"
        label={t('handwriting.class.followUp')}
        onPress={() => onFollowUp(characters.map(({ char }) => char).join(''))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    borderRadius: radii.button,
  },
  selectedRow: { backgroundColor: colors.primaryTint },
  figures: { flex: 1, gap: space.xs },
  labels: { justifyContent: 'space-between' },
});
