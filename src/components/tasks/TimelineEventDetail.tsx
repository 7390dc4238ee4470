import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReadingLogEntry, TaskType } from '../../domain/entities';
import type { AttemptChanges } from '../../domain/statistics/missedCharacters';
import { getEventAttempt, type TimelineEvent } from '../../domain/statistics/timeline';
import { formatDateTime } from '../../i18n/format';
import { layout } from '../../theme/layout';
import { colors, space } from '../../theme/tokens';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { AttemptBadge } from './AttemptBadge';
import { describeEvent } from './describeEvent';

const MAX_LISTED_CHARACTER_COUNT = 12;

export function TimelineEventDetail({ event }: { event: TimelineEvent }) {
  const { t } = useTranslation();
  const opensAttempt = getEventAttempt(event) !== null;
  return (
    <View testID="timeline-event" role={opensAttempt ? 'button' : undefined} style={styles.detail}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text bold>{describeEvent(event)}</Text>
          <Text variant="caption" secondary>
            {formatDateTime(event.time)}
          </Text>
        </View>
        {event.kind === 'submitted' && <AttemptBadge attempt={event.attempt} />}
        {opensAttempt && <Icon name="chevron-right" size={18} color={colors.inputEdge} />}
      </View>
      {event.kind === 'submitted' && event.changes && (
        <ChangeLines changes={event.changes} type={event.attempt.submission.type} />
      )}
      {event.kind === 'logged' && <LogLines entry={event.entry} />}
      {event.kind === 'reviewed' && event.report.teacherScore !== null && (
        <Badge tone="success" label={`${t('common.teacherScore')} ${event.report.teacherScore}`} />
      )}
      {event.kind === 'reviewed' && event.report.teacherComment !== null && (
        <Text variant="small">{event.report.teacherComment}</Text>
      )}
    </View>
  );
}

function ChangeLines({ changes, type }: { changes: AttemptChanges; type: TaskType }) {
  const { t } = useTranslation();
  const { fixed, stillMissed, newlyMissed } = changes;
  const hadEarlierMisses = fixed.length + stillMissed.length > 0;
  return (
    <>
      <CharacterLine label={t('live.timeline.fixed')} characters={fixed} color={colors.primary} />
      <CharacterLine label={t('live.timeline.stillMissed')} characters={stillMissed} color={colors.danger} />
      <CharacterLine
        label={t(hadEarlierMisses ? 'live.timeline.newlyMissed' : 'live.timeline.missed')}
        characters={newlyMissed}
        color={colors.warning}
      />
      {stillMissed.length + newlyMissed.length === 0 && (
        <Text variant="small" color={colors.primary}>
          {t(type === 'handwriting' ? 'live.timeline.allLegible' : 'live.timeline.noMisses')}
        </Text>
      )}
    </>
  );
}

function CharacterLine({ label, characters, color }: { label: string; characters: string[]; color: string }) {
  const { t } = useTranslation();
  if (characters.length === 0) return null;
  return (
    <Text variant="small" secondary style={styles.characterLine}>
      {`${label}  `}
      <Text variant="heading" kai color={color}>
        {characters.slice(0, MAX_LISTED_CHARACTER_COUNT).join(' ')}
      </Text>
      {characters.length > MAX_LISTED_CHARACTER_COUNT &&
        ` ${t('live.timeline.moreCharacters', { count: characters.length })}`}
    </Text>
  );
}

function LogLines({ entry: { note, late, offline } }: { entry: ReadingLogEntry }) {
  const { t } = useTranslation();
  return (
    <>
      {note !== '' && <Text variant="small">{note}</Text>}
      {(late || offline) && (
        <View style={layout.wrap}>
          {late && <Badge tone="warning" label={t('live.logs.late')} />}
          {offline && <Badge label={t('live.logs.offline')} />}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  detail: { gap: space.xs },
  characterLine: { lineHeight: 26 },
});
