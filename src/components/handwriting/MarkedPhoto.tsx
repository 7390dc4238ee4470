import type { ImageSource } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getScoreBand } from '../../domain/bands';
import type { PhotoGeometry } from '../../domain/entities';
import type { WrittenCharacter } from '../../domain/handwritingResults';
import { rotateBox, type Size } from '../../domain/photoLayout';
import { bandTints, colors, space } from '../../theme/tokens';
import { Text } from '../ui/Text';
import { UprightImage, type ImageOptions } from './UprightImage';

export interface Photo {
  source: ImageSource;
  /** Starts at 1. */
  number: number;
  geometry: PhotoGeometry;
  marks: readonly WrittenCharacter[];
}

interface MarkedPhotoProps extends Photo, ImageOptions {
  /** The size on screen. */
  size: Size;
  /** The scale that an ancestor applies. */
  zoom?: number;
}

const MARK_PADDING = 4;
/** The score labels of smaller marks would cover the neighbouring characters. */
const MIN_LABELED_MARK_SIZE = 20;

function Mark({ mark, photoSize, zoom }: { mark: WrittenCharacter; photoSize: Size; zoom: number }) {
  const box = rotateBox(mark.box, mark.photo.rotation);
  const color = bandTints[getScoreBand(mark.score)].foreground;
  // The mark is laid out at its zoomed size and scaled back, so that its border and label never grow.
  const width = box.width * photoSize.width * zoom + 2 * MARK_PADDING;
  const height = box.height * photoSize.height * zoom + 2 * MARK_PADDING;
  const frame = {
    width,
    height,
    left: (box.x + box.width / 2) * photoSize.width - width / 2,
    top: (box.y + box.height / 2) * photoSize.height - height / 2,
    transform: [{ scale: 1 / zoom }],
  };
  return (
    <View aria-hidden testID="character-mark" style={[styles.mark, frame, { borderColor: color }]}>
      {Math.max(width, height) >= MIN_LABELED_MARK_SIZE && (
        <View style={[styles.label, { backgroundColor: color }]}>
          <Text
            variant="caption"
            bold
            centered
            color={colors.onPrimary}
            allowFontScaling={false}
            style={styles.score}
          >
            {mark.score}
          </Text>
        </View>
      )}
    </View>
  );
}

/** An upright photo with a frame and a score at each character that was found. */
export function MarkedPhoto({ number, geometry, marks, size, zoom = 1, ...imageProps }: MarkedPhotoProps) {
  const { t } = useTranslation();
  return (
    <View style={size}>
      <UprightImage
        {...imageProps}
        label={t('handwriting.photo.label', { number })}
        rotation={geometry.rotation}
        size={size}
      />
      {marks.map((mark) => (
        <Mark key={mark.index} mark={mark} photoSize={size} zoom={zoom} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', alignItems: 'center', borderWidth: 2, borderRadius: space.xs },
  label: { position: 'absolute', top: '100%', width: 24, borderRadius: space.xs },
  score: { lineHeight: 15 },
});
