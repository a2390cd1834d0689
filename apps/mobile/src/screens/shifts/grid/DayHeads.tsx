import { type Day, weekdayOf } from '@crewlark/core';
import { brand, radii } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import { nameColumn, useDensity } from './density';

export function DayHead({ day }: { day: Day }): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const isToday = day === format.today;
  return (
    <View accessible role="img" aria-label={format.day(day)} style={styles.head}>
      <Text variant="micro" color={isToday ? 'blue' : 'quiet'} lines={1}>
        {format.weekday(weekdayOf(day))}
      </Text>
      <View style={[styles.date, isToday && styles.today]}>
        <Text weight="semibold" color={isToday ? 'onFill' : 'text'}>
          {Number(day.slice(8))}
        </Text>
      </View>
    </View>
  );
}

/** The top of the grid's card. */
export function DayHeads({ days }: { days: Day[] }): ReactNode {
  const styles = useStyles();
  const density = useDensity();
  return (
    <View style={[styles.heads, density === 'roomy' && styles.roomy]}>
      <View style={nameColumn[density]} />
      {days.map((day, column) => (
        <View key={column} style={styles.column}>
          <DayHead day={day} />
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  heads: {
    flexDirection: 'row',
    gap: 2,
    paddingTop: 10,
    paddingBottom: 4,
    paddingHorizontal: 4,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
  },
  roomy: { gap: 4, paddingHorizontal: 16 },
  column: { flex: 1 },
  head: { alignItems: 'center' },
  date: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  today: { backgroundColor: brand.fill },
}));
