import type { TFunction } from 'i18next';
import { useCallback, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Report } from '../../domain/entities';
import { collectMarkIndexes, READING_MARK_KINDS } from '../../domain/readingFeedback';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { layout } from '../../theme/layout';
import { colors, markTints, space } from '../../theme/tokens';
import type { CharacterMark } from '../text/characterMark';
import { ReadingText } from '../text/ReadingText';
import { Badge } from '../ui/Badge';

/** A longer text scrolls inside its card, which keeps the player in view. */
const MAX_WINDOW_SHARE = 0.56;

interface MarkedTextProps {
  text: string;
  pinyin: readonly string[] | null;
  report: Report | null;
  activeIndex: number | null;
  /** Scrolls to keep `activeIndex` in view. */
  followsActiveIndex: boolean;
  onPressCharacter?: (index: number) => void;
}

function buildMarks(report: Report, t: TFunction) {
  const indexesByKind = collectMarkIndexes(report);
  const marks = new Map<number, CharacterMark>();
  const legend = [];
  for (const kind of READING_MARK_KINDS) {
    const indexes = indexesByKind[kind];
    if (indexes.length === 0) continue;
    const label =
      kind === 'pause' || kind === 'corrected'
        ? t(`reports.reading.markLabels.${kind}`)
        : t(`common.errorKinds.${kind}`);
    const caption = t(`reports.reading.markCaptions.${kind}`);
    const tint = markTints[kind];
    legend.push({ tint, label: t('reports.reading.legendEntry', { caption, label, total: indexes.length }) });
    for (const index of indexes) {
      if (!marks.has(index)) marks.set(index, { tint, caption, label });
    }
  }
  return { marks, legend };
}

/** The text of a reading with the report's errors marked in place, and a legend of the marks. */
export function MarkedText({ report, followsActiveIndex, ...textProps }: MarkedTextProps) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_SHARE;
  const scrollRef = useRef<ScrollView>(null);
  const marking = useMemo(() => report && buildMarks(report, t), [report, t]);

  const scrollToRow = useCallback(
    (offsetY: number) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, offsetY - maxHeight / 3), animated: !isMotionReduced }),
    [maxHeight, isMotionReduced],
  );

  return (
    <>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        nestedScrollEnabled
        persistentScrollbar
        bounces={false}
        style={[styles.page, { maxHeight }]}
        contentContainerStyle={styles.pageContent}
      >
        <ReadingText
          {...textProps}
          marks={marking?.marks}
          onActiveRowChange={followsActiveIndex ? scrollToRow : undefined}
        />
      </ScrollView>
      {marking && marking.legend.length > 0 && (
        <View style={[layout.wrap, styles.legend]}>
          {marking.legend.map((entry) => (
            <Badge key={entry.label} {...entry} />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Spans the card's padding, so the text keeps the card's full content width.
  page: {
    marginHorizontal: -space.lg,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.paper,
  },
  pageContent: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.sm },
  legend: { justifyContent: 'center' },
});
