import { StyleSheet, View } from 'react-native';

import type { WrittenCharacter } from '../../domain/handwritingResults';
import { rotateBox, rotateSize, scaleSize } from '../../domain/photoLayout';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import { layout } from '../../theme/layout';
import { colors, radii } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { UprightImage } from './UprightImage';

interface CharacterCropProps {
  char: string;
  /** Null draws the placeholder of an illegible character. */
  written: WrittenCharacter | null;
  size: number;
}

/** The part of the square that the character fills, which is about what a model form fills of its grid. */
const FILL_FRACTION = 0.74;

/** Returns the size and position of the whole photo that centre the character in a square of `size`. */
function computePhotoLayout({ box, photo }: WrittenCharacter, size: number) {
  const scale = (size * FILL_FRACTION) / Math.max(box.width * photo.width, box.height * photo.height);
  const photoSize = scaleSize(rotateSize(photo, photo.rotation), scale);
  const { x, y, width, height } = rotateBox(box, photo.rotation);
  return {
    photoSize,
    left: size / 2 - (x + width / 2) * photoSize.width,
    top: size / 2 - (y + height / 2) * photoSize.height,
  };
}

function CroppedPhoto({ char, written, size }: CharacterCropProps & { written: WrittenCharacter }) {
  const url = useMediaUrl(written.mediaKey);
  if (!('data' in url)) return null;
  const { photoSize, left, top } = computePhotoLayout(written, size);
  const source = { uri: url.data, cacheKey: written.mediaKey ?? undefined };
  return (
    <View style={[styles.photo, { left, top }]}>
      <UprightImage source={source} label={char} rotation={written.photo.rotation} size={photoSize} />
    </View>
  );
}

/** One character as the child wrote it, cut out of the photo and turned upright. */
export function CharacterCrop({ char, written, size }: CharacterCropProps) {
  return (
    <View style={[layout.centered, styles.square, { width: size, height: size }]}>
      {/* The photo covers the icon once it has loaded. */}
      <Icon name={written ? 'image' : 'help-circle'} size={24} color={colors.inputEdge} />
      {written && <CroppedPhoto char={char} written={written} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  square: { overflow: 'hidden', borderRadius: radii.small, backgroundColor: colors.track },
  photo: { position: 'absolute' },
});
