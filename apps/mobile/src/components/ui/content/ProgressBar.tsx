import { brand } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Bar from 'react-native-progress/Bar';
import { nativeDriver, useReducedMotion } from '../theme/motion';
import { makeStyles } from '../theme/theme';
import { Gradient } from './GradientCard';

const HEIGHT = 6;

interface Props {
  /** From 0 to 1. */
  value: number;
  label: string;
  /** `solid` and `onFill` glide to each new value: they are for uploads and points. */
  variant?: 'gradient' | 'solid' | 'onFill';
}

export function ProgressBar({ value, label, variant = 'gradient' }: Props): ReactNode {
  const styles = useStyles();
  const still = useReducedMotion();
  const share = Math.min(Math.max(value || 0, 0), 1);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
      style={[styles.track, variant === 'onFill' && styles.trackOnFill]}
    >
      {variant === 'gradient' ? (
        <Gradient shade="bright" style={[styles.fill, { width: `${share * 100}%` }]} />
      ) : (
        <Bar
          progress={share}
          width={null}
          height={HEIGHT}
          borderWidth={0}
          color={variant === 'onFill' ? brand.onFill : brand.blue}
          animated={!still}
          useNativeDriver={nativeDriver}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: {
    height: HEIGHT,
    borderRadius: HEIGHT / 2,
    overflow: 'hidden',
    backgroundColor: colors.outline,
  },
  trackOnFill: { backgroundColor: brand.onFillFaint },
  fill: { height: HEIGHT, borderRadius: HEIGHT / 2 },
}));
