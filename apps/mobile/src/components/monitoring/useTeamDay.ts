import { type Day, teamDay, type TeamDay } from '@crewlark/core';
import { useDeferredValue, useMemo } from 'react';
import { useActiveMembers } from '@/components/people/members';
import { useFormat, useNow } from '@/i18n';
import { useAll } from '@/store';

export function useTeamDay(day: Day): TeamDay {
  const members = useActiveMembers();
  // Deferred, so that an edit is painted before all tasks are processed again.
  const tasks = useDeferredValue(useAll('task'));
  const shifts = useAll('shift');
  const daysOff = useAll('dayOff');
  const zone = useFormat().timezone;
  const now = useNow();
  return useMemo(
    () => teamDay({ members, tasks, shifts, daysOff }, { day, zone, now }),
    [members, tasks, shifts, daysOff, day, zone, now],
  );
}
