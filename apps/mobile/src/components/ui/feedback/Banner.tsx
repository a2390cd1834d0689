import { radii, type Tone } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../content/Icon';
import { Row, Stack } from '../content/layout';
import { Text } from '../content/Text';
import type { Action } from '../controls/Tappable';
import { TextButton } from '../controls/TextButton';
import { useTints } from '../theme/tints';
import { useAnnouncement } from './useAnnouncement';

export const toneIcons: Record<Tone, IconName> = {
  neutral: 'information-circle',
  blue: 'information-circle',
  amber: 'warning',
  green: 'checkmark-circle',
  red: 'alert-circle',
  violet: 'star',
};

interface Props {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
  /** Across from the title, such as "92%". */
  note?: string;
  action?: Action;
  children?: ReactNode;
}

/** Something to know before going on. Screen readers announce a red one. */
export function Banner({ tone, title, message, icon, note, action, children }: Props): ReactNode {
  const tints = useTints();
  useAnnouncement(tone === 'red' ? title : undefined);
  return (
    <Row
      align="start"
      role={tone === 'red' ? 'alert' : undefined}
      style={[styles.banner, tints[tone], action && styles.endsInAction]}
    >
      <Icon name={icon ?? toneIcons[tone]} size={18} color={tone} />
      <Stack gap={2} grow>
        <Row align="start">
          <Text weight="semibold" color={tone} grow>
            {title}
          </Text>
          {!!note && (
            <Text weight="semibold" color={tone}>
              {note}
            </Text>
          )}
        </Row>
        {!!message && <Text>{message}</Text>}
        {children}
        {action && (
          <Row>
            <TextButton {...action} color={tone} />
          </Row>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: 12, borderRadius: radii.control },
  endsInAction: { paddingBottom: 2 },
});
