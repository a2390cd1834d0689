import { radii, type Tone } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type Press, Tappable, type TappableState } from '../controls/Tappable';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Stack } from './layout';
import { Text } from './Text';

export interface RowContent {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of an icon, such as an avatar. */
  leading?: ReactNode;
}

interface Props extends Omit<RowContent, 'subtitle'>, Partial<Press>, TappableState {
  subtitle?: ReactNode;
  /** The most lines that the title and the subtitle each take. */
  lines?: number;
  trailing?: ReactNode;
  /** Rows that can be pressed have one, unless they are a choice. */
  chevron?: boolean;
  danger?: boolean;
  /** Under the subtitle, such as a progress bar. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  lines,
  icon,
  tone,
  leading,
  trailing,
  chevron,
  danger,
  children,
  ...press
}: Props): ReactNode {
  return (
    <Tappable {...press} style={styles.row}>
      {icon ? <IconBadge icon={icon} tone={danger ? 'red' : tone} /> : leading}
      <Stack gap={4} grow>
        <Stack gap={0}>
          <Text variant="label" color={danger ? 'red' : 'text'} lines={lines}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color="quiet" lines={lines}>
              {subtitle}
            </Text>
          )}
        </Stack>
        {children}
      </Stack>
      {trailing}
      {(chevron ?? (!!press.onPress && !press.role)) && (
        <Icon name="chevron-forward" size={18} color="quiet" />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    marginHorizontal: -8,
    paddingHorizontal: 8,
    paddingVertical: 10,
    borderRadius: radii.control,
  },
});
