import type { Entity, RecordKey, RowsByEntity } from '@crewlark/core';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import { type Db, queryOne } from '../query';
import { sees, taskBelongings, type Viewer } from '../sync/views';
import { tables } from '../tables';

/** What the viewer may see of a task or a request's tasks, their relatives and their requests. */
export function readFamily(db: Db, viewer: Viewer, key: RecordKey): Promise<RowsByEntity> {
  const seen = (entity: Entity, which: Sql): Sql =>
    sql`FROM ${tables[entity].name} t
        WHERE t.workspace_id = ${viewer.workspaceId} AND ${which} AND ${sees(viewer, entity)}`;
  const tasks = (which: Sql): Sql =>
    sql`SELECT id, parent_task_id, request_id ${seen('task', which)}`;
  const list = (entity: Entity, which: Sql): Sql =>
    sql`(SELECT coalesce(json_agg(r), '[]')
         FROM (SELECT ${tables[entity].fields} ${seen(entity, which)}) r) AS "${raw(entity)}"`;

  const isTask = key.entity === 'task';
  const taskIds = sql`ARRAY(SELECT id FROM family)`;
  const requestIds = isTask ? sql`ARRAY(SELECT request_id FROM family)` : sql`${[key.id]}`;
  return queryOne<RowsByEntity>(
    db,
    sql`WITH root AS (${tasks(sql`${raw(isTask ? 't.id' : 't.request_id')} = ${key.id}`)}),
        family AS (
          TABLE root
          UNION ${tasks(sql`t.id = ANY(ARRAY(SELECT parent_task_id FROM root))`)}
          UNION ${tasks(sql`t.parent_task_id = ANY(ARRAY(SELECT id FROM root))`)}
        )
        SELECT ${list('task', sql`t.id = ANY(${taskIds})`)},
               ${list('clientRequest', sql`t.id = ANY(${requestIds})`)},
               ${join(taskBelongings.map((entity) => list(entity, sql`t.task_id = ANY(${taskIds})`)))}`,
  );
}
