import { demandOnTask, mayOnTask } from '../../access/taskAccess';
import type { Transaction } from '../../changes/transaction';
import type { Task } from '../../entities/task';
import { clip } from '../../text/clip';
import { managerIds, taskNews, tell } from '../notices/tell';
import type { Rule } from '../rule';
import { isComment } from './history';
import { awaitsWork } from './state';

const EXCERPT_LENGTH = 200;

/** The assignee, the creator and earlier commenters, as far as they still see the task. */
function followerIds(tx: Transaction, task: Task): (string | null)[] {
  const comments = tx.list('activity', task.id).filter(isComment);
  const ids = new Set([task.assigneeId, task.createdBy, ...comments.map((c) => c.createdBy)]);
  return [...ids].filter((id) => {
    const member = tx.get('member', id);
    return member && mayOnTask(tx, member, 'see', task);
  });
}

export const commentRule: Rule<'activity'> = {
  create(tx, step) {
    const comment = tx.create(step, { createdBy: tx.actor.id, order: tx.nextNumber() });
    const task = tx.find('task', comment.taskId);
    demandOnTask(tx, 'see', task);
    const details = { text: clip(comment.text ?? '', EXCERPT_LENGTH) };

    if (comment.kind === 'stuck' && awaitsWork(task)) {
      tx.update('task', task.id, { stuckAt: tx.at });
      tell(tx, managerIds(tx), { ...taskNews('task_stuck', task, details), urgent: true });
    } else {
      tell(tx, followerIds(tx, task), taskNews('task_commented', task, details));
    }
  },
};
