import type { ReactNode } from 'react';
import {
  Card,
  Icon,
  IconBadge,
  type IconName,
  type Press,
  Row,
  Stack,
  Text,
  type Tone,
} from '@/components/ui';

export interface Prompt extends Press {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
}

/** A link to shifts that need the user's action. */
export function PromptCard({ icon, tone, title, subtitle, ...press }: Prompt): ReactNode {
  return (
    <Card {...press} padding={12}>
      <Row gap={12}>
        <IconBadge icon={icon} tone={tone} />
        <Stack gap={0} grow>
          <Text weight="semibold">{title}</Text>
          <Text variant="caption" color="quiet" lines={2}>
            {subtitle}
          </Text>
        </Stack>
        <Icon name="chevron-forward" size={18} color="quiet" />
      </Row>
    </Card>
  );
}
