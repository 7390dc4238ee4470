import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getScoreBand } from '../../domain/bands';
import type { Report } from '../../domain/entities';
import { isProvisionalScore } from '../../domain/results';
import { getSubScore, SUB_SCORE_NAMES } from '../../domain/subScores';
import { useNow } from '../../hooks/useNow';
import { formatDateTime } from '../../i18n/format';
import { layout } from '../../theme/layout';
import { bandTints, colors, radii, space } from '../../theme/tokens';
import { Badge } from '../ui/Badge';
import { BandBadge } from '../ui/BandBadge';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { ProgressRing } from '../ui/ProgressRing';
import { Text } from '../ui/Text';

interface AiScoreCardProps {
  report: Report;
  /** Draws the score smaller. By default it is set once the teacher's score replaces this one. */
  compact?: boolean;
}

/** The model's score, sub-scores and comment. */
export function AiScoreCard({ report, compact = report.teacherScore !== null }: AiScoreCardProps) {
  const { t } = useTranslation();
  const now = useNow();
  const { aiScore, subScores, logSummary } = report;
  if (aiScore === null || subScores === null) return null;

  const band = getScoreBand(aiScore);
  const isOverridden = report.teacherScore !== null;
  const isProvisional = isProvisionalScore(report, now);
  // A provisional score still counts future days as unmet, so its band would mislead.
  const showsBand = !isOverridden && !isProvisional;
  const color = showsBand ? bandTints[band].foreground : colors.textOnTint;
  const badge = isProvisional ? (
    <Badge tone="info" label={t('reports.provisional')} />
  ) : (
    <BandBadge band={band} />
  );

  return (
    <Card testID="ai-score" title={t('common.aiScore')} action={!isOverridden && badge}>
      <View style={styles.scores}>
        <ProgressRing
          progress={aiScore / 100}
          label={t('reports.aiScoreLabel', { score: aiScore })}
          size={compact ? 96 : 140}
          color={color}
        >
          <Text variant={compact ? 'display' : 'score'} color={color} allowFontScaling={false}>
            {aiScore}
          </Text>
        </ProgressRing>
        <SubScoreBars report={report} />
      </View>
      {report.comment !== '' && (
        <View style={styles.comment}>
          <Text variant="small">{report.comment}</Text>
        </View>
      )}
      {isProvisional && logSummary && (
        <Notice
          tone="info"
          icon="clock"
          message={t('reports.book.provisional', { time: formatDateTime(logSummary.finalAt, now) })}
        />
      )}
    </Card>
  );
}

function SubScoreBars({ report }: { report: Report }) {
  const { t } = useTranslation();
  return (
    <View style={styles.bars}>
      {SUB_SCORE_NAMES[report.type].map((name) => {
        const score = getSubScore(report, name);
        if (score === null) return null;
        const label = t(`common.subScores.${name}`);
        return (
          <View key={name} style={styles.bar}>
            <View aria-hidden style={layout.row}>
              <Text variant="small" secondary style={layout.fill}>
                {label}
              </Text>
              <Text variant="small" bold>
                {score}
              </Text>
            </View>
            <ProgressBar progress={score / 100} label={label} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  scores: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.gutter,
    rowGap: space.md,
  },
  bars: { flexGrow: 1, flexShrink: 1, flexBasis: 130, gap: 10 },
  bar: { gap: 2 },
  comment: { padding: space.md, borderRadius: radii.button, backgroundColor: colors.page },
});
