import { useCallback, useDeferredValue, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { detectTextLayout, layOutText, type TextLayout } from '../../domain/textLayout';
import { MAX_COLUMN_WIDTH, space } from '../../theme/tokens';
import type { CharacterMarks } from './characterMark';
import { TextRow } from './TextRow';

const CELL_WIDTHS = { regular: 39, large: 46 };
/** A seven-character clause with its punctuation. Cells shrink to keep it on one row. */
const CLASSICAL_LINE_COLUMNS = 8;
const MIN_COLUMN_COUNT = 7;
const MAX_FONT_SCALE = 1.5;
/** About two screens. The remaining rows are rendered in a background update. */
const INITIAL_ROW_COUNT = 24;
/** The screen gutter and the card padding on both sides: the width estimate before layout. */
const USUAL_HORIZONTAL_INSET = 2 * (space.gutter + space.lg);

interface ReadingTextProps {
  text: string;
  /** One reading per scored character. */
  pinyin?: readonly string[] | null;
  size?: keyof typeof CELL_WIDTHS;
  /** Defaults to `detectTextLayout(text)`. */
  layout?: TextLayout;
  marks?: CharacterMarks;
  activeIndex?: number | null;
  /** Reports the top offset of the row that holds `activeIndex` whenever that row changes. */
  onActiveRowChange?: (offsetY: number) => void;
  onPressCharacter?: (index: number) => void;
  pressable?: 'all' | 'marked';
}

function fitText(
  text: string,
  layout: TextLayout,
  width: number,
  preferredCellWidth: number,
  fontScale: number,
) {
  const naturalColumnCount = Math.round(Math.max(MIN_COLUMN_COUNT, width / preferredCellWidth) / fontScale);
  const compactColumnCount = Math.max(naturalColumnCount, Math.ceil(CLASSICAL_LINE_COLUMNS / fontScale));
  const naturalRows = layOutText(text, layout, naturalColumnCount);
  const compactRows = layout === 'poem' ? layOutText(text, layout, compactColumnCount) : naturalRows;
  return compactRows.length < naturalRows.length
    ? { rows: compactRows, cellWidth: width / compactColumnCount }
    : { rows: naturalRows, cellWidth: width / naturalColumnCount };
}

/** A text set on a character grid in the Kai face. Indexes refer to `getScoredCharacters(text)`. */
export function ReadingText({
  text,
  pinyin,
  size = 'regular',
  layout,
  marks,
  activeIndex = null,
  onActiveRowChange,
  onPressCharacter,
  pressable = 'all',
}: ReadingTextProps) {
  const window = useWindowDimensions();
  const fontScale = Math.min(Math.max(1, window.fontScale), MAX_FONT_SCALE);
  const [width, setWidth] = useState(Math.min(window.width, MAX_COLUMN_WIDTH) - USUAL_HORIZONTAL_INSET);
  const resolvedLayout = useMemo(() => layout ?? detectTextLayout(text), [layout, text]);
  const { rows, cellWidth } = useMemo(
    () => fitText(text, resolvedLayout, width, CELL_WIDTHS[size], fontScale),
    [text, resolvedLayout, width, size, fontScale],
  );
  const rowLimit = useDeferredValue(Infinity, INITIAL_ROW_COUNT);

  const containerRef = useRef<View>(null);
  const activeRowRef = useRef<View>(null);
  const activeRowIndex =
    activeIndex === null ? -1 : rows.findIndex((cells) => cells.some((cell) => cell.index === activeIndex));
  useEffect(() => {
    if (activeRowIndex < 0 || !onActiveRowChange || !containerRef.current) return;
    activeRowRef.current?.measureLayout(containerRef.current, (_left, top) => onActiveRowChange(top));
  }, [activeRowIndex, onActiveRowChange]);

  // A stable handler lets memoised rows skip renders even when the caller passes a new function.
  const onPressRef = useRef(onPressCharacter);
  useLayoutEffect(() => {
    onPressRef.current = onPressCharacter;
  });
  const handlePress = useCallback((index: number) => onPressRef.current?.(index), []);

  function updateWidth(measuredWidth: number) {
    // A screen hidden by the navigator measures 0.
    if (measuredWidth > 0) setWidth(measuredWidth);
  }

  return (
    <View
      ref={containerRef}
      onLayout={(event) => updateWidth(event.nativeEvent.layout.width)}
      style={[styles.rows, pinyin && styles.rowsWithPinyin]}
    >
      {rows.slice(0, rowLimit).map((cells, rowIndex) => (
        <TextRow
          key={rowIndex}
          cells={cells}
          cellWidth={cellWidth}
          isCentered={resolvedLayout === 'poem'}
          pinyin={pinyin}
          marks={marks}
          ref={rowIndex === activeRowIndex ? activeRowRef : undefined}
          activeIndex={rowIndex === activeRowIndex ? activeIndex : null}
          onPressCharacter={onPressCharacter && handlePress}
          pressable={pressable}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { alignSelf: 'stretch', gap: space.xs },
  rowsWithPinyin: { gap: space.sm },
});
