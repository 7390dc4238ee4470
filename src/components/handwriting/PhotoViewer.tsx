import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { rotateSize } from '../../domain/photoLayout';
import { layout } from '../../theme/layout';
import { colors, space } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { MarkedPhoto, type Photo } from './MarkedPhoto';
import { ZoomableView } from './ZoomableView';

interface PhotoViewerProps {
  photo: Photo;
  onClose: () => void;
}

export function PhotoViewer({ photo, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [showsMarks, setShowsMarks] = useState(true);
  const title = t('handwriting.photo.label', { number: photo.number });
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a modal lies outside the app's gesture root. */}
      <GestureHandlerRootView
        style={[styles.backdrop, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <View style={[layout.row, styles.header]}>
          <Text role="heading" variant="heading" color={colors.onPrimary} style={layout.fill}>
            {title}
          </Text>
          {photo.marks.length > 0 && (
            <IconButton
              icon={showsMarks ? 'eye-off' : 'eye'}
              color={colors.onPrimary}
              label={t(showsMarks ? 'handwriting.photo.hideMarks' : 'handwriting.photo.showMarks')}
              onPress={() => setShowsMarks(!showsMarks)}
            />
          )}
          <IconButton icon="x" color={colors.onPrimary} label={t('common.actions.close')} onPress={onClose} />
        </View>
        <ZoomableView contentSize={rotateSize(photo.geometry, photo.geometry.rotation)}>
          {(size, zoom) => (
            <MarkedPhoto
              {...photo}
              marks={showsMarks ? photo.marks : []}
              size={size}
              zoom={zoom}
              allowDownscaling={false}
            />
          )}
        </ZoomableView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.photoBackdrop },
  header: { padding: space.sm, paddingLeft: space.gutter },
});
