import { brand, measures } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { haptics } from '@/platform/haptics';
import { LabelledCheckbox } from '@/platform/LabelledCheckbox';
import { Row, Stack } from '../content/layout';
import { Text } from '../content/Text';
import { useColors } from '../theme/theme';

interface Props {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** Under the label, such as who ticked it. */
  hint?: string;
  /** Beside the target, so it may hold a button of its own. */
  trailing?: ReactNode;
  disabled?: boolean;
}

export function Checkbox({ label, checked, onChange, hint, trailing, disabled }: Props): ReactNode {
  const colors = useColors();
  return (
    <Row>
      <LabelledCheckbox
        checked={checked}
        disabled={disabled}
        color={checked ? brand.fill : colors.quiet}
        boxStyle={styles.box}
        onChange={(next) => {
          haptics.tick();
          onChange(next);
        }}
      >
        <Stack gap={0} justify="center" grow style={styles.words}>
          <Text color={checked ? 'quiet' : 'text'}>{label}</Text>
          {!!hint && (
            <Text variant="caption" color="quiet">
              {hint}
            </Text>
          )}
        </Stack>
      </LabelledCheckbox>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { width: 22, height: 22, borderRadius: 6, marginRight: 12 },
  words: { minHeight: measures.control, paddingVertical: 8 },
});
