import type { Tone } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTints } from '../theme/tints';
import { Icon, type IconName } from './Icon';

const iconSizes = { small: 16, medium: 20, large: 32 } as const;

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof iconSizes;
}

/** An icon on a tint of its own colour. */
export function IconBadge({ icon, tone = 'blue', size = 'medium' }: Props): ReactNode {
  const tints = useTints();
  return (
    <View style={[styles.badge, styles[size], tints[tone]]}>
      <Icon name={icon} size={iconSizes[size]} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  small: { width: 32, height: 32, borderRadius: 10 },
  medium: { width: 40, height: 40, borderRadius: 12 },
  large: { width: 68, height: 68, borderRadius: 22 },
});
