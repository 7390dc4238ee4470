import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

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

/** Drawn directly, because the circle of react-native-progress logs a React DOM error in a browser. */
export function ProgressRing({
  progress,
  label,
  size = 72,
  color = colors.primary,
  children,
}: ProgressRingProps) {
  const thickness = Math.min(MAX_THICKNESS, Math.round(size / 11));
  const radius = (size - thickness) / 2;
  const circumference = 2 * Math.PI * radius;
  return (
    <View {...getProgressAccessibility(label, progress)} style={{ width: size, height: size }}>
      <Svg width={size} height={size}>
        <G transform={`translate(${size / 2} ${size / 2}) rotate(-90)`} fill="none" strokeWidth={thickness}>
          <Circle r={radius} stroke={colors.track} />
          {progress > 0 && (
            <Circle
              r={radius}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={[progress * circumference, circumference]}
            />
          )}
        </G>
      </Svg>
      <View style={[StyleSheet.absoluteFill, layout.centered]}>{children}</View>
    </View>
  );
}
