import { type RotaCell, type RotaLine, type Shift, shiftStatusAt } from '@crewlark/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MemberAvatar } from '@/components/people/MemberAvatar';
import { endsNextDay, shiftWhen } from '@/components/shifts/wording';
import { Text } from '@/components/ui';
import { useFormat, useNow, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { EmptyCell, ShiftCell } from './cells';
import { type Density, nameColumn } from './density';

interface Props {
  line: RotaLine;
  name: string;
  /** For the shifts that are made from its empty cells. */
  groupId: string | undefined;
  density: Density;
  opens: boolean;
  plans: boolean;
}

export const GridLine = memo(function GridLine(props: Props): ReactNode {
  const { line, name, groupId, density, opens, plans } = props;
  const { memberId } = line;
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const now = useNow();

  function shiftCell(shift: Shift, place: number): ReactNode {
    const status = shiftStatusAt(shift, now);
    const statusWord = t(`shifts.status.${status}`);
    return (
      <ShiftCell
        key={place}
        {...(opens && nav.link('Shift', { id: shift.id }))}
        label={`${name}, ${shiftWhen(format, shift)}, ${statusWord}`}
        start={format.shortTime(shift.startAt)}
        end={format.shortTime(shift.endAt)}
        overnight={endsNextDay(format, shift)}
        status={status}
        statusWord={statusWord}
        density={density}
      />
    );
  }

  function emptyCell({ day, dayOff, shifts }: RotaCell): ReactNode {
    const adds = plans && shifts.length === 0;
    const long =
      dayOff && t(dayOff === 'approved' ? 'shifts.week.dayOff' : 'shifts.week.dayOffAsked');
    const short = dayOff && t(dayOff === 'approved' ? 'shifts.week.off' : 'shifts.week.offAsked');
    const label = t('shifts.week.add', { name, day: format.day(day) });
    return (
      <EmptyCell
        onPress={
          adds ? () => nav.open('ShiftForm', { memberId, day, draft: { groupId } }) : undefined
        }
        label={long ? `${long}. ${label}` : label}
        dayOff={dayOff}
        word={density === 'roomy' ? long : short}
        alone={shifts.length === 0}
      />
    );
  }

  return (
    <View style={[styles.line, density === 'roomy' && styles.roomyLine]}>
      <Person memberId={memberId} name={name} hours={format.hours(line.worked)} density={density} />
      {line.cells.map((cell, column) => (
        <View key={column} style={styles.cell}>
          {cell.shifts.map(shiftCell)}
          {(cell.shifts.length === 0 || cell.dayOff) && emptyCell(cell)}
        </View>
      ))}
    </View>
  );
});

type PersonProps = Pick<Props, 'name' | 'density'> & { memberId: string; hours: string };

const Person = memo(function Person({ memberId, name, hours, density }: PersonProps): ReactNode {
  const isExpanded = density === 'roomy';
  const align = isExpanded ? undefined : 'center';
  // Members who share a first name are shown in full, and only the surname tells them apart.
  const nameLineCount = name.includes(' ') ? 2 : 1;
  return (
    <View style={[nameColumn[density], styles.person, isExpanded && styles.expandedPerson]}>
      <MemberAvatar memberId={memberId} size={isExpanded ? 'medium' : 'small'} />
      <View style={styles.labels}>
        <Text
          variant={isExpanded ? 'label' : 'micro'}
          weight="semibold"
          align={align}
          lines={nameLineCount}
        >
          {name}
        </Text>
        <Text
          variant={isExpanded ? 'caption' : 'micro'}
          weight="regular"
          color="quiet"
          align={align}
          lines={1}
        >
          {hours}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 2, minHeight: 64 },
  roomyLine: { gap: 4, minHeight: 68 },
  cell: { flex: 1, gap: 2 },
  person: { alignItems: 'center', justifyContent: 'center' },
  expandedPerson: { flexDirection: 'row', justifyContent: 'flex-start', gap: 10 },
  labels: { flexShrink: 1, maxWidth: '100%' },
});
