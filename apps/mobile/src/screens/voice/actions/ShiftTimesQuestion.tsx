import { type Day, shiftSpan, type Span } from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DayField, Row, TimeField } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';

interface Props {
  /** Used if `initialSpan` has no start. */
  initialDay?: Day;
  initialSpan: Partial<Span>;
  /** Called only when the day, the start and the end are all set. */
  onChange: (span: Span) => void;
}

export function ShiftTimesQuestion({ initialDay, initialSpan, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { timezone, dayOf, timeOf } = useFormat();
  const { startAt, endAt } = initialSpan;
  const [entry, setEntry] = useState({
    day: startAt ? dayOf(startAt) : (initialDay ?? null),
    start: startAt ? timeOf(startAt) : null,
    end: endAt ? timeOf(endAt) : null,
  });

  function updateEntry(patch: Partial<typeof entry>): void {
    const { day, start, end } = { ...entry, ...patch };
    setEntry({ day, start, end });
    if (day && start && end) onChange(shiftSpan(day, { start, end }, timezone));
  }

  return (
    <>
      <DayField
        label={t('voice.questions.day')}
        value={entry.day}
        onChange={(day) => updateEntry({ day })}
      />
      <Row wrap align="start">
        {(['start', 'end'] as const).map((name) => (
          <View key={name} style={styles.time}>
            <TimeField
              label={t(`voice.questions.${name}`)}
              value={entry[name]}
              onChange={(time) => updateEntry({ [name]: time })}
            />
          </View>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ time: { flexGrow: 1, flexBasis: 145 } });
