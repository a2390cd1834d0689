import { isOpen, type Group, type Task } from '@crewlark/core';
import { useMemo } from 'react';
import { useList, useMay, useMe } from '@/store';

/** Undefined for an employee outside the group, whose device does not hold all of them. */
export function useOpenTasks(group: Group): Task[] | undefined {
  const tasks = useList('groupTasks', group.id);
  const isMember = group.memberIds.includes(useMe().id);
  const sees = useMay('workspace.seeAll') || isMember;
  return useMemo(() => (sees ? tasks.filter(isOpen) : undefined), [sees, tasks]);
}
