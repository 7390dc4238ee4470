import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { StrokeOutline } from '../../domain/entities';
import { colors, radii } from '../../theme/tokens';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { GridSquare } from './GridSquare';
import { useStrokeAnimation } from './useStrokeAnimation';

interface CharacterGridProps {
  char: string;
  pinyin?: string;
  outline?: StrokeOutline | null;
  size?: number;
  autoPlay?: boolean;
  /** Replaces the default action of a tap, which is to animate the stroke order in place. */
  onPress?: () => void;
}

/** A model character in a 田字格, under its pinyin. */
export function CharacterGrid({
  char,
  pinyin,
  outline,
  size = 88,
  autoPlay = false,
  onPress,
}: CharacterGridProps) {
  const { t } = useTranslation();
  const { progress, play } = useStrokeAnimation(outline?.strokes.length ?? 0, autoPlay);
  return (
    <Touchable
      aria-label={t('handwriting.targets.showStrokeOrder', { char })}
      onPress={onPress ?? play}
      disabled={!onPress && !outline}
      style={[styles.cell, { width: size }]}
    >
      {pinyin !== undefined && (
        <Text kai centered color={colors.textOnTint} numberOfLines={1} adjustsFontSizeToFit>
          {pinyin}
        </Text>
      )}
      <GridSquare char={char} outline={outline} size={size} progress={progress} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { justifyContent: 'flex-end', gap: 2, borderRadius: radii.small },
});
