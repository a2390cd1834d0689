import { type Day, plusDays, weekOf, weekStartOf } from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Field, Row, Text, toggled } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { WeekArrow } from '../week/WeekSwitcher';
import { DayOption } from './DayOption';

interface Props {
  days: Day[];
  onChange: (days: Day[]) => void;
  memberId: string;
  /** Any day of the week to show initially. */
  week: Day;
  single: boolean;
  invalid: boolean;
}

/** Selects days of one week. Changing the week moves `days` with it, so all stay visible. */
export function DayStrip({ days, onChange, memberId, week, single, invalid }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [weekStart, setWeekStart] = useState(weekStartOf(week, format.weekStartsOn));
  const label = t(single ? 'shifts.form.day' : 'shifts.form.days');

  function changeWeek(weekOffset: number): void {
    setWeekStart(plusDays(weekStart, weekOffset * 7));
    onChange(days.map((day) => plusDays(day, weekOffset * 7)));
  }

  return (
    <Field
      label={label}
      hint={single ? undefined : t('shifts.form.daysHint')}
      error={invalid ? t('shifts.form.pickDay') : undefined}
      note={
        <Row gap={0} style={styles.weekSwitcher}>
          <WeekArrow plain weeks={-1} onStep={changeWeek} />
          <Text variant="label" align="center">
            {format.dayRange(weekStart, plusDays(weekStart, 6))}
          </Text>
          <WeekArrow plain weeks={1} onStep={changeWeek} />
        </Row>
      }
    >
      <Row gap={4} role={single ? 'radiogroup' : 'group'} aria-label={label}>
        {weekOf(weekStart, format.weekStartsOn).map((day, index) => (
          <DayOption
            key={index}
            day={day}
            memberId={memberId}
            role={single ? 'radio' : 'checkbox'}
            isSelected={days.includes(day)}
            onPress={() => onChange(single ? [day] : toggled(days, day))}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  weekSwitcher: { flexShrink: 1, marginVertical: -4, marginRight: -8 },
});
