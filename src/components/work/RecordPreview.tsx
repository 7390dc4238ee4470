import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFileUris } from '../../hooks/useFileUris';
import type { SubmissionRecord } from '../../services/queue/schema';
import { layout } from '../../theme/layout';
import { colors, radii } from '../../theme/tokens';
import { AudioPlayer } from '../audio/AudioPlayer';

/** Plays the record's audio, or shows its photos. */
export function RecordPreview({ record }: { record: SubmissionRecord }) {
  const { t } = useTranslation();
  const uris = useFileUris(record);
  const { durationMs } = record;
  if (durationMs !== null)
    return uris.map((uri) => <AudioPlayer key={uri} uri={uri} durationMs={durationMs} />);
  return (
    <View style={[layout.row, layout.centered]}>
      {uris.map((uri, index) => (
        <Image
          key={uri}
          source={uri}
          accessible
          accessibilityLabel={t('work.queue.photo', { number: index + 1 })}
          style={styles.photo}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { width: '30%', aspectRatio: 3 / 4, borderRadius: radii.input, backgroundColor: colors.track },
});
