import type { Instant, Reminder } from '@crewlark/core';
import sql from 'sql-template-tag';
import { type Db, query, queryAfresh } from '../query';
import { isoText } from '../tables';

interface PendingDeadline {
  workspaceId: string;
  zone: string;
  deadline: Instant;
  taskIds: string[];
}

/** Finds deadlines between `from` and `until` whose reminder for `now` has not been processed. */
export function findPendingDeadlines(
  db: Db,
  { from, now, until }: Record<'from' | 'now' | 'until', Instant>,
): Promise<PendingDeadline[]> {
  return queryAfresh(
    db,
    sql`SELECT t.workspace_id AS "workspaceId", w.timezone AS zone,
               ${isoText('t.deadline')} AS deadline, array_agg(t.id) AS "taskIds"
        FROM task t JOIN workspace w ON w.workspace_id = t.workspace_id
        WHERE t.status IN ('todo', 'in_progress', 'rejected')
          AND t.deadline BETWEEN ${from} AND ${until}
          AND NOT EXISTS (
            SELECT FROM reminder r
            WHERE r.workspace_id = t.workspace_id AND r.task_id = t.id AND r.deadline = t.deadline
              AND (r.kind = 'task_overdue' OR r.deadline >= ${now}))
        GROUP BY t.workspace_id, w.timezone, t.deadline`,
  );
}

export async function saveReminders(
  db: Db,
  workspaceId: string,
  reminders: Reminder[],
): Promise<void> {
  await query(
    db,
    sql`INSERT INTO reminder (workspace_id, task_id, kind, deadline)
        SELECT ${workspaceId}, * FROM json_to_recordset(${JSON.stringify(reminders)})
          AS input ("taskId" uuid, kind text, deadline timestamptz)
        ON CONFLICT (workspace_id, task_id)
        DO UPDATE SET kind = excluded.kind, deadline = excluded.deadline`,
  );
}
