import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import type { TweenProps } from './Tween';

const keyframeBuilders: Record<TweenProps['property'], (value: number) => Keyframe> = {
  opacity: (value) => ({ opacity: value }),
  scaleX: (value) => ({ transform: `scaleX(${value})` }),
  translateY: (value) => ({ transform: `translateY(${value}px)` }),
};

/** Uses the Web Animations API, because in browsers `Animated` re-renders on every frame. */
export function Tween(props: TweenProps): ReactNode {
  const { property, from, to, duration, delay, easing, style, children } = props;
  const viewRef = useRef<View & HTMLElement>(null);
  useLayoutEffect(() => {
    const keyframes = [from, to].map(keyframeBuilders[property]);
    const options = { duration, delay, easing, fill: 'both' } as const;
    const animation = viewRef.current?.animate(keyframes, options);
    return () => animation?.cancel();
  }, [property, from, to, duration, delay, easing]);

  return (
    <View ref={viewRef} style={style}>
      {children}
    </View>
  );
}
