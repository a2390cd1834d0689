import { type RotaCell, type RotaLine, type Shift, shiftLength } from '@crewlark/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ShiftStatusPill } from '@/components/shifts/ShiftStatusPill';
import { shiftTimes } from '@/components/shifts/wording';
import { ListCard, Meta, Row, Stack, Tappable, Text } from '@/components/ui';
import { joinDetails, useFormat, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useRow } from '@/store';
import { DayHead } from '../grid/DayHead';

export function MyWeek({ line, held }: { line: RotaLine; held: boolean }): ReactNode {
  return (
    <ListCard>
      {line.cells.map((cell, column) => (
        <MyDay key={column} cell={cell} held={held} />
      ))}
    </ListCard>
  );
}

function MyDay({
  cell: { day, shifts, dayOff },
  held,
}: {
  cell: RotaCell;
  held: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap={12} style={styles.day}>
      <View style={styles.date}>
        <DayHead day={day} />
      </View>
      <Stack gap={4} grow>
        {shifts.map((shift) => (
          <MyShift key={shift.id} shift={shift} held={held} />
        ))}
        {dayOff && (
          <Meta
            icon="sunny-outline"
            color={dayOff === 'approved' ? 'green' : 'amber'}
            text={t(dayOff === 'approved' ? 'shifts.week.dayOff' : 'shifts.week.dayOffAsked')}
          />
        )}
        {shifts.length === 0 && !dayOff && (
          <Text variant="caption" color="quiet">
            {t('shifts.week.free')}
          </Text>
        )}
      </Stack>
    </Row>
  );
}

function MyShift({ shift, held }: { shift: Shift; held: boolean }): ReactNode {
  const format = useFormat();
  const nav = useNav();
  const group = useRow('group', shift.groupId);
  return (
    <Tappable {...(held && nav.link('Shift', { id: shift.id }))} style={styles.shift}>
      <Row wrap gap={4} justify="between">
        <Text variant="cardTitle" struck={shift.status === 'declined'}>
          {shiftTimes(format, shift)}
        </Text>
        <ShiftStatusPill shift={shift} />
      </Row>
      <Text variant="caption" color="quiet" lines={2}>
        {joinDetails(format.hours(shiftLength(shift)), group?.name, shift.note)}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: 6 },
  date: { minWidth: 36, marginLeft: -4 },
  shift: { marginHorizontal: -8, paddingHorizontal: 8, paddingVertical: 4, borderRadius: 12 },
});
