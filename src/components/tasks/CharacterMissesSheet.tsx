import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { getCharacterSpan } from '../../domain/audioSpans';
import type { CharacterMiss, HeatCell } from '../../domain/statistics/heatMap';
import { getCountedMediaKeys } from '../../domain/statistics/studentWork';
import { SpanPlayButton } from '../audio/SpanPlayButton';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { StudentAvatar } from './StudentAvatar';

interface CharacterMissesSheetProps {
  cell: HeatCell;
  judgedCount: number;
  onFollowUp: () => void;
  onClose: () => void;
}

/** Lists who missed one character and plays each recording at that character. */
export function CharacterMissesSheet({ cell, judgedCount, onFollowUp, onClose }: CharacterMissesSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { char, index, misses } = cell;

  function renderMiss({ work, kind }: CharacterMiss) {
    const { taskId, studentId, attempt, evidence } = work.countedReport;
    const [mediaKey] = getCountedMediaKeys(work);
    const label = t('live.heatMap.play', { name: work.student.name });
    return (
      <ListRow
        flat
        testID="character-miss-row"
        title={work.student.name}
        subtitle={t(`common.errorKinds.${kind}`)}
        leading={<StudentAvatar student={work.student} />}
        action={
          mediaKey !== undefined &&
          evidence?.type === 'read_aloud' && (
            <SpanPlayButton mediaKey={mediaKey} span={getCharacterSpan(evidence, index)} label={label} />
          )
        }
        onPress={() => {
          onClose();
          navigation.navigate('SubmissionReview', { taskId, studentId, attempt });
        }}
      />
    );
  }

  return (
    <BottomSheet
      visible
      scroll={false}
      title={t('live.heatMap.characterMissCount', { char, missCount: misses.length, judgedCount })}
      onClose={onClose}
      footer={<Button label={t('live.heatMap.followUpCharacter', { char })} onPress={onFollowUp} />}
    >
      <FlatList
        data={misses}
        keyExtractor={({ work }) => work.student.id}
        renderItem={({ item }) => renderMiss(item)}
      />
    </BottomSheet>
  );
}
