import { type Day, type Group, isWeekHeld, plusDays, type Rota, rotaOf } from '@crewlark/core';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';
import { useFormat, useNow } from '@/i18n';
import { useAll, useMay, useMe } from '@/store';
import { useRotaQuery } from '@/store/remote/rota';

export interface Week {
  /** Undefined until the server has sent a week that the device does not hold. */
  rota: Rota | undefined;
  /** The device holds its shifts, so they can be opened and changed. */
  held: boolean;
  mayCopy: boolean;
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
  const plans = useMay('shift.manage');
  const everyone = useAll('member');
  const shifts = useAll('shift');
  const daysOff = useAll('dayOff');

  const held = isWeekHeld(first, calendar, now);
  const { currentData, isError, refetch } = useRotaQuery(held ? skipToken : first);
  const members = useMemo(
    () => (mine ? [me] : [...everyone].sort((a, b) => a.displayName.localeCompare(b.displayName))),
    [mine, me, everyone],
  );
  const rota = useMemo(() => {
    const rows = held ? { shifts, daysOff } : currentData;
    return rows && rotaOf(rows, { day: first, calendar, members, group });
  }, [held, shifts, daysOff, currentData, first, calendar, members, group]);

  return {
    rota,
    held,
    mayCopy: plans && isWeekHeld(plusDays(first, -7), calendar, now),
    retry: isError ? () => void refetch() : undefined,
  };
}
