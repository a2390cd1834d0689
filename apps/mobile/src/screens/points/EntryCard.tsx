import type { PointsEntry } from '@crewlark/core';
import type { ReactNode } from 'react';
import { useMemberNames } from '@/components/people/members';
import { Card, IconBadge, Row, Stack, Text } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';

const badges = {
  on_time: { icon: 'checkmark-circle', tone: 'green' },
  late: { icon: 'time', tone: 'red' },
  no_deadline: { icon: 'checkmark-circle', tone: 'blue' },
  award: { icon: 'star', tone: 'violet' },
  deduction: { icon: 'remove-circle', tone: 'red' },
} as const;

/** One statement entry, with the breakdown of its amount. Links to the task that it paid for. */
export function EntryCard({ entry }: { entry: PointsEntry }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const names = useMemberNames();
  const { amount, bonus, timing, reason, taskId, createdBy } = entry;
  const kind = bonus < 0 ? 'deduction' : entry.kind;
  const unclampedAmount = bonus + timing;
  const hasTaskPoints = entry.kind !== 'award' && bonus > 0;
  const breakdown = [
    hasTaskPoints && t('points.statement.breakdown.task', { bonus: format.signed(bonus) }),
    t(`points.statement.breakdown.${kind}`, {
      timing: format.signed(timing),
      name: names.short(createdBy),
    }),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card padding={12} {...(taskId && nav.link('Task', { id: taskId }))}>
      <Row gap={12}>
        <IconBadge {...badges[kind]} />
        <Stack gap={0} grow>
          <Text variant="label">{reason}</Text>
          <Text variant="caption" color="quiet">
            {breakdown}
          </Text>
          {amount !== unclampedAmount && (
            <Text variant="caption" color="quiet">
              {t('points.statement.clamped', { amount: format.signed(unclampedAmount) })}
            </Text>
          )}
        </Stack>
        <Text variant="section" color={unclampedAmount < 0 ? 'red' : 'violet'}>
          {format.signed(amount)}
        </Text>
      </Row>
    </Card>
  );
}
