import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './layout';
import { type Ink, Text } from './Text';

/** A quiet label over its value. Several share a `<Row align="start">` equally. */
export function Fact({
  label,
  color,
  children,
}: {
  label: string;
  color?: Ink;
  children: ReactNode;
}): ReactNode {
  return (
    <Stack gap={2} style={styles.fact}>
      <Text variant="caption" color="quiet">
        {label}
      </Text>
      <Row>
        {typeof children === 'string' ? (
          <Text variant="label" color={color}>
            {children}
          </Text>
        ) : (
          children
        )}
      </Row>
    </Stack>
  );
}

type MetaProps = { icon: IconName; color?: Ink } & (
  { text: string; label?: string } | { text?: undefined; label: string }
);

/** A small icon and a few words, for the foot of a card. `label` says what the icon means. */
export function Meta({ icon, text, label, color = 'quiet' }: MetaProps): ReactNode {
  return (
    <Row gap={4} style={styles.meta}>
      <Icon name={icon} size={14} color={color} label={label} />
      {text !== undefined && (
        <Text variant="caption" color={color} weight={color === 'quiet' ? 'regular' : 'medium'}>
          {text}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  fact: { width: '100%', flexShrink: 1 },
  meta: { maxWidth: '100%' },
});
