import { type ReactNode, useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';
import { Icon, nativeDriver } from '@/components/ui';

const DURATION_MS = 900;
const STAR_COUNT = 12;
const starColors = ['violet', 'blue', 'green'] as const;

const stars = Array.from({ length: STAR_COUNT }, (_, index) => ({
  angle: `${(index * 360) / STAR_COUNT}deg`,
  color: starColors[index % starColors.length],
  distance: index % 2 === 0 ? 62 : 44,
  size: index % 2 === 0 ? (16 as const) : (12 as const),
}));

/** Animates stars outward from the centre of the parent view, once on mount. */
export function StarBurst(): ReactNode {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: DURATION_MS,
      easing: Easing.out(Easing.quad),
      useNativeDriver: nativeDriver,
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);

  const opacity = progress.interpolate({ inputRange: [0, 0.8, 1], outputRange: [1, 1, 0] });
  return stars.map(({ angle, color, distance, size }) => {
    const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [0, -distance] });
    return (
      <Animated.View
        key={angle}
        style={[styles.star, { opacity, transform: [{ rotate: angle }, { translateY }] }]}
      >
        <Icon name="star" size={size} color={color} />
      </Animated.View>
    );
  });
}

const styles = StyleSheet.create({
  star: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
