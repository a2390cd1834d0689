import { may } from '../access/roles';
import type { Group } from '../entities/group';
import type { Member } from '../entities/member';
import type { Task, TaskStatus } from '../entities/task';
import { isOverdue } from '../rules/tasks/state';
import type { Instant } from '../time/instants';

export type TaskScope = 'mine' | 'group' | 'all';

/** As a filter's `assigneeId`, the tasks that nobody has. */
export const NOBODY = 'nobody';

export interface TaskFilter {
  scope?: TaskScope;
  status?: TaskStatus;
  assigneeId?: string;
  groupId?: string;
  overdue?: boolean;
}

export const taskScopesOf = (member: Member): TaskScope[] =>
  may(member, 'workspace.seeAll') ? ['mine', 'group', 'all'] : ['mine', 'group'];

/** The scope that was asked for if the member has it, else the one that suits the filter. */
export function taskScopeFor(member: Member, filter: TaskFilter): TaskScope {
  const scopes = taskScopesOf(member);
  if (filter.scope && scopes.includes(filter.scope)) return filter.scope;
  if (scopes.includes('all')) return 'all';
  return filter.groupId || (filter.assigneeId ?? member.id) !== member.id ? 'group' : 'mine';
}

/** The groups whose tasks "Group" lists. A manager who is in none watches them all. */
export function groupsInScope(groups: readonly Group[], member: Member): readonly Group[] {
  const theirs = groups.filter(({ memberIds }) => memberIds.includes(member.id));
  return theirs.length === 0 && may(member, 'workspace.seeAll') ? groups : theirs;
}

interface Viewpoint {
  member: Member;
  groups: readonly Group[];
  now: Instant;
}

export function filterTasks(
  tasks: readonly Task[],
  filter: TaskFilter,
  { member, groups, now }: Viewpoint,
): Task[] {
  const { status, assigneeId, groupId, overdue } = filter;
  const groupIds = new Set<string | null>(
    groupId ? [groupId] : groupsInScope(groups, member).map(({ id }) => id),
  );
  const isInScope = {
    mine: (task: Task) => task.assigneeId === member.id,
    group: (task: Task) => groupIds.has(task.groupId),
    all: () => true,
  }[taskScopeFor(member, filter)];

  return tasks.filter(
    (task) =>
      isInScope(task) &&
      (!status || task.status === status) &&
      (!assigneeId || (task.assigneeId ?? NOBODY) === assigneeId) &&
      (!groupId || task.groupId === groupId) &&
      (!overdue || isOverdue(task, now)),
  );
}
