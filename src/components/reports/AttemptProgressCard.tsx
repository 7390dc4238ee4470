import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Report } from '../../domain/entities';
import { isScoredReport } from '../../domain/reports';
import { findPreviousReport } from '../../domain/results';
import { compareAttempts, hasCharacterVerdicts } from '../../domain/statistics/missedCharacters';
import type { Attempt } from '../../domain/statistics/studentWork';
import { layout } from '../../theme/layout';
import { colors } from '../../theme/tokens';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

interface AttemptProgressCardProps {
  attempts: readonly Attempt[];
  report: Report | null;
}

/** Compares `report` with the scored attempt before it. Renders nothing unless both have a score. */
export function AttemptProgressCard({ attempts, report: current }: AttemptProgressCardProps) {
  const { t } = useTranslation();
  const previous = current && findPreviousReport(attempts, current.attempt);
  if (!previous || !isScoredReport(current)) return null;

  const changes =
    hasCharacterVerdicts(previous) && hasCharacterVerdicts(current) && compareAttempts(previous, current);
  return (
    <Card
      testID="attempt-progress"
      title={t('reports.progress.title')}
      action={<GainBadge gain={current.finalScore - previous.finalScore} />}
    >
      {changes && (
        <>
          <CharacterLine
            label={t('reports.progress.fixed')}
            characters={changes.fixed}
            color={colors.primary}
          />
          <CharacterLine
            label={t('reports.progress.stillMissed')}
            characters={changes.stillMissed}
            color={colors.warning}
          />
        </>
      )}
    </Card>
  );
}

function GainBadge({ gain }: { gain: number }) {
  const { t } = useTranslation();
  if (gain > 0)
    return <Badge tone="success" icon="trending-up" label={t('reports.progress.gain', { count: gain })} />;
  return (
    <Badge label={gain === 0 ? t('reports.progress.same') : t('reports.progress.loss', { count: -gain })} />
  );
}

function CharacterLine({ label, characters, color }: { label: string; characters: string[]; color: string }) {
  if (characters.length === 0) return null;
  return (
    <View style={layout.row}>
      <Text variant="small" secondary>
        {label}
      </Text>
      <Text variant="title" kai color={color} numberOfLines={2} style={layout.fill}>
        {[...new Set(characters)].join(' ')}
      </Text>
    </View>
  );
}
