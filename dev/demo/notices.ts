import { compareText } from '@crewlark/core';
import { createReminders } from '@crewlark/server/jobs/createReminders';
import { runRule } from '@crewlark/server/services/sync/writing';
import type { Cafe } from './cafe';

const UNREAD_COUNT = 3;

/** Creates the reminders that are due, and marks all but each member's newest notices read. */
export async function seedNotices(cafe: Cafe): Promise<void> {
  const runtime = cafe.runtimeAt(cafe.now);
  await createReminders(runtime);
  await runRule(runtime, { workspaceId: cafe.workspaceId }, (tx) => {
    for (const memberId of Object.values(cafe.members)) {
      const olderNotices = tx
        .list('memberNotices', memberId)
        .filter(({ read }) => !read)
        .sort((a, b) => compareText(b.createdAt, a.createdAt))
        .slice(UNREAD_COUNT);
      for (const { id } of olderNotices) tx.update('notice', id, { read: true });
    }
  });
}
