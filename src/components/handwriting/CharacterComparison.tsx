import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getScoreBand } from '../../domain/bands';
import type { StrokeOutline } from '../../domain/entities';
import type { CharacterResult } from '../../domain/handwritingResults';
import { SUB_SCORE_NAMES } from '../../domain/subScores';
import { layout } from '../../theme/layout';
import { bandTints, space } from '../../theme/tokens';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { CharacterCrop } from './CharacterCrop';
import { CharacterGrid } from './CharacterGrid';

interface CharacterComparisonProps {
  result: CharacterResult;
  outline?: StrokeOutline | null;
}

const SQUARE_SIZE = 134;

export function CharacterComparison({ result: { char, written }, outline }: CharacterComparisonProps) {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.pair}>
        <View style={styles.stack}>
          <CharacterCrop char={char} written={written} size={SQUARE_SIZE} />
          <Text variant="small" secondary centered>
            {t('handwriting.report.written')}
          </Text>
        </View>
        <View style={styles.stack}>
          <CharacterGrid key={char} char={char} outline={outline} size={SQUARE_SIZE} />
          <Text variant="small" secondary centered>
            {t('handwriting.report.model')}
          </Text>
        </View>
      </View>
      {written ? (
        SUB_SCORE_NAMES.handwriting.map((key) => (
          <View key={key} style={styles.stack}>
            <View style={layout.row}>
              <Text style={layout.fill}>{t(`common.subScores.${key}`)}</Text>
              <Text bold>{written[key]}</Text>
            </View>
            <ProgressBar
              progress={written[key] / 100}
              label={t(`common.subScores.${key}`)}
              color={bandTints[getScoreBand(written[key])].foreground}
            />
          </View>
        ))
      ) : (
        <Notice
          tone="warning"
          title={t('handwriting.report.notFound')}
          message={t('handwriting.report.illegibleMessage')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', justifyContent: 'center', gap: space.md },
  stack: { gap: space.xs },
});
