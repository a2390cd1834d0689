import { byWorkLeft, type Task, tasksToTake } from '@crewlark/core';
import { useMemo } from 'react';
import { useNow } from '@/i18n';
import { useAll, useList, useMay, useMe } from '@/store';

/** The first few of a list. */
export interface Excerpt {
  shown: Task[];
  total: number;
}

/** A manager's Today keeps more of its room for the team. */
function useExcerpt(tasks: Task[], most: { manager: number; employee: number }): Excerpt {
  const count = useMay('task.manage') ? most.manager : most.employee;
  return { shown: tasks.slice(0, count), total: tasks.length };
}

export function useMyTasks(): Excerpt {
  const open = useList('openMemberTasks', useMe().id);
  const tasks = useMemo(() => [...open].sort(byWorkLeft), [open]);
  return useExcerpt(tasks, { manager: 3, employee: 6 });
}

export function useTasksToTake(): Excerpt {
  const all = useAll('task');
  const groups = useAll('group');
  const memberId = useMe().id;
  const now = useNow();
  const tasks = useMemo(
    () => tasksToTake(all, { memberId, groups, now }),
    [all, memberId, groups, now],
  );
  return useExcerpt(tasks, { manager: 2, employee: 3 });
}
