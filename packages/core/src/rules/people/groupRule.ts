import type { TimedStep } from '../../changes/readSteps';
import { refuse } from '../../changes/refusal';
import type { Transaction } from '../../changes/transaction';
import type { Group } from '../../entities/group';
import { checkMember } from '../references';
import type { Rule } from '../rule';
import { byDeadline, isOpen, taskBlocker } from '../tasks/state';

const TASKS_NAMED = 50;

function settleMembers(tx: Transaction, group: Group, { set }: TimedStep<'group'>): void {
  const ids = new Set(group.memberIds);
  if (set.addMember) ids.add(set.addMember);
  if (set.removeMember) ids.delete(set.removeMember);
  ids.forEach((id) => checkMember(tx, id));
  const memberIds = [...ids];
  if (memberIds.join() !== group.memberIds.join()) tx.update('group', group.id, { memberIds });
}

export const groupRule: Rule<'group'> = {
  needs: 'group.manage',
  create: (tx, step) => settleMembers(tx, tx.create(step), step),
  update: (tx, _, step) => settleMembers(tx, tx.merge(step), step),

  remove(tx, { id }) {
    const tasks = tx.list('groupTasks', id);
    const items = tasks.filter(isOpen).sort(byDeadline).slice(0, TASKS_NAMED).map(taskBlocker);
    if (items.length > 0) refuse('group_in_use', { items });
    for (const task of tasks) tx.update('task', task.id, { groupId: null });
    for (const shift of tx.list('groupShifts', id)) tx.update('shift', shift.id, { groupId: null });
    tx.remove('group', id);
  },
};
