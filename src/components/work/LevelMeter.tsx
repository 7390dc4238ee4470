import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { normalizeLevel } from '../../domain/takes';
import type { TakeRecorder } from '../../hooks/useTakeRecorder';
import { colors } from '../../theme/tokens';

const BAR_COUNT = 24;
const BAR_WIDTH = 3;
const METER_HEIGHT = 28;

/** The most recent sound levels as bars, newest on the right. */
export function LevelMeter({ meterStore }: Pick<TakeRecorder, 'meterStore'>) {
  const { t } = useTranslation();
  const [levels, setLevels] = useState(() => Array<number>(BAR_COUNT).fill(0));

  useEffect(
    () =>
      meterStore.subscribe(() => {
        const level = normalizeLevel(meterStore.get().levelDb);
        setLevels((previousLevels) => [...previousLevels.slice(1), level]);
      }),
    [meterStore],
  );

  return (
    <View accessible role="img" aria-label={t('work.recorder.level')} style={styles.meter}>
      {levels.map((level, index) => (
        <View key={index} style={[styles.bar, { height: BAR_WIDTH + level * (METER_HEIGHT - BAR_WIDTH) }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: METER_HEIGHT,
  },
  bar: { width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2, backgroundColor: colors.primary },
});
