import {
  compareText,
  limits,
  shiftLength,
  type ShiftTimes,
  type Span,
  spanFault,
} from '@crewlark/core';
import type { ReactNode } from 'react';
import { endsNextDay } from '@/components/shifts/wording';
import { Chip, ChipRow, Field, Row, TimeField } from '@/components/ui';
import { joinDetails, useFormat, useTranslation } from '@/i18n';

interface Props {
  times: ShiftTimes;
  onChange: (times: ShiftTimes) => void;
  usual: ShiftTimes[];
  /** What the times come to, once a day is picked. */
  span: Span | undefined;
}

const keyOf = ({ start, end }: ShiftTimes): string => start + end;

export function TimesFields({ times, onChange, usual, span }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const length = span ? format.duration(shiftLength(span)) : '';
  const fault = span && spanFault(span);
  const errors = {
    ends_before_start: t('shifts.form.sameTimes'),
    shift_too_long: t('shifts.form.tooLong', { length, hours: limits.shiftHours }),
  };
  return (
    <Field
      label={t('shifts.form.usual')}
      hint={joinDetails(
        length,
        span && endsNextDay(format, span) && t('shifts.nextDay'),
        format.zoneNote,
      )}
      error={fault && errors[fault]}
    >
      <ChipRow role="radiogroup" label={t('shifts.form.usual')}>
        {[...usual]
          .sort((a, b) => compareText(keyOf(a), keyOf(b)))
          .map((choice) => (
            <Chip
              key={keyOf(choice)}
              role="radio"
              label={`${format.wallTime(choice.start)}–${format.wallTime(choice.end)}`}
              selected={keyOf(choice) === keyOf(times)}
              onPress={() => onChange(choice)}
            />
          ))}
      </ChipRow>
      <Row gap={12} align="start">
        <TimeField
          grow
          label={t('shifts.form.start')}
          value={times.start}
          onChange={(start) => onChange({ ...times, start })}
        />
        <TimeField
          grow
          label={t('shifts.form.end')}
          value={times.end}
          onChange={(end) => onChange({ ...times, end })}
        />
      </Row>
    </Field>
  );
}
