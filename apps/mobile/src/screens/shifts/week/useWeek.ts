import {
  type Day,
  type Group,
  isWeekHeld,
  plusDays,
  type Rota,
  rotaOf,
  weekSpan,
} from '@crewlark/core';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';
import { useFormat, useNow } from '@/i18n';
import { useAll, useMay, useMe, useMembers } from '@/store';
import { useRotaQuery } from '@/store/remote/rota';

export interface Week {
  /** Undefined until the server has sent a week that the device does not hold. */
  rota: Rota | undefined;
  /** The device holds its shifts, so they can be opened and changed. */
  held: boolean;
  mayCopy: boolean;
  previousWeekHasShifts: boolean;
  /** Set once fetching it has failed. */
  retry: (() => void) | undefined;
}

interface View {
  first: Day;
  group: Group | undefined;
  /** The user's own line alone. */
  mine: boolean;
}

export function useWeek({ first, group, mine }: View): Week {
  const calendar = useFormat();
  const now = useNow();
  const me = useMe();
  const canManage = useMay('shift.manage');
  const allMembers = useMembers();
  const shifts = useAll('shift');
  const daysOff = useAll('dayOff');

  const held = isWeekHeld(first, calendar, now);
  const { currentData, isError, refetch } = useRotaQuery(held ? skipToken : first);
  const members = useMemo(
    () =>
      mine ? [me] : [...allMembers].sort((a, b) => a.displayName.localeCompare(b.displayName)),
    [mine, me, allMembers],
  );
  const rota = useMemo(() => {
    const rows = held ? { shifts, daysOff } : currentData;
    return rows && rotaOf(rows, { day: first, calendar, members, group });
  }, [held, shifts, daysOff, currentData, first, calendar, members, group]);
  const previousWeek = weekSpan(plusDays(first, -7), calendar);

  return {
    rota,
    held,
    mayCopy: canManage && isWeekHeld(plusDays(first, -7), calendar, now),
    previousWeekHasShifts: shifts.some(
      ({ startAt }) => startAt >= previousWeek.startAt && startAt < previousWeek.endAt,
    ),
    retry: isError ? () => void refetch() : undefined,
  };
}
