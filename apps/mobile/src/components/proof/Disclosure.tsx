import { measures, radii } from '@crewlark/theme';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName, Stack, Tappable, Text } from '@/components/ui';

interface Props {
  icon: IconName;
  label: string;
  children: ReactNode;
}

/** A quiet line in a card that unfolds its details. */
export function Disclosure({ icon, label, children }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <Stack gap={8}>
      <Tappable label={label} active={open} onPress={() => setOpen(!open)} style={styles.line}>
        <Icon name={icon} size={18} color="quiet" />
        <Text variant="label" color="quiet" grow>
          {label}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} color="quiet" />
      </Tappable>
      {open && children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: measures.target,
    marginVertical: -6,
    marginHorizontal: -8,
    paddingHorizontal: 8,
    borderRadius: radii.control,
  },
});
