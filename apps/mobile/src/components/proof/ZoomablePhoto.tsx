import { Image } from 'expo-image';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { ErrorState } from '@/components/ui';
import { type PhotoRef, usePhoto } from '@/store';

const USUAL_ZOOM = 2.5;
const MOST_ZOOM = 5;
const SWIPE_LENGTH = 60;

interface Props {
  photo: PhotoRef;
  label: string;
  zoomed: boolean;
  onZoom: (zoomed: boolean) => void;
  onSwipe: (by: 1 | -1) => void;
}

/** Pinch or double-tap to zoom, and drag to look around. The thumbnail shows until it has loaded. */
export function ZoomablePhoto({ photo, label, zoomed, onZoom, onSwipe }: Props): ReactNode {
  const full = usePhoto(photo, 'full');
  const thumb = usePhoto(photo, 'thumb');
  const uri = full.uri ?? thumb.uri;
  const frame = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  // From -1 to 1: how far it is moved towards the limit that the zoom sets.
  const shift = useSharedValue({ x: 0, y: 0 });

  useEffect(() => {
    if (zoomed !== scale.get() > 1) scale.set(withTiming(zoomed ? USUAL_ZOOM : 1));
  }, [zoomed, scale]);

  function slack(side: 'width' | 'height'): number {
    'worklet';
    return (frame.get()[side] * (scale.get() - 1)) / 2;
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MOST_ZOOM)))
    .onEnd(() => onZoom(scale.get() > 1));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      if (scale.get() === 1) return;
      const { x, y } = shift.get();
      shift.set({
        x: clamp(x + changeX / slack('width'), -1, 1),
        y: clamp(y + changeY / slack('height'), -1, 1),
      });
    })
    .onEnd(({ translationX }, finished) => {
      if (finished && !zoomed && Math.abs(translationX) > SWIPE_LENGTH)
        onSwipe(translationX < 0 ? 1 : -1);
    });
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(() => onZoom(!zoomed));

  const placed = useAnimatedStyle(() => ({
    transform: [
      { translateX: shift.get().x * slack('width') },
      { translateY: shift.get().y * slack('height') },
      { scale: scale.get() },
    ],
  }));

  if (!uri && full.failed) return <ErrorState onRetry={full.retry} />;
  return (
    // An overlay lies outside the app's own root view.
    <GestureHandlerRootView
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) =>
        frame.set({ width: layout.width, height: layout.height })
      }
    >
      <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
        <Animated.View style={styles.frame}>
          <Animated.View style={[styles.picture, placed]}>
            {!!uri && (
              <Image
                source={{ uri }}
                accessible
                accessibilityLabel={label}
                contentFit="contain"
                cachePolicy="memory"
                allowDownscaling={false}
                style={styles.picture}
              />
            )}
          </Animated.View>
        </Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  picture: { flex: 1, pointerEvents: 'none' },
});
