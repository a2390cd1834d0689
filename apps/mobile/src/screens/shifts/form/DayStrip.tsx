import { type Day, plusDays, weekdayOf, weekOf, weekStartOf } from '@crewlark/core';
import { brand, radii } from '@crewlark/theme';
import { type ReactNode, useState } from 'react';
import { Field, makeStyles, Row, Tappable, Text, toggled } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { WeekArrow } from '../week/WeekSwitcher';

interface Props {
  days: Day[];
  onChange: (days: Day[]) => void;
  /** A day of the week to show first. */
  week: Day;
  single: boolean;
  invalid: boolean;
}

/** One week's days to pick from. The picks move with the week, so none is ever out of sight. */
export function DayStrip({ days, onChange, week, single, invalid }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const [first, setFirst] = useState(weekStartOf(week, format.weekStartsOn));
  const label = t(single ? 'shifts.form.day' : 'shifts.form.days');

  function step(weeks: number): void {
    setFirst(plusDays(first, weeks * 7));
    onChange(days.map((day) => plusDays(day, weeks * 7)));
  }

  return (
    <Field
      label={label}
      hint={single ? undefined : t('shifts.form.daysHint')}
      error={invalid ? t('shifts.form.pickDay') : undefined}
      note={
        <Row gap={0} style={styles.weeks}>
          <WeekArrow plain weeks={-1} onStep={step} />
          <Text variant="label" align="center">
            {format.dayRange(first, plusDays(first, 6))}
          </Text>
          <WeekArrow plain weeks={1} onStep={step} />
        </Row>
      }
    >
      <Row gap={4} role={single ? 'radiogroup' : 'group'} aria-label={label}>
        {weekOf(first, format.weekStartsOn).map((day, column) => {
          const active = days.includes(day);
          const rest = day === format.today ? 'blue' : 'text';
          return (
            <Tappable
              key={column}
              role={single ? 'radio' : 'checkbox'}
              label={format.date(day)}
              active={active}
              onPress={() => onChange(single ? [day] : toggled(days, day))}
              style={[styles.day, active && styles.active]}
            >
              <Text variant="micro" color={active ? 'onFill' : 'quiet'} lines={1}>
                {format.weekday(weekdayOf(day))}
              </Text>
              <Text variant="section" color={active ? 'onFill' : rest}>
                {Number(day.slice(8))}
              </Text>
            </Tappable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = makeStyles((colors) => ({
  weeks: { flexShrink: 1, marginVertical: -4, marginRight: -8 },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 8,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  active: { borderColor: brand.fill, backgroundColor: brand.fill },
}));
