import type { ReactNode } from 'react';
import { MyShiftCard } from '@/components/shifts/MyShiftCard';
import { NeedsCoverCard } from '@/components/shifts/NeedsCoverCard';
import { Row, Stack } from '@/components/ui';
import { useMe, useRows } from '@/store';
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
  const memberId = useMe().id;
  const hasOwnTasks = useRows((rows) => rows.list('openMemberTasks', memberId).length > 0);

  if (hasTwoColumns) {
    return (
      <TwoColumnLayout
        left={
          <>
            <GettingStarted />
            <NeedsAttention showEmptyState />
            <NeedsCoverCard />
            <TeamNow />
          </>
        }
        right={
          <>
            <MyTasks />
            <TasksToTake />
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
      {hasOwnTasks && <MyTasks />}
      <NeedsAttention />
      <NeedsCoverCard />
      <TeamNow />
      {/* The empty state goes below the team's sections, so that it does not displace them. */}
      {!hasOwnTasks && <MyTasks />}
      <TasksToTake />
    </>
  );
}

export function EmployeeLayout({ hasTwoColumns }: LayoutProps): ReactNode {
  const secondarySections = (
    <>
      <TasksToTake />
      <NextShifts />
      <NeedsCoverCard />
    </>
  );
  if (hasTwoColumns) return <TwoColumnLayout left={<MyTasks />} right={secondarySections} />;
  return (
    <>
      <MyShiftCard />
      <Counts />
      <MyTasks />
      {secondarySections}
    </>
  );
}
