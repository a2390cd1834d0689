import type { ClientRequest } from '../entities/clientRequest';
import type { Task } from '../entities/task';
import { isOpen } from '../rules/tasks/state';
import type { Instant } from '../time/instants';

export interface RequestProgress {
  done: number;
  open: number;
  /** Cancelled tasks do not count. */
  total: number;
}

export function requestProgress(tasks: readonly Task[]): RequestProgress {
  const done = tasks.filter(({ status }) => status === 'done').length;
  const open = tasks.filter(isOpen).length;
  return { done, open, total: done + open };
}

export const isRequestOverdue = (request: ClientRequest, now: Instant): boolean =>
  isOpen(request) && request.dueAt !== null && request.dueAt < now;
