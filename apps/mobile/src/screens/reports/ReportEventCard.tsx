import type { ReportEvent, ReportOutcome } from '@crewlark/core';
import { memo, type ReactNode } from 'react';
import { MemberAvatar } from '@/components/people/MemberAvatar';
import { useMemberNames } from '@/components/people/members';
import { Card, Pill, Row, Stack, Text, type Tone } from '@/components/ui';
import { useFormat, useNow, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';

const outcomeTones: Record<ReportOutcome, Tone> = {
  onTime: 'green',
  noDeadline: 'blue',
  late: 'amber',
  overdue: 'red',
  rejected: 'red',
};

/** Renders from `event` alone, because an old task is not in the local store. */
export const ReportEventCard = memo(function ReportEventCard({
  event,
}: {
  event: ReportEvent;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const now = useNow();
  const names = useMemberNames();

  function formatTiming({ outcome, at, deadline }: ReportEvent): string {
    if (outcome === 'overdue') return format.late(at, now);
    return outcome === 'late' && deadline ? format.late(deadline, at) : format.time(at);
  }

  return (
    <Card {...nav.link('Task', { id: event.taskId })} padding={12}>
      <Row gap={12} align="start">
        <MemberAvatar memberId={event.memberId} />
        <Stack gap={2} grow>
          <Text variant="cardTitle" lines={2}>
            {event.title}
          </Text>
          <Row wrap gap={4} justify="between">
            <Text variant="caption" color="quiet">
              {`${names.short(event.memberId)} · ${formatTiming(event)}`}
            </Text>
            <Pill
              label={t(`reports.outcomes.${event.outcome}`)}
              tone={outcomeTones[event.outcome]}
            />
          </Row>
          {!!event.comment && <Text lines={2}>{event.comment}</Text>}
        </Stack>
      </Row>
    </Card>
  );
});
