import { type Day, getAvailability, weekdayOf } from '@crewlark/core';
import { brand, radii } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, makeStyles, Tappable, Text } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { useRows } from '@/store';

const ICON_SIZE = 12;

const markers = {
  working: { icon: 'time', color: 'blue', textKey: 'shifts.form.hasShift' },
  dayOff: { icon: 'sunny', color: 'amber', textKey: 'shifts.week.dayOff' },
  free: undefined,
} as const;

interface Props {
  day: Day;
  memberId: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

/** A selectable day, marked if the member already has a shift or a day off on it. */
export function DayOption({ day, memberId, role, isSelected, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const availability = useRows((rows) =>
    getAvailability(rows, { memberId, day, zone: format.timezone }),
  );
  const marker = markers[availability];
  const dateColor = day === format.today ? 'blue' : 'text';

  return (
    <Tappable
      role={role}
      label={marker ? `${format.date(day)}, ${t(marker.textKey)}` : format.date(day)}
      active={isSelected}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selected]}
    >
      <Text variant="micro" color={isSelected ? 'onFill' : 'quiet'} lines={1}>
        {format.weekday(weekdayOf(day))}
      </Text>
      <Text variant="section" color={isSelected ? 'onFill' : dateColor}>
        {Number(day.slice(8))}
      </Text>
      <View style={styles.marker}>
        {marker && (
          <Icon name={marker.icon} size={ICON_SIZE} color={isSelected ? 'onFill' : marker.color} />
        )}
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  day: {
    flex: 1,
    alignItems: 'center',
    paddingTop: 10,
    paddingBottom: 3,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  selected: { borderColor: brand.fill, backgroundColor: brand.fill },
  marker: { height: ICON_SIZE, marginTop: -3 },
}));
