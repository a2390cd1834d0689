import { filterTasks } from '@crewlark/core';
import { useMemo } from 'react';
import { useNow } from '@/i18n';
import { useAll, useMe } from '@/store';

/** As many as the Tasks list shows under Overdue: one's own, or for a manager the team's. */
export function useOverdueCount(): number {
  const tasks = useAll('task');
  const groups = useAll('group');
  const member = useMe();
  const now = useNow();
  return useMemo(
    () => filterTasks(tasks, { overdue: true }, { member, groups, now }).length,
    [tasks, member, groups, now],
  );
}
