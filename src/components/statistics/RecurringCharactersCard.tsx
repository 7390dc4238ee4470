import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TASK_TYPES, type Report } from '../../domain/entities';
import { listRecurringCharacters } from '../../domain/statistics/studentStatistics';
import { layout } from '../../theme/layout';
import { colors, radii, space } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

const MAX_CHARACTER_COUNT = 10;

export function RecurringCharactersCard({ reports }: { reports: readonly Report[] }) {
  const { t } = useTranslation();
  const groups = TASK_TYPES.map((type) => ({
    type,
    characters: listRecurringCharacters(reports, type).slice(0, MAX_CHARACTER_COUNT),
  })).filter(({ characters }) => characters.length > 0);

  return (
    <Card title={t('statistics.recurring.title')} aria-label={t('statistics.recurring.title')}>
      {groups.length === 0 && (
        <Text variant="small" secondary>
          {t('statistics.recurring.empty')}
        </Text>
      )}
      {groups.map(({ type, characters }) => (
        <View key={type} style={styles.group}>
          <Text variant="small" secondary>
            {t(`common.taskTypes.${type}`)}
          </Text>
          <View style={layout.wrap}>
            {characters.map(({ char, missCount }) => (
              <View key={char} accessible style={styles.tile}>
                <Text variant="display" kai>
                  {char}
                </Text>
                <Text variant="caption" color={colors.warning}>
                  {t('statistics.recurring.missCount', { count: missCount })}
                </Text>
              </View>
            ))}
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.xs },
  tile: {
    alignItems: 'center',
    minWidth: 56,
    padding: space.xs,
    borderRadius: radii.input,
    backgroundColor: colors.warningTint,
  },
});
