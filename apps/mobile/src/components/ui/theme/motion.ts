import { useEffect, useState, useSyncExternalStore } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

/** For Animated's `useNativeDriver`, which browsers lack. */
export const nativeDriver = Platform.OS !== 'web';

let reduced = false;
const listeners = new Set<() => void>();

function setReduced(value: boolean): void {
  reduced = value;
  listeners.forEach((notify) => notify());
}

void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useReducedMotion = (): boolean => useSyncExternalStore(subscribe, () => reduced);

/** Runs from 0 to 1 as its component appears, or starts at 1 where motion is reduced. */
export function useEntrance(): Animated.Value {
  const still = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(still ? 1 : 0));
  useEffect(() => {
    const entrance = Animated.timing(progress, {
      toValue: 1,
      duration: 200,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: nativeDriver,
    });
    entrance.start();
    return () => entrance.stop();
  }, [progress]);
  return progress;
}
