import { dayOffOn, type Shift, shiftLength } from '@crewlark/core';
import type { ReactNode } from 'react';
import { MemberAvatar } from '@/components/people/MemberAvatar';
import { useMemberNames } from '@/components/people/members';
import { ShiftStatusPill } from '@/components/shifts/ShiftStatusPill';
import { endsNextDay } from '@/components/shifts/wording';
import { Card, Divider, Meta, Row, Stack, Text } from '@/components/ui';
import { joinDetails, useFormat, useTranslation } from '@/i18n';
import { useRow, useRows } from '@/store';

export function ShiftFacts({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useMemberNames();
  const group = useRow('group', shift.groupId);
  const day = format.dayOf(shift.startAt);
  const dayOff = useRows((rows) => dayOffOn(rows, shift.memberId, day));
  return (
    <Card>
      <Row gap={12}>
        <MemberAvatar memberId={shift.memberId} />
        <Text variant="cardTitle" grow>
          {names.full(shift.memberId)}
        </Text>
      </Row>
      <Stack gap={0}>
        <Text color="quiet">{joinDetails(...new Set([format.day(day), format.date(day)]))}</Text>
        <Text variant="title" level={2}>
          {format.timeRange(shift.startAt, shift.endAt)}
        </Text>
      </Stack>
      <Row wrap gap={12}>
        <ShiftStatusPill shift={shift} />
        <Meta icon="time-outline" text={format.duration(shiftLength(shift))} />
        {endsNextDay(format, shift) && <Meta icon="moon-outline" text={t('shifts.nextDay')} />}
        {group && <Meta icon="albums-outline" text={group.name} />}
        {dayOff && <Meta icon="sunny-outline" color="amber" text={t('shifts.detail.onDayOff')} />}
        {!!format.zoneNote && <Meta icon="globe-outline" text={format.zoneNote} />}
      </Row>
      {!!shift.note && (
        <>
          <Divider />
          <Text selectable>{shift.note}</Text>
        </>
      )}
    </Card>
  );
}
