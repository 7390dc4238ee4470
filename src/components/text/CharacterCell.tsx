import { Pressable, StyleSheet, View } from 'react-native';

import { colors, MIN_TARGET_SIZE, radii, solidTint, space } from '../../theme/tokens';
import { textVariants } from '../../theme/typography';
import { Text } from '../ui/Text';
import type { CharacterMark } from './characterMark';

const CHARACTER_SIZE_RATIO = 0.72;
const PINYIN_SIZE_RATIO = 0.33;
/** Mean advance of a pinyin letter, as a fraction of the font size. */
const LETTER_WIDTH_RATIO = 0.54;

interface CharacterCellProps {
  text: string;
  /** Already includes the system font scale, so the texts inside do not scale again. */
  cellWidth: number;
  columnSpan: number;
  /** An empty string reserves the pinyin line; undefined omits it. */
  reading?: string;
  mark?: CharacterMark;
  isActive?: boolean;
  onPress?: () => void;
}

/** A reading wider than its cell, such as "zhuāng", is condensed horizontally. */
function getReadingStyle(reading: string, cellWidth: number) {
  const fontSize = Math.max(textVariants.caption.fontSize, cellWidth * PINYIN_SIZE_RATIO);
  const naturalWidth = reading.length * fontSize * LETTER_WIDTH_RATIO;
  const lineHeight = Math.round(fontSize * 1.4);
  return {
    fontSize,
    lineHeight,
    height: lineHeight,
    width: naturalWidth + fontSize,
    transform: [{ scaleX: Math.min(1, (cellWidth - space.xs) / naturalWidth) }],
  };
}

export function CharacterCell({
  text,
  cellWidth,
  columnSpan,
  reading,
  mark,
  isActive,
  onPress,
}: CharacterCellProps) {
  const tint = isActive ? solidTint : mark?.tint;
  const cellStyle = [styles.cell, { width: cellWidth * columnSpan }];
  const content = (
    <>
      {reading !== undefined && (
        <Text
          kai
          centered
          allowFontScaling={false}
          color={colors.textOnTint}
          style={getReadingStyle(reading, cellWidth)}
        >
          {reading}
        </Text>
      )}
      <Text
        kai
        centered
        allowFontScaling={false}
        color={tint?.foreground}
        style={[
          styles.character,
          {
            fontSize: cellWidth * CHARACTER_SIZE_RATIO,
            lineHeight: Math.round(cellWidth),
            backgroundColor: tint?.background,
          },
        ]}
      >
        {text}
      </Text>
      {mark?.caption ? (
        <Text variant="caption" bold centered allowFontScaling={false} color={colors.textOnTint}>
          {mark.caption}
        </Text>
      ) : null}
    </>
  );
  if (!onPress) return <View style={cellStyle}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={mark?.label ? `${text}, ${mark.label}` : text}
      aria-current={isActive}
      onPress={onPress}
      style={({ pressed }) => [cellStyle, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', minHeight: MIN_TARGET_SIZE },
  character: { alignSelf: 'stretch', marginHorizontal: 1, borderRadius: radii.small, overflow: 'hidden' },
  pressed: { opacity: 0.5 },
});
