import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BookTask } from '../../domain/entities';
import { buildReadingCalendar, type CalendarDay, type CalendarDayState } from '../../domain/readingCalendar';
import { summarizeLog } from '../../domain/scoring/formulas';
import { fromShanghaiClock, toDateKey, toShanghaiClock, type EpochMs } from '../../domain/time';
import type { DailyLog } from '../../hooks/useDailyLogs';
import { formatDate, formatWeekday } from '../../i18n/format';
import { layout } from '../../theme/layout';
import { colors, MIN_TARGET_SIZE, radii, solidTint, space, tones, type Tint } from '../../theme/tokens';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

/** Seven columns must fit a 320-point screen, so their labels scale less than body text. */
const MAX_FONT_SCALE = 1.2;

const DAY_APPEARANCES: Record<CalendarDayState, { tint: Tint; icon?: IconName }> = {
  met: { tint: solidTint, icon: 'check' },
  short: { tint: tones.warning, icon: 'clock' },
  open: { tint: tones.success },
  missed: { tint: tones.neutral, icon: 'minus' },
  upcoming: { tint: { foreground: colors.text, background: colors.page } },
  outside: { tint: { foreground: colors.textSecondary, background: colors.card } },
};

function DayCell({ day: { date, state }, isToday }: { day: CalendarDay; isToday: boolean }) {
  const { t } = useTranslation();
  const { tint, icon } = DAY_APPEARANCES[state];
  const time = fromShanghaiClock(date);
  const accessibility =
    state === 'outside'
      ? { 'aria-hidden': true }
      : ({
          accessible: true,
          role: 'img',
          'aria-label': `${formatDate(time)}, ${t(`work.book.days.${state}`)}`,
        } as const);
  return (
    <View
      {...accessibility}
      style={[styles.day, { backgroundColor: tint.background }, isToday && styles.today]}
    >
      <Text
        variant="small"
        bold={state !== 'outside'}
        color={tint.foreground}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {toShanghaiClock(time).date()}
      </Text>
      {icon && <Icon name={icon} size={12} color={tint.foreground} />}
    </View>
  );
}

export function ReadingCalendar({ task, logs, now }: { task: BookTask; logs: DailyLog[]; now: EpochMs }) {
  const { t } = useTranslation();
  const countedLogs = logs.filter((log) => log.unsentRecord?.state !== 'refused');
  const weeks = buildReadingCalendar(task, countedLogs, now);
  const { metDayCount, taskDayCount } = summarizeLog(task, countedLogs);
  const summary = t('work.book.daysMet', { metDayCount, taskDayCount });
  return (
    <Card title={summary}>
      <ProgressBar progress={metDayCount / taskDayCount} label={summary} />
      <View style={styles.grid}>
        <View aria-hidden style={styles.week}>
          {weeks[0]?.map(({ date }) => (
            <Text
              key={date}
              variant="caption"
              secondary
              centered
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={layout.fill}
            >
              {formatWeekday(fromShanghaiClock(date))}
            </Text>
          ))}
        </View>
        {weeks.map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((day) => (
              <DayCell key={day.date} day={day} isToday={day.date === toDateKey(now)} />
            ))}
          </View>
        ))}
      </View>
      <View aria-hidden style={layout.wrap}>
        {(['met', 'short', 'missed'] as const).map((state) => (
          <Badge key={state} label={t(`work.book.days.${state}`)} {...DAY_APPEARANCES[state]} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { gap: space.xs },
  week: { flexDirection: 'row', gap: space.xs },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    borderRadius: radii.input,
  },
  today: { outlineWidth: 2, outlineOffset: 1, outlineStyle: 'solid', outlineColor: colors.primary },
});
