import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getScoreBand, SCORE_BANDS } from '../../domain/bands';
import type { PhotoGeometry } from '../../domain/entities';
import type { WrittenCharacter } from '../../domain/handwritingResults';
import { layout } from '../../theme/layout';
import { bandTints } from '../../theme/tokens';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { SegmentedTabs } from '../ui/SegmentedTabs';
import { SubmittedPhoto } from './SubmittedPhoto';

interface SubmittedPhotosProps {
  mediaKeys: readonly string[];
  /** In the order of `mediaKeys`. */
  geometries?: readonly PhotoGeometry[];
  marks?: readonly WrittenCharacter[];
}

function MarkLegend({ marks }: { marks: readonly WrittenCharacter[] }) {
  const { t } = useTranslation();
  return (
    <View style={layout.wrap}>
      {SCORE_BANDS.map((band) => {
        const count = marks.filter((mark) => getScoreBand(mark.score) === band).length;
        const label = `${t(`common.bands.${band}`)} × ${count}`;
        return count > 0 && <Badge key={band} icon="square" tint={bandTints[band]} label={label} />;
      })}
    </View>
  );
}

export function SubmittedPhotos({ mediaKeys, geometries = [], marks = [] }: SubmittedPhotosProps) {
  const { t } = useTranslation();
  const [selectedKey, setSelectedKey] = useState('');
  const [retryCount, setRetryCount] = useState(0);
  const photoIndex = Math.max(0, mediaKeys.indexOf(selectedKey));
  const mediaKey = mediaKeys[photoIndex];
  if (!mediaKey) return null;
  const photoMarks = marks.filter((mark) => mark.photoIndex === photoIndex);
  return (
    <Card title={t('handwriting.photo.title')}>
      {mediaKeys.length > 1 && (
        <SegmentedTabs
          value={mediaKey}
          options={mediaKeys.map((value, index) => ({
            value,
            label: t('handwriting.photo.tab', { number: index + 1 }),
          }))}
          onChange={setSelectedKey}
        />
      )}
      <SubmittedPhoto
        key={`${mediaKey}:${retryCount}`}
        mediaKey={mediaKey}
        number={photoIndex + 1}
        geometry={geometries[photoIndex]}
        marks={photoMarks}
        onRetry={() => setRetryCount(retryCount + 1)}
      />
      {photoMarks.length > 0 && <MarkLegend marks={photoMarks} />}
    </Card>
  );
}
