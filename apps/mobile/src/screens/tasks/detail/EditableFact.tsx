import { radii } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Row, Tappable, Text } from '@/components/ui';

interface Props {
  label: string;
  /** Without it, the fact is read-only. */
  onEdit?: () => void;
  children: ReactNode;
}

/** A label above its value, which is a button when `onEdit` is set. */
export function EditableFact({ label, onEdit, children }: Props): ReactNode {
  return (
    <Tappable onPress={onEdit} style={styles.fact}>
      <Row gap={4}>
        <Text variant="caption" color="quiet">
          {label}
        </Text>
        {onEdit && <Icon name="create-outline" size={14} color="blue" />}
      </Row>
      <Row>{children}</Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({ fact: { flex: 1, gap: 2, borderRadius: radii.small } });
