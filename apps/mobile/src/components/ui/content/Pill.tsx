import { brand, radii, type Tone } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTints } from '../theme/tints';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone | 'onFill';
  icon?: IconName;
}

export function Pill({ label, tone = 'neutral', icon }: Props): ReactNode {
  const tints = useTints();
  return (
    <View style={[styles.pill, tone === 'onFill' ? styles.onFill : tints[tone]]}>
      {icon && <Icon name={icon} size={12} color={tone} />}
      <Text variant="caption" weight="medium" color={tone} lines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: radii.round,
  },
  onFill: { backgroundColor: brand.shadeOnFill },
});
