import { daysBetween, type Shift, weekdayOf } from '@crewlark/core';
import { memo, type ReactNode } from 'react';
import { Card, Icon, IconBadge, Row, Stack, Text } from '@/components/ui';
import { type Format, useFormat, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useCoverReason, useShiftsToCover } from './cover';
import { dotted } from './wording';

const MOST_NAMED = 2;

function briefDay(format: Format, { startAt }: Shift): string {
  const day = format.dayOf(startAt);
  const ahead = daysBetween(format.today, day);
  if (ahead <= 0) return format.day(day);
  return ahead < 7 ? format.weekday(weekdayOf(day)) : format.shortDate(day);
}

/** Draws nothing while every shift is covered. */
export const NeedsCoverCard = memo(function NeedsCoverCard(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const reasonOf = useCoverReason();
  const shifts = useShiftsToCover();
  if (shifts.length === 0) return null;

  const named = shifts
    .slice(0, MOST_NAMED)
    .map((shift) => `${briefDay(format, shift)}: ${reasonOf(shift)}`);
  const others = shifts.length - named.length;
  return (
    <Card {...nav.link('Cover')} padding={12}>
      <Row gap={12}>
        <IconBadge icon="swap-horizontal" tone="amber" />
        <Stack gap={0} grow>
          <Text weight="semibold">{t('shifts.cover.count', { count: shifts.length })}</Text>
          <Text variant="caption" color="quiet" lines={2}>
            {dotted(...named, others > 0 && t('shifts.cover.more', { count: others }))}
          </Text>
        </Stack>
        <Icon name="chevron-forward" size={18} color="quiet" />
      </Row>
    </Card>
  );
});
