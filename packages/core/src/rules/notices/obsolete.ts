// A notice that a later change makes obsolete is marked read, which also excludes it from e-mail.
import type { Transaction } from '../../changes/transaction';
import type { Notice, NoticeKind } from '../../entities/notice';

const REMINDER_KINDS: readonly NoticeKind[] = ['task_due_soon', 'task_overdue', 'proof_waiting'];
const ASSIGNMENT_KINDS: readonly NoticeKind[] = [
  ...REMINDER_KINDS,
  'task_assigned',
  'task_stuck',
  'task_postponed',
  'proof_rejected',
];
const COVER_KINDS: readonly NoticeKind[] = ['swap_asked', 'shift_declined', 'cover_offered'];

export function markNoticesRead(tx: Transaction, notices: readonly Notice[]): void {
  for (const notice of notices) {
    if (!notice.read) tx.update('notice', notice.id, { read: true });
  }
}

export function markTaskNoticesRead(
  tx: Transaction,
  taskId: string,
  kinds: readonly NoticeKind[],
): void {
  const notices = tx.list('taskNotices', taskId).filter(({ kind }) => kinds.includes(kind));
  markNoticesRead(tx, notices);
}

/** Call when the task is rescheduled, taken, submitted or reviewed. */
export function markRemindersRead(tx: Transaction, taskId: string): void {
  markTaskNoticesRead(tx, taskId, REMINDER_KINDS);
}

/** Call when the task is closed or reassigned. */
export function markAssignmentNoticesRead(tx: Transaction, taskId: string): void {
  markTaskNoticesRead(tx, taskId, ASSIGNMENT_KINDS);
}

/** Call when the request is closed. */
export function markRequestNoticesRead(tx: Transaction, requestId: string): void {
  markNoticesRead(tx, tx.list('requestNotices', requestId));
}

/** Call when the shift no longer needs cover. */
export function markCoverNoticesRead(tx: Transaction, shiftId: string): void {
  const notices = tx.list('shiftNotices', shiftId).filter(({ kind }) => COVER_KINDS.includes(kind));
  markNoticesRead(tx, notices);
}
