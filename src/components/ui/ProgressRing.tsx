import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-progress';

import { layout } from '../../theme/layout';
import { colors } from '../../theme/tokens';
import { getProgressAccessibility } from './progressAccessibility';

const MAX_THICKNESS = 8;

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  size?: number;
  color?: string;
  /** Drawn at the centre. */
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  label,
  size = 72,
  color = colors.primary,
  children,
}: ProgressRingProps) {
  return (
    <View {...getProgressAccessibility(label, progress)} style={{ width: size, height: size }}>
      <Circle
        animated={false}
        progress={progress}
        size={size}
        thickness={Math.min(MAX_THICKNESS, Math.round(size / 11))}
        borderWidth={0}
        strokeCap={progress > 0 ? 'round' : 'butt'}
        color={color}
        unfilledColor={colors.track}
        fill="none"
      />
      <View style={[StyleSheet.absoluteFill, layout.centered]}>{children}</View>
    </View>
  );
}
