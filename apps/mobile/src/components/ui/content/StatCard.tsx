import type { Tone } from '@crewlark/theme';
import type { ReactNode } from 'react';
import type { Press } from '../controls/Tappable';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Row } from './layout';
import { Text } from './Text';

interface Props extends Partial<Press> {
  icon: IconName;
  tone: Tone;
  value: string | number;
  label: string;
}

/** One figure. Several share a `<Row align="stretch">` equally. */
export function StatCard({ icon, tone, value, label, ...press }: Props): ReactNode {
  return (
    <Card {...press} label={`${label}: ${value}`} grow padding={12} gap={4}>
      <Row wrap>
        <IconBadge icon={icon} tone={tone} size="small" />
        <Text variant={String(value).length > 2 ? 'heading' : 'title'}>{value}</Text>
      </Row>
      <Text variant="caption" color="quiet">
        {label}
      </Text>
    </Card>
  );
}
