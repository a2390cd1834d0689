import { type Day, type MemberDay, plusDays } from '@crewlark/core';
import { type ReactNode, useMemo } from 'react';
import { useColumnCount } from '@/components/monitoring/useColumnCount';
import { useTeamDay } from '@/components/monitoring/useTeamDay';
import { ChoiceChips, List, Row, Screen, Stack } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation';
import { DaySummary } from './DaySummary';
import { MemberDayCard } from './MemberDayCard';
import { UnassignedCard } from './UnassignedCard';

/** The selectable days, relative to today. */
const DAY_OFFSETS = [-1, 0, 1, 2, 3, 4, 5, 6];

interface GridRow {
  id: string;
  /** One entry per column. The last row is padded with undefined. */
  cells: (MemberDay | undefined)[];
}

function splitIntoRows(memberDays: MemberDay[], columnCount: number): GridRow[] {
  const rowCount = Math.ceil(memberDays.length / columnCount);
  return Array.from({ length: rowCount }, (_, rowIndex) => ({
    id: String(rowIndex),
    cells: Array.from(
      { length: columnCount },
      (_, columnIndex) => memberDays[rowIndex * columnCount + columnIndex],
    ),
  }));
}

export function BoardScreen({ params, setParams }: ScreenProps<'Board'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const days = DAY_OFFSETS.map((offset) => plusDays(format.today, offset));
  const selectedDay = days.find((day) => day === params.day) ?? format.today;
  const teamDay = useTeamDay(selectedDay);
  const columnCount = useColumnCount();
  const rows = useMemo(() => splitIntoRows(teamDay.people, columnCount), [teamDay, columnCount]);

  // Today is left out of the URL, so that a board left open moves on at midnight.
  const selectDay = (day: Day): void => setParams({ day: day === format.today ? undefined : day });

  const renderRow = ({ cells }: GridRow): ReactNode => (
    <Row gap={12} align="start">
      {cells.map((memberDay, columnIndex) => (
        <Stack key={columnIndex} grow>
          {memberDay && (
            <MemberDayCard
              key={`${memberDay.memberId} ${selectedDay}`}
              memberDay={memberDay}
              day={selectedDay}
            />
          )}
        </Stack>
      ))}
    </Row>
  );

  return (
    <Screen
      title={t('nav.titles.Board')}
      body="list"
      width="full"
      toolbar={
        <ChoiceChips
          scroll
          label={t('today.board.day')}
          options={days.map((day) => ({ value: day, label: format.day(day) }))}
          value={selectedDay}
          onChange={selectDay}
        />
      }
    >
      <List
        items={rows}
        renderItem={renderRow}
        subject={selectedDay}
        header={
          <>
            <DaySummary teamDay={teamDay} />
            {teamDay.unassigned.length > 0 && <UnassignedCard tasks={teamDay.unassigned} />}
          </>
        }
        empty={null}
      />
    </Screen>
  );
}
