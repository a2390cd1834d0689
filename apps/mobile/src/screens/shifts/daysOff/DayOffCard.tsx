import { type DayOff, daysBetween, deleteRow, editRow, shiftsOnDaysOff } from '@crewlark/core';
import type { ReactNode } from 'react';
import { useCommit } from '@/components/changes/useCommit';
import { MemberAvatar } from '@/components/people/MemberAvatar';
import { useMemberNames } from '@/components/people/members';
import { ShiftRow } from '@/components/shifts/ShiftRow';
import { Button, Card, Meta, Pill, Row, Stack, Text, useConfirm } from '@/components/ui';
import { joinDetails, useFormat, useNow, useTranslation } from '@/i18n';
import { useAll, useMay } from '@/store';

const MOST_SHIFTS = 3;
const tones = { requested: 'amber', approved: 'green', declined: 'red' } as const;

export function DayOffCard({ dayOff }: { dayOff: DayOff }): ReactNode {
  const { memberId, startDay, endDay, note, status } = dayOff;
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const names = useMemberNames();
  const plans = useMay('shift.manage');
  const shifts = useAll('shift');
  const stands = status !== 'declined' && endDay >= format.today;
  const clashes = stands ? shiftsOnDaysOff(shifts, dayOff, { zone: format.timezone, now }) : [];
  const length = t('format.days', { count: daysBetween(startDay, endDay) + 1 });
  return (
    <Card>
      <Row gap={12}>
        {plans && <MemberAvatar memberId={memberId} />}
        <Stack gap={0} grow>
          <Row wrap gap={4} justify="between">
            <Text variant="cardTitle">{format.dayRange(startDay, endDay)}</Text>
            <Pill label={t(`shifts.daysOff.status.${status}`)} tone={tones[status]} />
          </Row>
          <Text variant="caption" color="quiet">
            {joinDetails(plans && names.full(memberId), length)}
          </Text>
        </Stack>
      </Row>
      {!!note && <Text>{note}</Text>}
      {clashes.length > 0 && (
        <Stack gap={0}>
          <Meta
            icon="warning-outline"
            color="amber"
            text={t('shifts.daysOff.clashes', { count: clashes.length })}
          />
          {clashes.slice(0, MOST_SHIFTS).map(({ id }) => (
            <ShiftRow key={id} shiftId={id} />
          ))}
        </Stack>
      )}
      {stands &&
        (plans && status === 'requested' ? (
          <Answers id={dayOff.id} />
        ) : (
          <CancelButton dayOff={dayOff} />
        ))}
    </Card>
  );
}

function Answers({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const commit = useCommit();
  function answerRequest(status: 'approved' | 'declined'): void {
    commit(editRow('dayOff', id, { status }), {
      done: t(`shifts.daysOff.answered.${status}`),
      undoable: true,
    });
  }
  return (
    <Row wrap>
      <Button
        grow
        size="small"
        variant="danger"
        label={t('shifts.daysOff.decline')}
        onPress={() => answerRequest('declined')}
      />
      <Button
        grow
        size="small"
        label={t('shifts.daysOff.approve')}
        onPress={() => answerRequest('approved')}
      />
    </Row>
  );
}

function CancelButton({ dayOff: { id, startDay, endDay } }: { dayOff: DayOff }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const commit = useCommit();
  const confirm = useConfirm();
  async function remove(): Promise<void> {
    const sure = await confirm({
      danger: true,
      title: t('shifts.daysOff.removeTitle'),
      message: format.dayRange(startDay, endDay),
      confirmLabel: t('shifts.daysOff.remove'),
      cancelLabel: t('shifts.daysOff.keep'),
    });
    if (sure) commit(deleteRow('dayOff', id), { done: t('shifts.daysOff.removed') });
  }
  return (
    <Button size="small" variant="secondary" label={t('shifts.daysOff.remove')} onPress={remove} />
  );
}
