import { mayOnTask } from '../access/taskAccess';
import type { Member } from '../entities/member';
import type { Task } from '../entities/task';
import type { Rows } from '../rows/rows';
import { type PostponeBy, postponedDeadline } from '../rules/tasks/postponing';
import { awaitsWork } from '../rules/tasks/state';
import type { Instant } from '../time/instants';

export const mayTake = (rows: Rows, member: Member, task: Task): boolean =>
  !task.assigneeId && awaitsWork(task) && mayOnTask(rows, member, 'take', task);

export const mayPostpone = (rows: Rows, member: Member, task: Task): boolean =>
  awaitsWork(task) && mayOnTask(rows, member, 'work', task);

export type Postponement = { by: PostponeBy } | { to: Instant };

export const deadlineAfter = (
  task: Task,
  postponement: Postponement,
  clock: { now: Instant; zone: string },
): Instant =>
  'by' in postponement ? postponedDeadline(task, postponement.by, clock) : postponement.to;
