import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MINUTE_MS, SECOND_MS } from '../../domain/durations';
import { estimateReadingMs } from '../../domain/publish/readingTime';
import { getScoredCharacters } from '../../domain/text';
import { layout } from '../../theme/layout';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const ROUNDING_SECONDS = 5;

export function ReadingTime({ text, grade }: { text: string; grade: number }) {
  const { t } = useTranslation();
  const readingMs = estimateReadingMs(text, grade);
  const seconds = Math.ceil(readingMs / SECOND_MS / ROUNDING_SECONDS) * ROUNDING_SECONDS;
  const characters = t('common.characterCount', { count: getScoredCharacters(text).length });
  return (
    <View style={layout.row}>
      <Icon name="clock" size={14} />
      <Text variant="small" secondary style={layout.shrink}>
        {readingMs < MINUTE_MS
          ? t('publish.reading.seconds', { characters, count: seconds })
          : t('publish.reading.minutes', { characters, count: Math.ceil(readingMs / MINUTE_MS) })}
      </Text>
    </View>
  );
}
