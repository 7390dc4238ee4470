import { View } from 'react-native';
import { Bar } from 'react-native-progress';

import { useReducedMotion } from '../../hooks/useReducedMotion';
import { USE_NATIVE_DRIVER } from '../../theme/animation';
import { colors } from '../../theme/tokens';
import { getProgressAccessibility } from './progressAccessibility';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  color?: string;
}

export function ProgressBar({ progress, label, color = colors.primary }: ProgressBarProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <View {...getProgressAccessibility(label, progress)}>
      <Bar
        progress={progress}
        width={null}
        height={8}
        borderWidth={0}
        borderRadius={4}
        color={color}
        unfilledColor={colors.track}
        animated={!isMotionReduced}
        useNativeDriver={USE_NATIVE_DRIVER}
      />
    </View>
  );
}
