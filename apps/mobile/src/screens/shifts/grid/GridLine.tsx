import { type RotaCell, type RotaLine, type Shift, shiftStatusAt } from '@crewlark/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { endsNextDay, shiftWhen } from '@/components/shifts/wording';
import { useFormat, useNow, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { EmptyCell, ShiftCell } from './cells';
import type { Density } from './density';
import { MemberLabel } from './MemberLabel';

interface Props {
  line: RotaLine;
  name: string;
  fullName: string;
  /** For the shifts that are made from its empty cells. */
  groupId: string | undefined;
  density: Density;
  canOpen: boolean;
  canPlan: boolean;
}

export const GridLine = memo(function GridLine(props: Props): ReactNode {
  const { line, name, fullName, groupId, density, canOpen, canPlan } = props;
  const { memberId } = line;
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const now = useNow();
  const isExpanded = density === 'roomy';

  function renderShiftCell(shift: Shift, index: number): ReactNode {
    const status = shiftStatusAt(shift, now);
    const statusWord = t(`shifts.status.${status}`);
    return (
      <ShiftCell
        key={index}
        {...(canOpen && nav.link('Shift', { id: shift.id }))}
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

  function renderEmptyCell({ day, dayOff, shifts }: RotaCell): ReactNode {
    const canAdd = canPlan && shifts.length === 0;
    const longLabel =
      dayOff && t(dayOff === 'approved' ? 'shifts.week.dayOff' : 'shifts.week.dayOffAsked');
    const shortLabel =
      dayOff && t(dayOff === 'approved' ? 'shifts.week.off' : 'shifts.week.offAsked');
    const label = t('shifts.week.add', { name, day: format.day(day) });
    return (
      <EmptyCell
        onPress={
          canAdd ? () => nav.open('ShiftForm', { memberId, day, draft: { groupId } }) : undefined
        }
        label={longLabel ? `${longLabel}. ${label}` : label}
        dayOff={dayOff}
        word={isExpanded ? longLabel : shortLabel}
        alone={shifts.length === 0}
      />
    );
  }

  return (
    <View style={isExpanded ? styles.expandedLine : styles.line}>
      <MemberLabel
        memberId={memberId}
        name={fullName}
        hours={format.hours(line.worked)}
        isExpanded={isExpanded}
      />
      <View style={[styles.cells, isExpanded && styles.expandedCells]}>
        {line.cells.map((cell, columnIndex) => (
          <View key={columnIndex} style={styles.cell}>
            {cell.shifts.map(renderShiftCell)}
            {(cell.shifts.length === 0 || cell.dayOff) && renderEmptyCell(cell)}
          </View>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  line: { gap: 2 },
  expandedLine: { flexDirection: 'row', gap: 4, minHeight: 68 },
  cells: { flexDirection: 'row', gap: 3 },
  expandedCells: { flex: 1, gap: 4 },
  cell: { flex: 1, gap: 2 },
});
