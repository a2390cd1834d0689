import { may } from '../access/roles';
import type { Role } from '../entities/member';
import type { NoticeKind } from '../entities/notice';

export interface NoticeTopic {
  name: 'tasks' | 'proof' | 'shifts' | 'swaps' | 'daysOff';
  kinds: NoticeKind[];
}

const TOPICS: readonly NoticeTopic[] = [
  {
    name: 'tasks',
    kinds: [
      'task_assigned',
      'task_commented',
      'task_due_soon',
      'task_overdue',
      'task_stuck',
      'task_postponed',
      'request_ready',
    ],
  },
  { name: 'proof', kinds: ['proof_waiting', 'proof_approved', 'proof_rejected', 'points_awarded'] },
  { name: 'shifts', kinds: ['shift_added', 'shift_changed', 'shift_removed', 'shift_declined'] },
  { name: 'swaps', kinds: ['swap_asked', 'cover_offered', 'swap_approved', 'swap_refused'] },
  { name: 'daysOff', kinds: ['days_off_asked', 'days_off_approved', 'days_off_declined'] },
];

const MANAGER_ONLY_KINDS: readonly NoticeKind[] = [
  'task_stuck',
  'task_postponed',
  'request_ready',
  'proof_waiting',
  'shift_declined',
  'days_off_asked',
];

/** Returns the notice kinds that `member`'s role can receive, grouped by topic. */
export function getNoticeTopics(member: { role: Role }): readonly NoticeTopic[] {
  if (may(member, 'workspace.seeAll')) return TOPICS;
  return TOPICS.map(({ name, kinds }) => ({
    name,
    kinds: kinds.filter((kind) => !MANAGER_ONLY_KINDS.includes(kind)),
  }));
}
