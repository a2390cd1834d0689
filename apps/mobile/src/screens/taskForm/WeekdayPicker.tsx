import { type Weekday, weekdayOf, weekOf } from '@crewlark/core';
import { brand, measures, radii } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { makeStyles, Row, Tappable, Text, toggled } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';

interface Props {
  /** The selected weekdays, 0 being Sunday. */
  values: readonly Weekday[];
  onChange: (values: Weekday[]) => void;
}

/** Seven toggles in one row, starting on the workspace's first day of the week. */
export function WeekdayPicker({ values, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const weekdays = weekOf(format.today, format.weekStartsOn).map(weekdayOf);
  return (
    <Row gap={4} role="group" aria-label={t('taskForm.repeat.days')} style={styles.row}>
      {weekdays.map((weekday) => {
        const isSelected = values.includes(weekday);
        return (
          <Tappable
            key={weekday}
            role="checkbox"
            active={isSelected}
            onPress={() => onChange(toggled(values, weekday))}
            style={[styles.day, isSelected && styles.selected]}
          >
            <Text
              variant="caption"
              weight="medium"
              color={isSelected ? 'onFill' : 'text'}
              lines={1}
            >
              {format.weekday(weekday)}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { paddingTop: 4, paddingBottom: 8 },
  day: {
    flex: 1,
    minHeight: measures.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: brand.fill, borderColor: brand.fill },
}));
