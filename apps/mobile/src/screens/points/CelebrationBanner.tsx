import { measures, radii, shadows } from '@crewlark/theme';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Gradient,
  Icon,
  makeStyles,
  Stack,
  Text,
  useEntrance,
  useReducedMotion,
} from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { haptics } from '@/platform/haptics';
import { useMe } from '@/store';
import { useBonusRule, useCurrentMonth, useMonthPoints } from './hooks';
import { StarBurst } from './StarBurst';

// An approval or award also raises a notification, which covers the top of the screen.
const TOP_OFFSET = 86;

/** A non-interactive overlay that announces `amount` earned points. */
export function CelebrationBanner({ amount }: { amount: number }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const entrance = useEntrance();
  const total = useMonthPoints(useMe().id, useCurrentMonth());
  const target = useBonusRule().monthlyTarget;
  const hasCrossedTarget = target > 0 && total >= target && total - amount < target;
  const title = t('points.celebration.earned', { count: amount, points: format.number(amount) });
  const translateY = entrance.interpolate({ inputRange: [0, 1], outputRange: [-24, 0] });

  useEffect(() => {
    haptics.success();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View style={[styles.overlay, { top: insets.top + TOP_OFFSET }]}>
      <Animated.View
        role="alert"
        style={[styles.banner, { opacity: entrance, transform: [{ translateY }] }]}
      >
        <View>
          {!isMotionReduced && <StarBurst />}
          <Gradient shade="bright" style={styles.badge}>
            <Icon name={hasCrossedTarget ? 'trophy' : 'star'} size={20} color="onFill" />
          </Gradient>
        </View>
        <Stack gap={0} style={styles.text}>
          <Text variant="section" color="violet">
            {title}
          </Text>
          <Text variant="caption" color="quiet">
            {hasCrossedTarget
              ? t('points.celebration.targetReached')
              : t('points.celebration.total', { total: format.number(total) })}
          </Text>
        </Stack>
      </Animated.View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  overlay: {
    position: 'absolute',
    left: measures.margin,
    right: measures.margin,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    maxWidth: '100%',
    padding: 10,
    paddingRight: 24,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.tones.violet.tint,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  badge: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
}));
