import type { CommandContext, Entity, Instant } from '@crewlark/core';
import sql, { type Sql } from 'sql-template-tag';
import { type Db, queryAfresh } from './query';
import { sees, type Viewer } from './sync/views';
import { selectFields, tables } from './tables';

type CommandRows = Omit<CommandContext, 'speakerId' | 'language' | 'spokenAt'>;

/** A JSON array of `fields` from the rows that match `condition` and that `viewer` may see. */
function selectVisible(viewer: Viewer, entity: Entity, fields: string[], condition: Sql): Sql {
  const { name, columns } = tables[entity];
  const selected = selectFields(columns.filter(([field]) => fields.includes(field)));
  return sql`(SELECT coalesce(json_agg(r), '[]')
              FROM (SELECT ${selected} FROM ${name} t
                    WHERE workspace_id = ${viewer.workspaceId} AND ${condition} AND ${sees(viewer, entity)}
                    ORDER BY t.created_at, t.id) r)`;
}

/** Loads, in one query, everything that a command by `viewer` at `spokenAt` can refer to. */
export async function loadCommandRows(
  db: Db,
  viewer: Viewer,
  spokenAt: Instant,
): Promise<CommandRows> {
  const selectRows = (entity: Entity, fields: string[], condition = sql`true`): Sql =>
    selectVisible(viewer, entity, fields, condition);
  const isOpen = sql`closed_at IS NULL`;
  // A plan cached while `task` was small would scan the table once for each of an employee's rows.
  const [commandRows] = await queryAfresh<CommandRows>(
    db,
    sql`SELECT
      ${selectRows('workspace', ['timezone', 'weekStartsOn'])} -> 0 AS calendar,
      ${selectRows('member', ['id', 'displayName'], sql`active`)} AS members,
      ${selectRows('group', ['id', 'name', 'memberIds'])} AS groups,
      ${selectRows('task', ['id', 'title', 'assigneeId', 'deadline'], isOpen)} AS tasks,
      ${selectRows('clientRequest', ['id', 'clientName', 'description', 'dueAt'], isOpen)} AS requests,
      ${selectRows('shift', ['id', 'memberId', 'startAt', 'endAt'], sql`end_at > ${spokenAt}`)} AS shifts`,
  );
  return commandRows as CommandRows;
}
