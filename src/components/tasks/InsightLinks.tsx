import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Task } from '../../domain/entities';
import { getBoardState } from '../../domain/statistics/board';
import { listPriorities } from '../../domain/statistics/priorities';
import { listCharactersToReteach } from '../../domain/statistics/reteach';
import { countLoggedOn, type TaskSummary } from '../../domain/statistics/taskSummary';
import { toDateKey, type EpochMs } from '../../domain/time';
import { useBaselines } from '../../hooks/useBaselines';
import { layout } from '../../theme/layout';
import { colors, radii, space } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text, type TextProps } from '../ui/Text';

const PREVIEW_CHARACTER_COUNT = 3;

interface InsightLinksProps {
  task: Task;
  summary: TaskSummary;
  now: EpochMs;
}

/** Three tiles that preview who needs the teacher, what to reteach and who is practising. */
export function InsightLinks({ task, summary, now }: InsightLinksProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const taskId = task.id;
  const priorityCount = listPriorities(summary.submitted, useBaselines(task)).length;
  const practisingCount = summary.notSubmitted.filter(
    (work) => getBoardState(work, now) === 'practising',
  ).length;

  return (
    <View style={styles.tiles}>
      <InsightTile
        label={t(task.type === 'handwriting' ? 'live.entries.lookFirst' : 'live.entries.listenFirst')}
        onPress={() => navigation.navigate('TaskInsights', { taskId, view: 'priority' })}
      >
        <TileValue color={priorityCount > 0 ? colors.warning : colors.textSecondary}>
          {priorityCount}
        </TileValue>
      </InsightTile>
      {task.type === 'book_reading' ? (
        <InsightTile
          label={t('live.entries.loggedToday')}
          onPress={() => navigation.navigate('TaskInsights', { taskId, view: 'logs' })}
        >
          <TileValue>{countLoggedOn(summary, toDateKey(now))}</TileValue>
        </InsightTile>
      ) : (
        <InsightTile
          label={t('live.entries.reteach')}
          onPress={() => navigation.navigate('TaskInsights', { taskId, view: 'characters' })}
        >
          <TileValue kai style={styles.characters}>
            {listCharactersToReteach(task, summary.scored, PREVIEW_CHARACTER_COUNT).join('') || '–'}
          </TileValue>
        </InsightTile>
      )}
      <InsightTile
        label={t(practisingCount > 0 ? 'live.entries.practising' : 'live.entries.board')}
        onPress={() => navigation.navigate('TaskInsights', { taskId, view: 'board' })}
      >
        <Icon name="grid" size={22} color={colors.info} />
        {practisingCount > 0 && <TileValue color={colors.info}>{practisingCount}</TileValue>}
      </InsightTile>
    </View>
  );
}

/** Already large, and three characters fill a tile on a narrow screen, so it barely scales with the text size. */
function TileValue(props: TextProps) {
  return <Text {...props} variant="title" numberOfLines={1} maxFontSizeMultiplier={1.05} />;
}

interface InsightTileProps {
  label: string;
  onPress: () => void;
  children: ReactNode;
}

function InsightTile({ label, onPress, children }: InsightTileProps) {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <View style={[layout.row, styles.value]}>{children}</View>
      <View style={styles.label}>
        <Text variant="caption" secondary centered style={layout.shrink}>
          {label}
        </Text>
        <Icon name="chevron-right" size={12} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: space.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderRadius: radii.row,
  },
  characters: { letterSpacing: 3 },
  value: { minHeight: 32 },
  label: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
});
