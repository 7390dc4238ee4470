import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Student } from '../../domain/entities';
import { BOARD_STATES, getBoardState, type BoardState } from '../../domain/statistics/board';
import { useNow } from '../../hooks/useNow';
import type { TaskOverview } from '../../hooks/useTaskSummary';
import { layout } from '../../theme/layout';
import { MAX_COLUMN_WIDTH, radii, space } from '../../theme/tokens';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { WorkStateBadge } from './WorkStateBadge';
import { WORK_STATE_STYLES } from './workStates';

/** Fits a name of four characters at the default text size. */
const MIN_TILE_WIDTH = 62;
const TILE_GAP = space.sm;

/** One tile per student, always in name order. */
export function ClassBoard({ overview: { task, summary } }: { overview: TaskOverview }) {
  const { t } = useTranslation();
  const now = useNow();
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = Math.min(width, MAX_COLUMN_WIDTH) - 2 * space.gutter + TILE_GAP;
  const columnCount = Math.max(2, Math.floor(gridWidth / (MIN_TILE_WIDTH * fontScale + TILE_GAP)));
  const tiles = summary.roster.map((work) => ({
    student: work.student,
    state: getBoardState(work, now),
    score: work.latestAttempt?.report?.finalScore ?? null,
  }));

  return (
    <FlatList
      // FlatList cannot change `numColumns` without a remount.
      key={columnCount}
      numColumns={columnCount}
      data={tiles}
      keyExtractor={(tile) => tile.student.id}
      renderItem={({ item }) => (
        <BoardTile {...item} taskId={task.id} width={gridWidth / columnCount - TILE_GAP} />
      )}
      columnWrapperStyle={styles.gap}
      contentContainerStyle={[layout.listContent, styles.gap]}
      ListEmptyComponent={<EmptyState drawing="students" title={t('live.empty.noStudents')} />}
      ListHeaderComponent={
        <View style={[layout.wrap, styles.legend]}>
          {BOARD_STATES.map((state) => (
            <WorkStateBadge
              key={state}
              state={state}
              count={tiles.filter((tile) => tile.state === state).length}
            />
          ))}
        </View>
      }
    />
  );
}

interface BoardTileProps {
  taskId: string;
  student: Student;
  state: BoardState;
  score: number | null;
  width: number;
}

const BoardTile = memo(function BoardTile({ taskId, student, state, score, width }: BoardTileProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, tint } = WORK_STATE_STYLES[state];
  const label = `${student.name}, ${t(`live.states.${state}`)}`;
  return (
    <Touchable
      testID="board-tile"
      aria-label={score === null ? label : `${label} ${score}`}
      onPress={() => navigation.navigate('StudentTimeline', { taskId, studentId: student.id })}
      style={[styles.tile, { width, backgroundColor: tint.background }]}
    >
      <Text variant="small" bold numberOfLines={1} color={tint.foreground}>
        {student.name}
      </Text>
      <View style={styles.state}>
        <Icon name={icon} size={14} color={tint.foreground} />
        {score !== null && (
          <Text variant="caption" color={tint.foreground}>
            {score}
          </Text>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  gap: { gap: TILE_GAP },
  legend: { gap: 6, marginBottom: space.sm },
  tile: { alignItems: 'center', paddingHorizontal: 2, paddingVertical: 6, borderRadius: radii.input },
  state: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: 18 },
});
