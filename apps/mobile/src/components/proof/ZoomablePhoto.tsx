import { Image } from 'expo-image';
import { type ReactNode, useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { ErrorState } from '@/components/ui';
import { type PhotoRef, usePhoto } from '@/store';
import { PhotoZoom } from './PhotoZoom';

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
  const [zoom] = useState(() => new PhotoZoom());
  useEffect(() => zoom.setZoomed(zoomed), [zoom, zoomed]);

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => zoom.scaleBy(scaleChange))
    .onEnd(() => onZoom(zoom.isZoomed));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => zoom.moveBy(changeX, changeY))
    .onEnd(({ translationX }, finished) => {
      if (finished && !zoomed && Math.abs(translationX) > SWIPE_LENGTH)
        onSwipe(translationX < 0 ? 1 : -1);
    });
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(() => onZoom(!zoomed));

  if (!uri && full.failed) return <ErrorState onRetry={full.retry} />;
  return (
    // An overlay lies outside the app's own root view.
    <GestureHandlerRootView
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) => zoom.setFrame(layout)}
    >
      <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
        <View collapsable={false} style={styles.frame}>
          <Animated.View style={[styles.picture, { transform: zoom.transform }]}>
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
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  picture: { flex: 1, pointerEvents: 'none' },
});
