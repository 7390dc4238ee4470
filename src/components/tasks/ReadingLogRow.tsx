import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BookTask, ReadingLog, Student } from '../../domain/entities';
import { buildReadingCalendar, type CalendarDayState } from '../../domain/readingCalendar';
import { summarizeLog } from '../../domain/scoring/formulas';
import { fromShanghaiClock, type EpochMs } from '../../domain/time';
import { formatWeekday } from '../../i18n/format';
import { layout } from '../../theme/layout';
import { classTints, colors, heatTints, radii, space, tones, type Tint } from '../../theme/tokens';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Seven columns fit a 320-point screen only up to this text scale. */
export const GRID_MAX_FONT_SCALE = 1.2;

const DAY_TINTS: Record<CalendarDayState, Tint> = {
  met: { foreground: colors.text, background: classTints.mint.surface },
  short: heatTints[0],
  missed: tones.danger,
  open: tones.neutral,
  upcoming: { foreground: colors.textSecondary, background: colors.page },
  outside: { foreground: colors.textSecondary, background: colors.card },
};

interface ReadingLogRowProps {
  task: BookTask;
  student: Student;
  log: ReadingLog | null;
  weekIndex: number;
  now: EpochMs;
}

/** One student's week, with its latest note. The row opens the timeline, which has every note. */
export const ReadingLogRow = memo(function ReadingLogRow({
  task,
  student,
  log,
  weekIndex,
  now,
}: ReadingLogRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = log?.entries ?? [];
  const days = (buildReadingCalendar(task, entries, now)[weekIndex] ?? []).map((day) => ({
    ...day,
    weekday: formatWeekday(fromShanghaiClock(day.date)),
    entry: entries.find((entry) => entry.date === day.date),
  }));
  const notedDay = days.findLast(({ entry }) => entry?.note);
  const { metDayCount, taskDayCount } = summarizeLog(task, entries);
  const dayLabels = days.flatMap(({ weekday, entry }) =>
    entry ? `${weekday} ${t('common.minuteCount', { count: entry.minutes })} ${entry.note}`.trim() : [],
  );

  return (
    <Touchable
      testID="reading-log-row"
      aria-label={[student.name, t('reports.book.metDays', { metDayCount, taskDayCount }), ...dayLabels].join(
        ', ',
      )}
      onPress={() => navigation.navigate('StudentTimeline', { taskId: task.id, studentId: student.id })}
      style={styles.row}
    >
      <GridLine
        label={
          <>
            <Text variant="small" bold numberOfLines={1} maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
              {student.name}
            </Text>
            <Text variant="caption" secondary maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
              {t('live.logs.dayCount', { metDayCount, taskDayCount })}
            </Text>
          </>
        }
        cells={days.map(({ date, state, entry }) => (
          <View
            key={date}
            style={[layout.centered, styles.day, { backgroundColor: DAY_TINTS[state].background }]}
          >
            <Text
              variant="caption"
              bold
              color={DAY_TINTS[state].foreground}
              maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
            >
              {state === 'missed' ? '–' : entry?.minutes}
            </Text>
          </View>
        ))}
      />
      {notedDay && (
        <Text variant="caption" secondary numberOfLines={2}>
          {`${notedDay.weekday} · ${notedDay.entry?.note}`}
        </Text>
      )}
    </Touchable>
  );
});

/** Aligns a label column and seven day columns. */
export function GridLine({ label, cells }: { label: ReactNode; cells: ReactElement[] }) {
  return (
    <View style={styles.line}>
      <View style={styles.label}>{label}</View>
      {cells.map((cell) => (
        <View key={cell.key} style={[layout.fill, layout.centered]}>
          {cell}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: space.lg, paddingVertical: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  label: { width: 70 },
  day: { alignSelf: 'stretch', height: 32, borderRadius: radii.small },
});
