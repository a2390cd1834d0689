import type { ReactNode } from 'react';
import { MyShiftCard } from '@/components/shifts/MyShiftCard';
import { NeedsCoverCard } from '@/components/shifts/NeedsCoverCard';
import { Row, Stack } from '@/components/ui';
import { Counts } from './Counts';
import { GettingStarted } from './GettingStarted';
import { NeedsAttention } from './NeedsAttention';
import { NewWorkButtons } from './NewWorkButtons';
import { NextShifts } from './NextShifts';
import { MyTasks, TasksToTake } from './taskSections';
import { TeamNow } from './TeamNow';

interface LayoutProps {
  hasTwoColumns: boolean;
}

function TwoColumnLayout({ left, right }: { left: ReactNode; right: ReactNode }): ReactNode {
  return (
    <>
      <Row gap={24} align="stretch">
        <Stack grow>
          <MyShiftCard />
        </Stack>
        <Counts grow />
      </Row>
      <Row gap={24} align="start">
        <Stack grow>{left}</Stack>
        <Stack grow>{right}</Stack>
      </Row>
    </>
  );
}

export function ManagerLayout({ hasTwoColumns }: LayoutProps): ReactNode {
  if (hasTwoColumns) {
    return (
      <TwoColumnLayout
        left={
          <>
            <GettingStarted />
            <NeedsAttention maxRowCount={5} showEmptyState />
            <TeamNow maxRowCount={6} />
          </>
        }
        right={
          <>
            <MyTasks maxCardCount={4} />
            <TasksToTake maxCardCount={2} />
            <NextShifts />
          </>
        }
      />
    );
  }
  return (
    <>
      <MyShiftCard />
      <Counts />
      <NewWorkButtons />
      <GettingStarted />
      {/* Few rows each, so that both sections start on a phone's first screen. */}
      <NeedsAttention maxRowCount={3} />
      <TeamNow maxRowCount={4} />
      <MyTasks maxCardCount={3} />
      <TasksToTake maxCardCount={2} />
    </>
  );
}

export function EmployeeLayout({ hasTwoColumns }: LayoutProps): ReactNode {
  const secondarySections = (
    <>
      <TasksToTake maxCardCount={3} />
      <NextShifts />
      <NeedsCoverCard />
    </>
  );
  if (hasTwoColumns)
    return <TwoColumnLayout left={<MyTasks maxCardCount={6} />} right={secondarySections} />;
  return (
    <>
      <MyShiftCard />
      <Counts />
      <MyTasks maxCardCount={6} />
      {secondarySections}
    </>
  );
}
