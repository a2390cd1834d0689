import { type Entity, entityNames, type Row } from '../entities/registry';

interface ScopeOf<E extends Entity> {
  entity: E;
  /** The key under which a row is listed, or null where it is not in the scope. */
  keyOf(row: Row<E>): string | null;
}

const scope = <E extends Entity>(entity: E, keyOf: ScopeOf<E>['keyOf']): ScopeOf<E> => ({
  entity,
  keyOf,
});

/** The lists of rows that rules may read. The phone indexes each, and the server has a query. */
export const scopes = {
  members: scope('member', (member) => member.workspaceId),
  groups: scope('group', (group) => group.workspaceId),
  bonusRules: scope('bonusRule', (rule) => rule.workspaceId),
  subtasks: scope('task', (task) => task.parentTaskId),
  requestTasks: scope('task', (task) => task.requestId),
  openRequestTasks: scope('task', (task) => (task.closedAt ? null : task.requestId)),
  groupTasks: scope('task', (task) => task.groupId),
  openMemberTasks: scope('task', (task) => (task.closedAt ? null : task.assigneeId)),
  checklist: scope('checklistItem', (item) => item.taskId),
  activity: scope('activity', (entry) => entry.taskId),
  verifications: scope('verification', (verification) => verification.taskId),
  photos: scope('proofPhoto', (photo) => photo.taskId),
  photosByDigest: scope('proofPhoto', (photo) => photo.digest),
  shiftsByUtcDay: scope('shift', (shift) => shift.startAt.slice(0, 10)),
  unfinishedShifts: scope('shift', (shift) => (shift.status === 'done' ? null : shift.workspaceId)),
  groupShifts: scope('shift', (shift) => shift.groupId),
  memberDaysOff: scope('dayOff', (dayOff) => dayOff.memberId),
  taskNotices: scope('notice', (notice) => notice.taskId),
  requestNotices: scope('notice', (notice) => notice.requestId),
  shiftNotices: scope('notice', (notice) => notice.shiftId),
  memberNotices: scope('notice', (notice) => notice.memberId),
  memberVoiceCommands: scope('voiceCommand', (command) => command.memberId),
};

export type Scope = keyof typeof scopes;
export type ScopeRow<S extends Scope> = Row<(typeof scopes)[S]['entity']>;
export const scopeNames = Object.keys(scopes) as Scope[];

const byEntity = new Map(
  entityNames.map((entity) => [
    entity,
    scopeNames.filter((name) => scopes[name].entity === entity),
  ]),
);

export const scopesOf = (entity: Entity): Scope[] => byEntity.get(entity) ?? [];

/** `row` must be of the scope's entity. */
export const keyInScope = (name: Scope, row: Row): string | null =>
  (scopes[name] as ScopeOf<Entity>).keyOf(row);
