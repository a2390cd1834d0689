import { type ReactNode, useEffect, useState } from 'react';
import { Animated, Easing, type StyleProp, type ViewStyle } from 'react-native';

export interface TweenProps {
  property: 'opacity' | 'scaleX' | 'translateY';
  from: number;
  to: number;
  /** Both in milliseconds. */
  duration: number;
  delay?: number;
  easing?: keyof typeof easings;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const easings = { linear: Easing.linear, 'ease-out': Easing.out(Easing.ease) };

/** A view that animates `property` once on mount, off the JavaScript thread. */
export function Tween(props: TweenProps): ReactNode {
  const { property, from, to, duration, delay, easing = 'linear', style, children } = props;
  const [value] = useState(() => new Animated.Value(from));
  useEffect(() => {
    const animation = Animated.timing(value, {
      toValue: to,
      duration,
      delay,
      easing: easings[easing],
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [value, to, duration, delay, easing]);

  const animatedStyles = {
    opacity: { opacity: value },
    scaleX: { transform: [{ scaleX: value }] },
    translateY: { transform: [{ translateY: value }] },
  };
  return <Animated.View style={[style, animatedStyles[property]]}>{children}</Animated.View>;
}
