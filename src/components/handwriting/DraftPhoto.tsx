import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Size } from '../../domain/photoLayout';
import { colors, radii } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';
import { PhotoViewer } from './PhotoViewer';

interface DraftPhotoProps {
  uri: string;
  /** Starts at 1. */
  number: number;
  width: number;
  disabled: boolean;
  onRetake: () => void;
  onRemove: () => void;
}

/** A photo that has not been submitted yet. */
export function DraftPhoto({ uri, number, width, disabled, onRetake, onRemove }: DraftPhotoProps) {
  const { t } = useTranslation();
  const [size, setSize] = useState<Size | null>(null);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <View style={[styles.tile, { width }]}>
      <Touchable
        aria-label={t('handwriting.photo.enlarge', { number })}
        onPress={() => setIsViewerOpen(true)}
      >
        <Image
          source={{ uri }}
          accessibilityLabel={t('handwriting.photo.label', { number })}
          contentFit="contain"
          onLoad={({ source }) => setSize({ width: source.width, height: source.height })}
          style={styles.image}
        />
      </Touchable>
      <View style={styles.actions}>
        <IconButton
          icon="refresh-cw"
          color={colors.primary}
          label={t('handwriting.capture.retakePhoto', { number })}
          disabled={disabled}
          onPress={onRetake}
        />
        <IconButton
          icon="trash-2"
          label={t('handwriting.capture.removePhoto', { number })}
          disabled={disabled}
          onPress={onRemove}
        />
      </View>
      {isViewerOpen && size && (
        <PhotoViewer
          photo={{ source: { uri }, number, geometry: { ...size, rotation: 0 }, marks: [] }}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: 'hidden', borderWidth: 1, borderColor: colors.border, borderRadius: radii.input },
  image: { aspectRatio: 3 / 4, backgroundColor: colors.track },
  actions: { flexDirection: 'row', justifyContent: 'space-evenly' },
});
