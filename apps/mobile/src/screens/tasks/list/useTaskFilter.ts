import {
  NOBODY,
  type TaskFilter,
  type TaskScope,
  taskScopeFor,
  taskStatuses,
} from '@crewlark/core';
import { useMe, useRows } from '@/store';

export interface FilterProps {
  filter: TaskFilter & { scope: TaskScope };
  onChange: (filter: TaskFilter) => void;
}

/** The filter that a link asks for, less what names nothing, which no chip could show or lift. */
export function useTaskFilter(params: TaskFilter): FilterProps['filter'] {
  const scope = taskScopeFor(useMe(), params);
  const assigneeId = scope === 'mine' ? undefined : params.assigneeId;
  return useRows((rows) => ({
    scope,
    status: taskStatuses.find((status) => status === params.status),
    assigneeId: assigneeId === NOBODY ? NOBODY : rows.get('member', assigneeId)?.id,
    groupId: rows.get('group', params.groupId)?.id,
    overdue: params.overdue,
  }));
}
