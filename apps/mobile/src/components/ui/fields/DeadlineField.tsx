import {
  type Day,
  END_OF_DAY,
  type Instant,
  instantAt,
  plusDays,
  type WallTime,
} from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat, useTranslation } from '@/i18n';
import { WhenInput } from '@/platform/WhenInput';
import { Row, Stack } from '../content/layout';
import { ChoiceChips } from '../controls/ChipRow';
import { IconButton } from '../controls/IconButton';
import { Field, type FieldProps } from './Field';

const OTHER_DAY = 'other';

interface Props extends FieldProps {
  value: Instant | null;
  onChange: (value: Instant | null) => void;
  /** Leaves out "No date". */
  required?: boolean;
}

/** A day, the usual ones a tap away, and an optional time, in the workspace's zone. */
export function DeadlineField({ value, onChange, required, ...field }: Props): ReactNode {
  const { t } = useTranslation();
  const { today, timezone, zoneNote, dayOf, timeOf } = useFormat();
  const [pickingDay, setPickingDay] = useState(false);
  const day = value && dayOf(value);
  const time = value && timeOf(value) !== END_OF_DAY ? timeOf(value) : null;

  const usualDays = [
    ...(required ? [] : [{ value: null, label: t('forms.noDay') }]),
    { value: today, label: t('common.today') },
    { value: plusDays(today, 1), label: t('common.tomorrow') },
  ];
  const isOtherDay =
    day !== null && (pickingDay || usualDays.every((usual) => usual.value !== day));

  const change = (nextDay: Day | null, nextTime: WallTime | null): void =>
    onChange(nextDay && instantAt(nextDay, nextTime ?? END_OF_DAY, timezone));

  return (
    <Field {...field} hint={field.hint ?? (time ? zoneNote : undefined)}>
      <ChoiceChips
        label={field.label}
        options={[...usualDays, { value: OTHER_DAY, label: t('forms.otherDay') }]}
        value={isOtherDay ? OTHER_DAY : day}
        onChange={(choice) => {
          setPickingDay(choice === OTHER_DAY);
          change(choice === OTHER_DAY ? (day ?? plusDays(today, 2)) : choice, time);
        }}
      />
      {day !== null && (
        <Row wrap>
          <Stack style={styles.half}>
            <WhenInput
              mode="date"
              label={t('forms.day')}
              value={day}
              onChange={(next) => change(next, time)}
            />
          </Stack>
          <Row gap={0} style={styles.half}>
            <Stack grow>
              <WhenInput
                mode="time"
                label={t('forms.time')}
                value={time}
                onChange={(next) => change(day, next)}
              />
            </Stack>
            {time !== null && (
              <IconButton
                icon="close-circle"
                variant="plain"
                label={t('forms.anyTime')}
                onPress={() => change(day, null)}
              />
            )}
          </Row>
        </Row>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 172 } });
