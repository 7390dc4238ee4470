import { useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';

import { useReducedMotion } from '../../hooks/useReducedMotion';
import { USE_NATIVE_DRIVER } from '../../theme/animation';
import { layout } from '../../theme/layout';
import { Flower } from '../ui/Flower';

const FLOWER_SIZE = 52;
const BURST_DURATION_MS = 1400;
const BURST_RADIUS = 56;
const PARTICLE_COUNT = 7;
const PARTICLE_ANGLES = Array.from(
  { length: PARTICLE_COUNT },
  (_, index) => `${(360 * index) / PARTICLE_COUNT}deg`,
);

/** A flower that opens and scatters small ones. With reduced motion it is a still flower. */
export function FlowerBurst() {
  return useReducedMotion() ? <Flower size={FLOWER_SIZE} /> : <AnimatedBurst />;
}

function AnimatedBurst() {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const easing = Easing.out(Easing.quad);
    Animated.timing(progress, {
      toValue: 1,
      duration: BURST_DURATION_MS,
      easing,
      useNativeDriver: USE_NATIVE_DRIVER,
    }).start();
    return () => progress.stopAnimation();
  }, [progress]);

  const scale = progress.interpolate({ inputRange: [0, 0.5, 1], outputRange: [0.2, 1.25, 1] });
  const rotate = progress.interpolate({ inputRange: [0, 1], outputRange: ['-144deg', '0deg'] });
  const particleOffset = progress.interpolate({ inputRange: [0, 1], outputRange: [0, BURST_RADIUS] });
  const particleOpacity = progress.interpolate({ inputRange: [0, 0.3, 0.8, 1], outputRange: [0, 1, 1, 0] });

  return (
    <View style={layout.centered}>
      {PARTICLE_ANGLES.map((angle) => (
        <Animated.View
          key={angle}
          style={[
            styles.particle,
            { opacity: particleOpacity, transform: [{ rotate: angle }, { translateY: particleOffset }] },
          ]}
        >
          <Flower size={14} />
        </Animated.View>
      ))}
      <Animated.View style={{ transform: [{ scale }, { rotate }] }}>
        <Flower size={FLOWER_SIZE} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  particle: { position: 'absolute' },
});
