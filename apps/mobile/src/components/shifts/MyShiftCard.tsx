import { currentOrNextShift, DAY, type Shift, shiftLength, timeBetween } from '@crewlark/core';
import { type ReactNode, useMemo } from 'react';
import { GradientCard, Icon, Pill, ProgressBar, Row, Stack, Text } from '@/components/ui';
import { joinDetails, useFormat, useNow, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useAll, useMay, useMe, useRow } from '@/store';
import { shiftTimes } from './wording';

/** The shift that the user is working, or else their next one. */
export function MyShiftCard(): ReactNode {
  const shifts = useAll('shift');
  const { id } = useMe();
  const now = useNow();
  const shift = useMemo(() => currentOrNextShift(shifts, id, now), [shifts, id, now]);
  return shift ? <ShiftAhead shift={shift} /> : <NoShift />;
}

function ShiftAhead({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const now = useNow();
  const group = useRow('group', shift.groupId);
  const wait = timeBetween(now, shift.startAt);
  const underWay = wait <= 0;

  function remark(): string {
    if (underWay) return format.left(shift.endAt, now);
    if (shift.status === 'planned') return t('shifts.mine.toConfirm');
    if (shift.status === 'confirmed' && wait < DAY) {
      return t('shifts.mine.startsIn', { duration: format.duration(wait) });
    }
    return t(`shifts.status.${shift.status}`);
  }

  return (
    <GradientCard {...nav.link('Shift', { id: shift.id })}>
      <Stack gap={0}>
        <Text variant="caption" weight="medium" color="onFill" lines={1}>
          {underWay
            ? joinDetails(t('shifts.mine.onShift'), group?.name)
            : joinDetails(
                t('shifts.mine.next'),
                format.day(format.dayOf(shift.startAt)),
                group?.name,
              )}
        </Text>
        <Row wrap gap={4} justify="between">
          <Text variant="title" color="onFill">
            {underWay ? format.timeRange(shift.startAt, shift.endAt) : shiftTimes(format, shift)}
          </Text>
          <Pill tone="onFill" label={remark()} />
        </Row>
      </Stack>
      {underWay && (
        <ProgressBar
          variant="onFill"
          label={t('shifts.mine.progress')}
          value={-wait / shiftLength(shift)}
        />
      )}
    </GradientCard>
  );
}

function NoShift(): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const now = useNow();
  const hasUpcomingShifts = useAll('shift').some(({ endAt }) => endAt > now);
  const needsPlanning = useMay('shift.manage') && !hasUpcomingShifts;
  return (
    <GradientCard {...nav.link('Shifts')}>
      <Row gap={12}>
        <Stack gap={0} grow>
          <Text variant="heading" color="onFill">
            {t(needsPlanning ? 'shifts.mine.nonePlanned' : 'shifts.mine.none')}
          </Text>
          <Text variant="caption" weight="medium" color="onFill">
            {t(needsPlanning ? 'shifts.mine.nonePlannedHint' : 'shifts.mine.noneHint')}
          </Text>
        </Stack>
        <Icon name="calendar" size={28} color="onFill" />
      </Row>
    </GradientCard>
  );
}
