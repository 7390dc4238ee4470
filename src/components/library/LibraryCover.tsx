import { StyleSheet, View } from 'react-native';

import { CLASS_COLORS, type LibraryItem } from '../../domain/entities';
import { getDistinctIdeographs } from '../../domain/input/freeText';
import { layout } from '../../theme/layout';
import { classTints, colors, radii } from '../../theme/tokens';
import { Text } from '../ui/Text';

interface LibraryCoverProps extends Pick<LibraryItem, 'kind' | 'title'> {
  large?: boolean;
}

/** The first character of a title: on a paper tile for a classic, on a coloured cover for a book. */
export function LibraryCover({ kind, title, large = false }: LibraryCoverProps) {
  const [initial = '书'] = getDistinctIdeographs(title);
  const tint = classTints[CLASS_COLORS[initial.charCodeAt(0) % CLASS_COLORS.length] ?? 'mint'];
  const isBook = kind === 'book';
  return (
    <View
      aria-hidden
      style={[
        layout.centered,
        isBook ? [styles.book, { backgroundColor: tint.surface }] : styles.classic,
        large && styles.large,
      ]}
    >
      {isBook && <View style={[styles.spine, { backgroundColor: tint.foreground }]} />}
      <Text
        kai
        variant={large ? 'display' : 'title'}
        allowFontScaling={false}
        color={isBook ? tint.foreground : colors.text}
      >
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  classic: {
    width: 44,
    height: 44,
    borderWidth: 1,
    borderColor: colors.gridLine,
    borderRadius: radii.input,
    backgroundColor: colors.paper,
  },
  book: {
    width: 44,
    height: 58,
    paddingLeft: 5,
    borderRadius: 3,
    borderTopRightRadius: radii.small,
    borderBottomRightRadius: radii.small,
    overflow: 'hidden',
  },
  large: { width: 72, height: 96 },
  spine: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 5, opacity: 0.3 },
});
