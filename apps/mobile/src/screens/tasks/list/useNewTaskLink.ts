import { NOBODY, type TaskFilter } from '@crewlark/core';
import type { Press } from '@/components/ui';
import { useNav } from '@/navigation';
import { useMe } from '@/store';

/** Returns a link to the task form, prefilled so that the new task matches the list's filter. */
export function useNewTaskLink({ scope, assigneeId, groupId }: TaskFilter): Press {
  const ownId = useMe().id;
  const filteredMemberId = assigneeId === NOBODY ? undefined : assigneeId;
  return useNav().link('TaskForm', {
    draft: { assigneeId: scope === 'mine' ? ownId : filteredMemberId, groupId },
  });
}
