import { radii } from '@crewlark/theme';
import { type ReactNode, useMemo, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Icon, makeStyles, nativeDriver, Stack, Text, useReducedMotion } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { haptics } from '@/platform/haptics';
import { claimLinkGestures } from '@/platform/linkGestures';

/** How far a card has to be pulled before letting go postpones it. */
const REACH = 88;
const SLOP = 14;

interface Props {
  enabled: boolean;
  onPostpone: () => void;
  /** A browser ends a swipe with a click, which the card ignores while `swiping`. */
  children: (swiping: boolean) => ReactNode;
}

export function SwipeToPostpone({ enabled, onPostpone, children }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const still = useReducedMotion();
  const [pull] = useState(() => new Animated.Value(0));
  const [phase, setPhase] = useState<'rest' | 'pulling' | 'caught'>('rest');
  const swiping = phase !== 'rest';

  const pan = useMemo(
    () =>
      Gesture.Pan()
        .enabled(enabled)
        .runOnJS(true)
        .activeOffsetX(-SLOP)
        .failOffsetX(SLOP)
        .failOffsetY([-SLOP, SLOP])
        .onChange(({ translationX, changeX }) => {
          const caught = translationX <= -REACH;
          if (caught && translationX - changeX > -REACH) haptics.tick();
          setPhase(caught ? 'caught' : 'pulling');
          pull.setValue(Math.min(translationX, 0));
        })
        .onEnd(({ translationX }, released) => {
          const back = { toValue: 0, duration: still ? 1 : 160, useNativeDriver: nativeDriver };
          // The card is home before the list moves it, since a recycled row would keep its pull.
          Animated.timing(pull, back).start(() => {
            setPhase('rest');
            if (released && translationX <= -REACH) onPostpone();
          });
        }),
    [enabled, onPostpone, pull, still],
  );

  return (
    // A flattened view remounts its native children when it gains `overflow`, which cancels the pan.
    <View ref={claimLinkGestures} collapsable={false} style={swiping && styles.track}>
      {swiping && (
        <Stack aria-hidden align="end" justify="center" style={StyleSheet.absoluteFill}>
          <Stack gap={2} align="center" style={styles.promise}>
            <Icon name={phase === 'caught' ? 'time' : 'time-outline'} size={24} color="amber" />
            <Text variant="caption" weight="semibold" color="amber">
              {t('tasks.card.plusDay')}
            </Text>
          </Stack>
        </Stack>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y" enableContextMenu>
        <Animated.View style={[styles.card, { transform: [{ translateX: pull }] }]}>
          {children(swiping)}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.tones.amber.tint },
  promise: { width: REACH },
  card: { borderRadius: radii.card, backgroundColor: colors.page },
}));
