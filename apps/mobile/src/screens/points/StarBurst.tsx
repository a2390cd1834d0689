import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui';
import { Tween } from '@/platform/Tween';

const DURATION_MS = 900;
const FADE_MS = 400;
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
  return (
    <Tween
      property="opacity"
      from={1}
      to={0}
      delay={DURATION_MS - FADE_MS}
      duration={FADE_MS}
      style={styles.burst}
    >
      {stars.map(({ angle, color, distance, size }) => (
        <View key={angle} style={[styles.star, { transform: [{ rotate: angle }] }]}>
          <Tween
            property="translateY"
            from={0}
            to={-distance}
            duration={DURATION_MS}
            easing="ease-out"
          >
            <Icon name="star" size={size} color={color} />
          </Tween>
        </View>
      ))}
    </Tween>
  );
}

const styles = StyleSheet.create({
  burst: { position: 'absolute', inset: 0 },
  star: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
