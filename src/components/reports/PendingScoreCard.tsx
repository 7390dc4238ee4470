import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FailureReason } from '../../domain/entities';
import type { AttemptState } from '../../domain/statistics/studentWork';
import { space, tones } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';

const TITLE_KEYS = {
  scoring: 'common.scoring',
  delayed: 'common.scoringDelayed',
  needsTeacher: 'reports.states.needsTeacher',
} as const;

interface PendingScoreCardProps {
  state: Exclude<AttemptState, 'scored'>;
  failureReason: FailureReason | null;
}

/** Tells the family why an attempt has no score yet. */
export function PendingScoreCard({ state, failureReason }: PendingScoreCardProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <View role="status" aria-live="polite" style={styles.content}>
        {state === 'scoring' ? (
          <Spinner size="large" label={t('common.scoring')} />
        ) : (
          <IconTile icon={state === 'delayed' ? 'clock' : 'user'} tint={tones.warning} size={56} />
        )}
        <Text role="heading" variant="heading" centered>
          {t(TITLE_KEYS[state])}
        </Text>
        {state === 'needsTeacher' && failureReason && (
          <Text centered>{t(`reports.failureReasons.${failureReason}`)}</Text>
        )}
        <Text variant="small" secondary centered>
          {t(`reports.states.${state}ForFamily`)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: space.md, paddingHorizontal: space.sm, paddingVertical: space.lg },
});
