import { field, plusDays, weekStartOf } from '@crewlark/core';
import { type ReactNode, useCallback, useState } from 'react';
import { NeedsCoverCard } from '@/components/shifts/NeedsCoverCard';
import { Screen } from '@/components/ui';
import { joinDetails, useFormat, useNow, useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation';
import { useMay, useRow, useWorkspace } from '@/store';
import { useDensity } from './grid/density';
import { GridHeader } from './grid/GridHeader';
import { GridLines } from './grid/GridLines';
import { ConfirmWeekButton } from './week/ConfirmWeekButton';
import { CopyWeekSheet } from './week/CopyWeekSheet';
import { MyWeek } from './week/MyWeek';
import { UnconfirmedWeekCard } from './week/UnconfirmedWeekCard';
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
  const isExpanded = useDensity() === 'roomy';
  const canManage = useMay('shift.manage');
  const canSeeTeam = useWorkspace().shareRota || canManage;
  const [isCopyOpen, setCopyOpen] = useState(false);

  const currentWeekStart = weekStartOf(format.today, format.weekStartsOn);
  const weekStart = weekStartOf(
    field.day.safeParse(params.week).data ?? currentWeekStart,
    format.weekStartsOn,
  );
  const isOwnView = !canSeeTeam || (params.view ? params.view === 'mine' : !canManage);
  const group = useRow('group', isOwnView ? undefined : params.groupId);
  const week = useWeek({ first: weekStart, group, mine: isOwnView });
  const { rota } = week;
  // On a phone, the card would push the grid far down the screen.
  const showsCoverChip = !isOwnView && !isExpanded;

  const changeWeek = (weeks: number): void => setParams({ week: plusDays(weekStart, weeks * 7) });
  const showThisWeek = useCallback(() => setParams({ week: undefined }), [setParams]);
  const onThisWeek = weekStart === currentWeekStart ? undefined : showThisWeek;
  const onCopy = week.mayCopy ? () => setCopyOpen(true) : undefined;
  const range = format.dayRange(weekStart, plusDays(weekStart, 6));
  const plannedHours = rota && t('shifts.week.planned', { hours: format.hours(rota.worked) });
  const ownRow = isOwnView ? rota?.lines[0] : undefined;
  const unconfirmedShifts = (ownRow?.cells ?? [])
    .flatMap((cell) => cell.shifts)
    .filter((shift) => shift.status === 'planned' && shift.endAt > now);

  return (
    <Screen
      title={isExpanded ? range : t('shifts.title')}
      eyebrow={isExpanded ? joinDetails(t('shifts.title'), plannedHours) : undefined}
      body="list"
      width={canSeeTeam ? 'full' : 'readable'}
      actions={
        <>
          {isExpanded && <WeekArrow weeks={-1} onStep={changeWeek} />}
          {isExpanded && <WeekArrow weeks={1} onStep={changeWeek} />}
          <WeekActions first={weekStart} rota={rota} group={group} onCopy={onCopy} />
        </>
      }
      toolbar={
        !isExpanded && (
          <WeekSwitcher
            title={range}
            note={plannedHours}
            onStep={changeWeek}
            onThisWeek={onThisWeek}
          />
        )
      }
      footer={unconfirmedShifts.length > 0 && <ConfirmWeekButton shifts={unconfirmedShifts} />}
    >
      <WeekPage
        heads={rota && !isOwnView && <GridHeader rota={rota} />}
        lines={
          rota &&
          !isOwnView && <GridLines lines={rota.lines} groupId={group?.id} held={week.held} />
        }
      >
        <WeekOptions
          view={canSeeTeam ? (isOwnView ? 'mine' : 'team') : undefined}
          groupId={group?.id}
          showsCoverChip={showsCoverChip}
          onChange={setParams}
          onThisWeek={isExpanded ? onThisWeek : undefined}
        />
        {!showsCoverChip && <NeedsCoverCard />}
        {isOwnView && (
          <UnconfirmedWeekCard
            visibleWeek={weekStart}
            onSelectWeek={(day) => setParams({ week: day })}
          />
        )}
        <WeekNote week={week} planning={canManage && !isOwnView} onCopy={onCopy} />
        {ownRow && <MyWeek line={ownRow} held={week.held} />}
      </WeekPage>
      {isCopyOpen && (
        <CopyWeekSheet weekStart={weekStart} group={group} onClose={() => setCopyOpen(false)} />
      )}
    </Screen>
  );
}
