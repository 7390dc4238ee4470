import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LIMITS } from '../../domain/limits';
import { layout } from '../../theme/layout';
import { space, taskTypeTints } from '../../theme/tokens';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ErrorNotice } from '../ui/ErrorNotice';
import { IconTile } from '../ui/IconTile';
import { Notice } from '../ui/Notice';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { PermissionNotice } from '../work/PermissionNotice';
import { DraftPhoto } from './DraftPhoto';
import { TileGrid } from './TileGrid';
import { usePhotoCapture, type PhotoDraft } from './usePhotoCapture';

interface PhotoCaptureProps extends PhotoDraft {
  onRemove: (index: number) => void;
}

const TIPS = [
  { key: 'flat', icon: 'book-open' },
  { key: 'light', icon: 'sun' },
  { key: 'whole', icon: 'maximize' },
] as const;

function PhotoTips() {
  const { t } = useTranslation();
  return (
    <View style={styles.tips}>
      {TIPS.map(({ key, icon }) => (
        <View key={key} style={styles.tip}>
          <IconTile icon={icon} tint={taskTypeTints.handwriting} />
          <Text variant="small" secondary centered>
            {t(`handwriting.capture.tips.${key}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function PhotoCapture({ onRemove, ...draft }: PhotoCaptureProps) {
  const { t } = useTranslation();
  const { capturePhotos, isCameraDenied, isPreparing, error } = usePhotoCapture(draft);
  const count = draft.photoUris.length;
  const max = LIMITS.maxPhotoCount;
  const canAdd = count < max && !isPreparing;
  const galleryButton = canAdd && (
    <Button
      variant={isCameraDenied ? 'secondary' : 'text'}
      icon="image"
      label={t('handwriting.capture.chooseFromGallery')}
      onPress={() => capturePhotos('gallery')}
    />
  );

  return (
    <>
      <Card
        title={t('handwriting.capture.title')}
        action={
          <Badge
            label={t('handwriting.capture.count', { count, max })}
            tone={count > 0 ? 'success' : 'neutral'}
          />
        }
      >
        {count === 0 ? (
          <PhotoTips />
        ) : (
          <TileGrid minTileWidth={90}>
            {(width) =>
              draft.photoUris.map((uri, index) => (
                <DraftPhoto
                  key={uri}
                  uri={uri}
                  number={index + 1}
                  width={width}
                  disabled={isPreparing}
                  onRetake={() => capturePhotos(isCameraDenied ? 'gallery' : 'camera', index)}
                  onRemove={() => onRemove(index)}
                />
              ))
            }
          </TileGrid>
        )}
        {error?.code === 'media-unsupported' ? (
          <Notice tone="danger" message={t('handwriting.capture.unreadable')} />
        ) : (
          <ErrorNotice error={error} />
        )}
        {isPreparing && (
          <View style={[layout.row, styles.progress]}>
            <Spinner label={t('common.loading')} />
            <Text secondary>{t('handwriting.capture.preparing')}</Text>
          </View>
        )}
        {count >= max && (
          <Text variant="small" secondary>
            {t('handwriting.capture.limitReached', { max })}
          </Text>
        )}
        {canAdd && !isCameraDenied && (
          <View style={styles.sources}>
            <Button
              variant={count === 0 ? 'primary' : 'secondary'}
              size={count === 0 ? 'large' : 'regular'}
              icon="camera"
              label={t(count === 0 ? 'handwriting.capture.takePhoto' : 'handwriting.capture.takeAnother')}
              onPress={() => capturePhotos('camera')}
            />
            {galleryButton}
          </View>
        )}
      </Card>
      {canAdd && isCameraDenied && (
        <PermissionNotice permission="camera" onRetry={() => capturePhotos('camera')}>
          {galleryButton}
        </PermissionNotice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tips: { flexDirection: 'row', gap: space.sm, paddingVertical: space.xs },
  tip: { flex: 1, alignItems: 'center', gap: space.xs },
  progress: { justifyContent: 'center', paddingVertical: space.lg },
  sources: { gap: space.xs },
});
