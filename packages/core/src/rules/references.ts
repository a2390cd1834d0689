import { refuse } from '../changes/refusal';
import type { Rows } from '../rows/rows';

export function checkMember(rows: Rows, memberId: string | null | undefined): void {
  if (memberId && !rows.get('member', memberId)?.active) refuse('no_such_member');
}

export function checkGroup(rows: Rows, groupId: string | null | undefined): void {
  if (groupId && !rows.get('group', groupId)) refuse('no_such_group');
}
