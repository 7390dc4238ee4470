import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PhotoGeometry } from '../../domain/entities';
import { fitSize, rotateSize } from '../../domain/photoLayout';
import { useRenewedMediaUrl } from '../../hooks/useMediaUrl';
import { formatError } from '../../i18n/format';
import { layout } from '../../theme/layout';
import { colors, radii, space } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Spinner } from '../ui/Spinner';
import { Touchable } from '../ui/Touchable';
import { MarkedPhoto, type Photo } from './MarkedPhoto';
import { PhotoViewer } from './PhotoViewer';

interface SubmittedPhotoProps extends Pick<Photo, 'number' | 'marks'> {
  mediaKey: string;
  /** Undefined when no model has seen the photo. Its size is then known once it loads. */
  geometry?: PhotoGeometry;
  onRetry: () => void;
}

const DEFAULT_GEOMETRY: PhotoGeometry = { width: 3, height: 4, rotation: 0 };
const MAX_HEIGHT = 440;

export function SubmittedPhoto({ mediaKey, geometry, number, marks, onRetry }: SubmittedPhotoProps) {
  const { t } = useTranslation();
  const url = useRenewedMediaUrl(mediaKey);
  const [width, setWidth] = useState(0);
  const [loadedGeometry, setLoadedGeometry] = useState(DEFAULT_GEOMETRY);
  const [hasImageFailed, setHasImageFailed] = useState(false);
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  if (url.status === 'failed' || hasImageFailed) {
    return (
      <Notice
        tone="neutral"
        icon="image"
        title={t('handwriting.photo.loadFailed')}
        message={url.status === 'failed' ? formatError(url.error) : t('errors.unreachable')}
        action={{ label: t('common.actions.retry'), onPress: onRetry }}
      />
    );
  }

  const shownGeometry = geometry ?? loadedGeometry;
  const size = fitSize(rotateSize(shownGeometry, shownGeometry.rotation), { width, height: MAX_HEIGHT });
  const photo = 'data' in url && {
    source: { uri: url.data, cacheKey: mediaKey },
    number,
    geometry: shownGeometry,
    marks,
  };
  return (
    <View
      style={[layout.centered, styles.frame, { height: size.height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      {photo ? (
        <Touchable
          aria-label={t('handwriting.photo.enlarge', { number })}
          onPress={() => setIsViewerOpen(true)}
        >
          <MarkedPhoto
            {...photo}
            size={size}
            onLoad={({ source }) => {
              if (!geometry) setLoadedGeometry({ width: source.width, height: source.height, rotation: 0 });
            }}
            onError={() => setHasImageFailed(true)}
          />
          <View style={styles.zoomHint}>
            <Icon name="maximize-2" size={16} color={colors.onPrimary} />
          </View>
        </Touchable>
      ) : (
        <Spinner label={t('common.loading')} />
      )}
      {photo && isViewerOpen && <PhotoViewer photo={photo} onClose={() => setIsViewerOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.button, backgroundColor: colors.track },
  zoomHint: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    padding: space.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
});
