import type { WallTime } from '@crewlark/core';
import type { ReactNode } from 'react';
import { useMemberNames } from '@/components/people/members';
import { MyShiftCard } from '@/components/shifts/MyShiftCard';
import { NeedsCoverCard } from '@/components/shifts/NeedsCoverCard';
import { dotted } from '@/components/shifts/wording';
import { Fab, Meta, Row, Screen, Stack, useWide } from '@/components/ui';
import { useFormat, useNow, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useMay, useMe, useWorkspace } from '@/store';
import { Bell } from '../notices/Bell';
import { Counts } from './Counts';
import { NeedsAttention } from './NeedsAttention';
import { NewWorkButtons } from './NewWorkButtons';
import { MyTasks, TasksToTake } from './taskSections';
import { TeamNow } from './TeamNow';

function partOfDay(time: WallTime): 'morning' | 'afternoon' | 'evening' {
  if (time < '04:00' || time >= '19:00') return 'evening';
  return time < '12:00' ? 'morning' : 'afternoon';
}

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const wide = useWide();
  const manages = useMay('task.manage');
  const name = useMemberNames().short(useMe().id);
  const workspace = useWorkspace();
  const time = format.timeOf(useNow());

  return (
    <Screen
      eyebrow={dotted(format.date(format.today), workspace.name)}
      title={t(`today.greeting.${partOfDay(time)}`, { name })}
      width={wide ? 'full' : 'readable'}
      actions={
        <>
          {wide && manages && <NewWorkButtons />}
          <Bell />
        </>
      }
      fab={<Fab icon="mic" label={t('today.speak')} {...nav.link('Voice')} />}
    >
      {!!format.zoneNote && <Meta icon="globe-outline" text={format.zoneNote} />}
      {wide ? <TwoColumns manages={manages} /> : <OneColumn manages={manages} />}
    </Screen>
  );
}

function OneColumn({ manages }: { manages: boolean }): ReactNode {
  return (
    <>
      <MyShiftCard />
      <Counts />
      {manages && <NewWorkButtons />}
      <NeedsCoverCard />
      <MyTasks />
      {manages && <NeedsAttention />}
      {manages && <TeamNow />}
      <TasksToTake />
    </>
  );
}

/** One's own day on the left, the team's on the right. */
function TwoColumns({ manages }: { manages: boolean }): ReactNode {
  return (
    <Row gap={24} align="start">
      <Stack grow>
        <MyShiftCard />
        <NeedsCoverCard />
        <MyTasks />
        {manages && <TasksToTake />}
      </Stack>
      <Stack grow>
        <Counts />
        {manages ? <NeedsAttention /> : <TasksToTake />}
        {manages && <TeamNow />}
      </Stack>
    </Row>
  );
}
