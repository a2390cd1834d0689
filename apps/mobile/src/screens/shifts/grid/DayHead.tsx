import { type Day, weekdayOf } from '@crewlark/core';
import { brand, radii } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, Text } from '@/components/ui';
import { useFormat } from '@/i18n';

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

const useStyles = makeStyles(() => ({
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
