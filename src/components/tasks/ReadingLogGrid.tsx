import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { MINUTE_MS } from '../../domain/durations';
import type { BookTask } from '../../domain/entities';
import { buildReadingCalendar } from '../../domain/readingCalendar';
import { countLoggedOn, type TaskSummary } from '../../domain/statistics/taskSummary';
import { listTaskDates } from '../../domain/taskSchedule';
import { fromShanghaiClock, toDateKey } from '../../domain/time';
import { useNow } from '../../hooks/useNow';
import { formatDate, formatWeekday } from '../../i18n/format';
import { layout } from '../../theme/layout';
import { colors, space } from '../../theme/tokens';
import { Divider } from '../ui/Divider';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { GRID_MAX_FONT_SCALE, GridLine, ReadingLogRow } from './ReadingLogRow';

interface ReadingLogGridProps {
  task: BookTask;
  summary: TaskSummary;
}

/** A student-by-day grid of logged minutes, one week at a time. It opens on the current week. */
export function ReadingLogGrid({ task, summary }: ReadingLogGridProps) {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const today = toDateKey(now);
  const weeks = buildReadingCalendar(task, [], now).map((week) => week.map((day) => day.date));
  const [weekIndex, setWeekIndex] = useState(() =>
    Math.max(
      0,
      weeks.findLastIndex((week) => week.some((date) => date <= today)),
    ),
  );
  const dates = weeks[weekIndex] ?? [];
  const elapsedDates = listTaskDates(task).filter((date) => date <= today);
  const dateLabels = dates.map((date) => formatDate(fromShanghaiClock(date), fromShanghaiClock(date)));

  return (
    <View style={styles.sheet}>
      <View style={[layout.row, styles.pager]}>
        <IconButton
          icon="chevron-left"
          label={t('live.logs.previousWeek')}
          disabled={weekIndex === 0}
          onPress={() => setWeekIndex(weekIndex - 1)}
        />
        <View style={[layout.fill, layout.centered]}>
          <Text bold centered>{`${dateLabels[0]} – ${dateLabels.at(-1)}`}</Text>
          <Text variant="caption" secondary centered>
            {t('live.logs.target', { count: task.dailyMinutes })}
          </Text>
        </View>
        <IconButton
          icon="chevron-right"
          label={t('live.logs.nextWeek')}
          disabled={weekIndex >= weeks.length - 1}
          onPress={() => setWeekIndex(weekIndex + 1)}
        />
      </View>
      <View style={styles.columnHeaders}>
        <GridLine
          label={null}
          cells={dates.map((date) => (
            <HeaderText key={date} isToday={date === today} text={formatWeekday(fromShanghaiClock(date))} />
          ))}
        />
        <GridLine
          label={<HeaderText isToday={false} text={t('live.logs.loggedStudents')} />}
          cells={dates.map((date) => (
            <HeaderText
              key={date}
              isToday={date === today}
              text={elapsedDates.includes(date) ? String(countLoggedOn(summary, date)) : ''}
            />
          ))}
        />
      </View>
      <Divider />
      <FlatList
        data={summary.roster}
        keyExtractor={(work) => work.student.id}
        renderItem={({ item }) => (
          <ReadingLogRow
            task={task}
            student={item.student}
            log={item.readingLog}
            weekIndex={weekIndex}
            now={now}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<EmptyState drawing="students" title={t('live.empty.noStudents')} />}
      />
    </View>
  );
}

function HeaderText({ text, isToday }: { text: string; isToday: boolean }) {
  return (
    <Text
      variant="caption"
      bold={isToday}
      color={isToday ? colors.primary : colors.textSecondary}
      maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1, backgroundColor: colors.card },
  pager: { padding: space.sm },
  columnHeaders: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
