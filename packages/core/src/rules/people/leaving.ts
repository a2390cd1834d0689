import { refuse } from '../../changes/refusal';
import type { Transaction } from '../../changes/transaction';
import { scopes } from '../../rows/scopes';
import { withdrawCover } from '../shifts/answers';
import { record } from '../tasks/history';
import { findCommandsMentioning } from './mentions';

/** Hands back all that a member held, so that none of it waits on someone who is gone. */
export function releaseMember(tx: Transaction, memberId: string): void {
  for (const task of tx.list('openMemberTasks', memberId)) {
    tx.update('task', task.id, { assigneeId: null, taken: false, personal: false });
    record(tx, task, { kind: 'assigned', assigneeId: null });
  }
  for (const { id, memberIds } of tx.list('groups', tx.workspaceId)) {
    if (!memberIds.includes(memberId)) continue;
    tx.update('group', id, { memberIds: memberIds.filter((other) => other !== memberId) });
  }
  for (const shift of tx.list('unfinishedShifts', tx.workspaceId)) {
    if (shift.memberId !== memberId) withdrawCover(tx, shift, memberId);
    else if (shift.startAt > tx.now) tx.update('shift', shift.id, { status: 'declined' });
  }
}

const privateScopes = ['memberNotices', 'memberVoiceCommands', 'memberDaysOff'] as const;

/** Removes a deleted account's personal data. The member row stays, anonymised, for references. */
export function eraseMember(tx: Transaction, memberId: string): void {
  if (tx.workspace.ownerId === memberId) refuse('one_owner');
  releaseMember(tx, memberId);
  for (const scope of privateScopes) {
    for (const row of tx.list(scope, memberId)) tx.remove(scopes[scope].entity, row.id);
  }
  for (const command of findCommandsMentioning(tx, tx.find('member', memberId))) {
    tx.remove('voiceCommand', command.id);
  }
  tx.update('member', memberId, {
    userId: null,
    displayName: 'Former member',
    active: false,
    pushToken: null,
  });
}
