import { type Entity, may, type Role } from '@crewlark/core';
import sql, { raw, type Sql } from 'sql-template-tag';
import { selectFields, tables } from '../tables';

export interface Viewer {
  workspaceId: string;
  memberId: string;
  role: Role;
}

/** The rows that go wherever their task goes. */
export const taskBelongings: Entity[] = ['checklistItem', 'activity', 'verification', 'proofPhoto'];

/** The rows that reach one member and nobody else. */
export const privateEntities: Entity[] = ['notice', 'voiceCommand'];

const always = sql`true`;
const never = sql`false`;

/** In SQL, what core's `mayOnTask(…, 'see', …)` says of an employee and the task aliased `task`. */
function employeeSeesTask({ workspaceId, memberId }: Viewer, task: Sql): Sql {
  const groups = sql`ARRAY(SELECT id FROM "group" g
                           WHERE g.workspace_id = ${workspaceId} AND ${memberId} = ANY(member_ids))`;
  const isTheirs = (alias: Sql): Sql =>
    sql`(${alias}.assignee_id = ${memberId} OR ${alias}.group_id = ANY(${groups}))`;
  // Scalar subqueries, since an EXISTS here may be planned as a hash of all the workspace's tasks.
  const hasRelative = (relation: Sql): Sql =>
    sql`(SELECT true FROM task relative
         WHERE relative.workspace_id = ${workspaceId} AND ${relation} AND ${isTheirs(raw('relative'))}
         LIMIT 1)`;
  // The null check saves the parent lookup for a task that has no parent.
  return sql`(${isTheirs(task)}
    OR (${task}.parent_task_id IS NOT NULL
        AND ${hasRelative(sql`relative.id = ${task}.parent_task_id`)})
    OR ${hasRelative(sql`relative.parent_task_id = ${task}.id`)})`;
}

const seesSomeTask = (viewer: Viewer, which: Sql): Sql =>
  sql`(SELECT true FROM task seen
       WHERE seen.workspace_id = ${viewer.workspaceId} AND ${which}
         AND ${employeeSeesTask(viewer, raw('seen'))}
       LIMIT 1)`;

function employeeSees(viewer: Viewer, entity: Entity): Sql {
  const isOwn = sql`t.member_id = ${viewer.memberId}`;
  if (taskBelongings.includes(entity)) return seesSomeTask(viewer, sql`seen.id = t.task_id`);
  switch (entity) {
    case 'workspace':
    case 'member':
    case 'group':
    case 'bonusRule':
    case 'monthTotal':
      return always;
    case 'task':
      return employeeSeesTask(viewer, raw('t'));
    case 'clientRequest':
      return seesSomeTask(viewer, sql`seen.request_id = t.id`);
    case 'shift':
      return sql`(${isOwn} OR t.status IN ('swap_requested', 'declined')
        OR (SELECT share_rota FROM workspace w WHERE w.workspace_id = ${viewer.workspaceId}))`;
    case 'dayOff':
    case 'pointsEntry':
      return isOwn;
    default:
      return never;
  }
}

/** A condition on the row aliased `t`: whether the viewer may receive it. Null means no. */
export function sees(viewer: Viewer, entity: Entity): Sql {
  if (privateEntities.includes(entity)) return sql`t.member_id = ${viewer.memberId}`;
  if (entity === 'invite') return may(viewer, 'people.manage') ? always : never;
  return may(viewer, 'workspace.seeAll') ? always : employeeSees(viewer, entity);
}

/** Whether an edit, rather than a reset, can take a row of this entity out of someone's view. */
export const canLeaveView = (entity: Entity): boolean =>
  ['task', 'clientRequest', 'shift', ...taskBelongings].includes(entity);

const publicMemberFields = selectFields(tables.member.columns, [
  'pushToken',
  'mutedNotices',
  'mailNotices',
]);

/** Selects the row aliased `t`. Other members' notification settings are replaced by defaults. */
export function selectVisibleFields(viewer: Viewer, entity: Entity): Sql {
  if (entity !== 'member') return tables[entity].fields;
  const isViewer = sql`t.id = ${viewer.memberId}`;
  return sql`${publicMemberFields},
    CASE WHEN ${isViewer} THEN t.push_token END AS "pushToken",
    CASE WHEN ${isViewer} THEN t.muted_notices ELSE '{}' END AS "mutedNotices",
    CASE WHEN ${isViewer} THEN t.mail_notices ELSE true END AS "mailNotices"`;
}
