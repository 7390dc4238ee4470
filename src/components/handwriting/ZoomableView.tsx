import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import {
  clampViewport,
  fitSize,
  INITIAL_VIEWPORT,
  MAX_ZOOM,
  zoomViewport,
  type Size,
  type Viewport,
} from '../../domain/photoLayout';
import { layout } from '../../theme/layout';
import { colors, space } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';

interface ZoomableViewProps {
  /** Only its proportions matter. */
  contentSize: Size;
  /** Renders the content at the size that fits the view. */
  children: (size: Size, zoom: number) => ReactNode;
}

type ViewportUpdater = (update: (viewport: Viewport) => Viewport) => void;

const BUTTON_ZOOM_FACTOR = 1.6;
const DOUBLE_TAP_ZOOM_FACTOR = 3;

function createZoomGesture(frame: Size, updateViewport: ViewportUpdater) {
  const getFocus = (x: number, y: number) => ({ x: x - frame.width / 2, y: y - frame.height / 2 });
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      updateViewport((viewport) => zoomViewport(viewport, scaleChange, getFocus(focalX, focalY))),
    );
  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      updateViewport(({ scale, x, y }) => ({ scale, x: x + changeX, y: y + changeY })),
    );
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .onStart(({ x, y }) =>
      updateViewport((viewport) =>
        viewport.scale > 1
          ? INITIAL_VIEWPORT
          : zoomViewport(viewport, DOUBLE_TAP_ZOOM_FACTOR, getFocus(x, y)),
      ),
    );
  return Gesture.Race(Gesture.Simultaneous(pinch, pan), doubleTap);
}

/** Zooms by pinch, double tap or button, and pans by dragging. */
export function ZoomableView({ contentSize: { width, height }, children }: ZoomableViewProps) {
  const { t } = useTranslation();
  const [frame, setFrame] = useState<Size>({ width: 0, height: 0 });
  const [{ scale, x, y }, setViewport] = useState(INITIAL_VIEWPORT);
  const fittedSize = useMemo(() => fitSize({ width, height }, frame), [width, height, frame]);
  const updateViewport = useCallback<ViewportUpdater>(
    (update) => setViewport((viewport) => clampViewport(update(viewport), fittedSize, frame)),
    [fittedSize, frame],
  );
  const gesture = useMemo(() => createZoomGesture(frame, updateViewport), [frame, updateViewport]);
  const content = useMemo(() => children(fittedSize, scale), [children, fittedSize, scale]);
  const zoomBy = (factor: number) => updateViewport((viewport) => zoomViewport(viewport, factor));

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          style={[layout.centered, styles.frame]}
          onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        >
          <View style={{ transform: [{ translateX: x }, { translateY: y }, { scale }] }}>
            {frame.width > 0 && content}
          </View>
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        <IconButton
          icon="zoom-out"
          color={colors.onPrimary}
          label={t('handwriting.photo.zoomOut')}
          disabled={scale === 1}
          onPress={() => zoomBy(1 / BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          icon="zoom-in"
          color={colors.onPrimary}
          label={t('handwriting.photo.zoomIn')}
          disabled={scale === MAX_ZOOM}
          onPress={() => zoomBy(BUTTON_ZOOM_FACTOR)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  controls: { flexDirection: 'row', justifyContent: 'center', gap: space.xl, padding: space.md },
});
