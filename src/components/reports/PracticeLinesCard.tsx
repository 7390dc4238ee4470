import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getRangeSpan, type AudioSpan } from '../../domain/audioSpans';
import type { ReadingEvidence, Report } from '../../domain/entities';
import { listPracticeLines, type PracticeLine } from '../../domain/readingFeedback';
import { tokenizeText } from '../../domain/text';
import { layout } from '../../theme/layout';
import { colors, markTints, MIN_TARGET_SIZE } from '../../theme/tokens';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { ExpandableList } from '../ui/ExpandableList';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

const COLLAPSED_LINE_COUNT = 4;

interface PracticeLinesCardProps {
  report: Report;
  evidence: ReadingEvidence;
  canPlay: boolean;
  onPlay: (span: AudioSpan) => void;
}

/** Lists the lines that went wrong, each with a button that replays only that line. */
export const PracticeLinesCard = memo(function PracticeLinesCard({
  report,
  evidence,
  canPlay,
  onPlay,
}: PracticeLinesCardProps) {
  const { t } = useTranslation();
  const lines = listPracticeLines(report);
  if (lines.length === 0) return null;

  return (
    <Card title={t('reports.reading.practiceTitle')}>
      <ExpandableList collapsedCount={COLLAPSED_LINE_COUNT}>
        {lines.map((line) => (
          <View key={line.firstIndex} style={[layout.row, styles.line]}>
            <LineText line={line} pinyin={report.pinyin} />
            {line.isSkipped ? (
              <Badge label={t('common.errorKinds.missing')} tint={markTints.missing} />
            ) : (
              <IconButton
                icon="volume-2"
                variant="tinted"
                label={t('reports.reading.replayLine', { line: line.text })}
                disabled={!canPlay}
                onPress={() => onPlay(getRangeSpan(evidence, line.firstIndex, line.lastIndex))}
              />
            )}
          </View>
        ))}
      </ExpandableList>
    </Card>
  );
});

/** `indexInLine` counts the line's scored characters from 0, and is null for punctuation. */
function getCharacterColor(line: PracticeLine, indexInLine: number | null): string {
  const error = line.errors.find(({ index }) => index - line.firstIndex === indexInLine);
  if (!error) return colors.text;
  return markTints[error.kind === 'wrong' ? 'wrong' : 'missing'].foreground;
}

function LineText({ line, pinyin }: { line: PracticeLine; pinyin: readonly string[] }) {
  return (
    <View style={layout.fill}>
      <Text variant="title" kai>
        {tokenizeText(line.text).map(({ char, index }, tokenIndex) => (
          <Text key={tokenIndex} variant="title" kai color={getCharacterColor(line, index)}>
            {char}
          </Text>
        ))}
      </Text>
      {!line.isSkipped && (
        <Text kai color={colors.textOnTint}>
          {line.errors.map(({ char, index }) => `${char} ${pinyin[index] ?? ''}`).join('、')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: MIN_TARGET_SIZE },
});
