import {
  createReminder,
  DAY,
  DUE_SOON_WINDOW_MS,
  getReminderKind,
  groupBy,
  plusTime,
} from '@crewlark/core';
import { findPendingDeadlines, saveReminders } from '../db/notices/reminders';
import type { Runtime } from '../runtime';
import { writing } from '../services/sync/writing';

/** Deadlines older than this get no reminder. */
const MAX_DEADLINE_AGE_MS = 7 * DAY;
/** Bounds how long one transaction holds the workspace lock. */
const BATCH_SIZE = 200;

async function createWorkspaceReminders(
  runtime: Runtime,
  workspaceId: string,
  taskIds: string[],
): Promise<void> {
  for (let offset = 0; offset < taskIds.length; offset += BATCH_SIZE) {
    const batch = taskIds.slice(offset, offset + BATCH_SIZE);
    await writing(runtime, async (writer) => {
      const reminders = await writer.run({ workspaceId }, (tx) =>
        batch.flatMap((taskId) => createReminder(tx, taskId) ?? []),
      );
      await saveReminders(writer.db, workspaceId, reminders);
    });
  }
}

/** Creates due-soon and overdue notices. Only workspaces with a reminder due are locked. */
export async function createReminders(runtime: Runtime): Promise<void> {
  const { pool, clock, log } = runtime;
  const now = clock();
  const pending = await findPendingDeadlines(pool, {
    from: plusTime(now, -MAX_DEADLINE_AGE_MS),
    now,
    until: plusTime(now, DUE_SOON_WINDOW_MS),
  });
  const due = pending.filter(({ deadline, zone }) => getReminderKind(deadline, now, zone));

  for (const [workspaceId, deadlines] of groupBy(due, (row) => row.workspaceId)) {
    const taskIds = deadlines.flatMap((row) => row.taskIds);
    await createWorkspaceReminders(runtime, workspaceId, taskIds).catch((error: unknown) =>
      log.error(error),
    );
  }
}
