import { may } from '../../access/roles';
import { derivedId } from '../../changes/derivedId';
import type { Transaction } from '../../changes/transaction';
import type { Notice, NoticeKind } from '../../entities/notice';
import type { Task } from '../../entities/task';

export type News = Pick<Notice, 'kind'> &
  Partial<Pick<Notice, 'taskId' | 'requestId' | 'shiftId' | 'details' | 'urgent'>>;

export const managerIds = (tx: Transaction): string[] =>
  tx
    .list('members', tx.workspaceId)
    .filter((member) => may(member, 'workspace.seeAll'))
    .map((member) => member.id);

export const taskNews = (kind: NoticeKind, task: Task, details?: Notice['details']): News => ({
  kind,
  taskId: task.id,
  details: { title: task.title, ...details },
});

/** Nobody hears of their own action, or of a kind that they have turned off. */
function wantsToHear(tx: Transaction, memberId: string, kind: NoticeKind): boolean {
  const member = memberId === tx.actorId ? undefined : tx.get('member', memberId);
  return member !== undefined && member.active && !member.mutedNotices.includes(kind);
}

/** Under an `id` that exists, the news replaces that notice and makes it unread again. */
export function tellOne(tx: Transaction, memberId: string, news: News & { id?: string }): void {
  if (!wantsToHear(tx, memberId, news.kind)) return;
  const subject = news.taskId ?? news.requestId ?? news.shiftId ?? tx.nextNumber();
  tx.insert('notice', {
    ...news,
    id: news.id ?? derivedId(tx.causeId, news.kind, subject, memberId),
    memberId,
    actorId: tx.actorId,
    createdAt: tx.now,
  });
}

export function tell(tx: Transaction, memberIds: readonly (string | null)[], news: News): void {
  for (const memberId of new Set(memberIds)) if (memberId) tellOne(tx, memberId, news);
}
