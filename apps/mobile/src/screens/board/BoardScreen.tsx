import { type Day, plusDays } from '@crewlark/core';
import type { ReactNode } from 'react';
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

/** Distributes `cards` round-robin, so that a card keeps its column when its height changes. */
function CardColumns({
  cards,
  columnCount,
}: {
  cards: ReactNode[];
  columnCount: number;
}): ReactNode {
  return (
    <Row gap={12} align="start">
      {Array.from({ length: columnCount }, (_, columnIndex) => (
        <Stack key={columnIndex} grow>
          {cards.filter((_, cardIndex) => cardIndex % columnCount === columnIndex)}
        </Stack>
      ))}
    </Row>
  );
}

export function BoardScreen({ params, setParams }: ScreenProps<'Board'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const columnCount = useColumnCount();
  const days = DAY_OFFSETS.map((offset) => plusDays(format.today, offset));
  const selectedDay = days.find((day) => day === params.day) ?? format.today;
  const teamDay = useTeamDay(selectedDay);

  // Today is omitted from the URL, so that an open board switches days at midnight.
  const selectDay = (day: Day): void => setParams({ day: day === format.today ? undefined : day });

  const summary = <DaySummary teamDay={teamDay} />;
  const items = teamDay.people.map((memberDay) => ({
    id: memberDay.memberId,
    card: <MemberDayCard key={memberDay.memberId} memberDay={memberDay} day={selectedDay} />,
  }));
  if (teamDay.unassigned.length > 0) {
    const id = 'unassigned';
    items.unshift({ id, card: <UnassignedCard key={id} tasks={teamDay.unassigned} /> });
  }

  return (
    <Screen
      title={t('nav.titles.Board')}
      body={columnCount === 1 ? 'list' : 'scroll'}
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
      {columnCount === 1 ? (
        <List
          items={items}
          renderItem={({ card }) => card}
          subject={selectedDay}
          header={summary}
          empty={null}
        />
      ) : (
        <>
          {summary}
          <CardColumns cards={items.map(({ card }) => card)} columnCount={columnCount} />
        </>
      )}
    </Screen>
  );
}
