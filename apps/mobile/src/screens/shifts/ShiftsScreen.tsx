import { field, plusDays, weekStartOf } from '@crewlark/core';
import { type ReactNode, useCallback, useState } from 'react';
import { NeedsCoverCard } from '@/components/shifts/NeedsCoverCard';
import { dotted } from '@/components/shifts/wording';
import { Screen } from '@/components/ui';
import { useFormat, useNow, useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation';
import { useMay, useRow, useWorkspace } from '@/store';
import { DayHeads } from './grid/DayHeads';
import { useDensity } from './grid/density';
import { GridLines } from './grid/GridLines';
import { ConfirmWeekButton } from './week/ConfirmWeekButton';
import { CopyWeekSheet } from './week/CopyWeekSheet';
import { MyWeek } from './week/MyWeek';
import { useWeek } from './week/useWeek';
import { WeekActions } from './week/WeekActions';
import { WeekNote } from './week/WeekNote';
import { WeekOptions } from './week/WeekOptions';
import { WeekPage } from './week/WeekPage';
import { WeekArrow, WeekSwitcher } from './week/WeekSwitcher';

export function ShiftsScreen({ params, setParams }: ScreenProps<'Shifts'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const roomy = useDensity() === 'roomy';
  const plans = useMay('shift.manage');
  const seesTeam = useWorkspace().shareRota || plans;
  const [copying, setCopying] = useState(false);

  const thisWeek = weekStartOf(format.today, format.weekStartsOn);
  const first = weekStartOf(field.day.safeParse(params.week).data ?? thisWeek, format.weekStartsOn);
  const mine = !seesTeam || (params.view ? params.view === 'mine' : !plans);
  const group = useRow('group', mine ? undefined : params.groupId);
  const week = useWeek({ first, group, mine });
  const { rota } = week;

  const step = (weeks: number): void => setParams({ week: plusDays(first, weeks * 7) });
  const showThisWeek = useCallback(() => setParams({ week: undefined }), [setParams]);
  const onThisWeek = first === thisWeek ? undefined : showThisWeek;
  const onCopy = week.mayCopy ? () => setCopying(true) : undefined;
  const range = format.dayRange(first, plusDays(first, 6));
  const planned = rota && t('shifts.week.planned', { hours: format.hours(rota.worked) });
  const myLine = mine ? rota?.lines[0] : undefined;
  const toConfirm = (myLine?.cells ?? [])
    .flatMap((cell) => cell.shifts)
    .filter((shift) => shift.status === 'planned' && shift.endAt > now);

  return (
    <Screen
      title={roomy ? range : t('shifts.title')}
      eyebrow={roomy ? dotted(t('shifts.title'), planned) : undefined}
      body="list"
      width={seesTeam ? 'full' : 'readable'}
      actions={
        <>
          {roomy && <WeekArrow weeks={-1} onStep={step} />}
          {roomy && <WeekArrow weeks={1} onStep={step} />}
          <WeekActions first={first} rota={rota} group={group} onCopy={onCopy} />
        </>
      }
      toolbar={
        !roomy && (
          <WeekSwitcher title={range} note={planned} onStep={step} onThisWeek={onThisWeek} />
        )
      }
      footer={toConfirm.length > 0 && <ConfirmWeekButton shifts={toConfirm} />}
    >
      <WeekPage
        heads={rota && !mine && <DayHeads days={rota.days} />}
        lines={
          rota && !mine && <GridLines lines={rota.lines} groupId={group?.id} held={week.held} />
        }
      >
        <WeekOptions
          view={seesTeam ? (mine ? 'mine' : 'team') : undefined}
          groupId={group?.id}
          onChange={setParams}
          onThisWeek={roomy ? onThisWeek : undefined}
        />
        <NeedsCoverCard />
        <WeekNote week={week} planning={plans && !mine} onCopy={onCopy} />
        {myLine && <MyWeek line={myLine} held={week.held} />}
      </WeekPage>
      {copying && <CopyWeekSheet first={first} range={range} onClose={() => setCopying(false)} />}
    </Screen>
  );
}
