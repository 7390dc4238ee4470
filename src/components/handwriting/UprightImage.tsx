import { Image, type ImageProps } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import type { PhotoGeometry } from '../../domain/entities';
import { rotateSize, type Size } from '../../domain/photoLayout';

export type ImageOptions = Pick<ImageProps, 'onLoad' | 'onError' | 'allowDownscaling'>;

interface UprightImageProps extends ImageOptions, Pick<ImageProps, 'source'> {
  label: string;
  rotation: PhotoGeometry['rotation'];
  /** The size on screen, after the rotation. */
  size: Size;
}

export function UprightImage({ label, rotation, size, ...imageProps }: UprightImageProps) {
  const { width, height } = rotateSize(size, rotation);
  const frame = { width, height, left: (size.width - width) / 2, top: (size.height - height) / 2 };
  return (
    <View style={size}>
      <View style={[styles.frame, frame, { transform: [{ rotate: `${rotation}deg` }] }]}>
        {/* A child's work is cached in memory only, so that none stays on the phone after a sign-out. */}
        <Image
          {...imageProps}
          accessibilityLabel={label}
          cachePolicy="memory"
          contentFit="fill"
          style={StyleSheet.absoluteFill}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', pointerEvents: 'none' },
});
