import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, type StyleProp, type ViewStyle } from 'react-native';

import { useReducedMotion } from '../../hooks/useReducedMotion';
import { USE_NATIVE_DRIVER } from '../../theme/animation';
import { motion } from '../../theme/tokens';

const MAX_STAGGER_INDEX = 6;

interface EntranceProps {
  /** Position among siblings that enter together. Only its value at mount is used. */
  index?: number;
  riseDistance?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades and raises its children on mount, unless the device asks for reduced motion. */
export function Entrance({ index = 0, riseDistance = 12, style, children }: EntranceProps) {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  const [delay] = useState(Math.min(index, MAX_STAGGER_INDEX) * motion.staggerMs);

  useEffect(() => {
    if (isMotionReduced) return;
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: motion.entranceMs,
      delay,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: USE_NATIVE_DRIVER,
    });
    animation.start();
    return () => animation.stop();
  }, [progress, delay, isMotionReduced]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [riseDistance, 0] });
  return (
    <Animated.View style={[style, !isMotionReduced && { opacity: progress, transform: [{ translateY }] }]}>
      {children}
    </Animated.View>
  );
}
