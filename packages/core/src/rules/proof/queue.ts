import type { ProofPhoto, Verification } from '../../entities/proof';
import type { Task } from '../../entities/task';
import type { Rows } from '../../rows/rows';
import { compareText } from '../../text/compare';

const repeats = (task: Task): number => Number(task.repeatRule !== 'none');

/** Oldest first, with repeats ahead, since their next round waits on the decision. */
export const reviewQueue = (tasks: readonly Task[]): Task[] =>
  tasks
    .filter(({ status }) => status === 'review')
    .sort(
      (a, b) =>
        repeats(b) - repeats(a) ||
        compareText(a.finishedAt ?? '', b.finishedAt ?? '') ||
        compareText(a.id, b.id),
    );

/** A task's submissions, the latest first. */
export const attemptsOf = (rows: Rows, taskId: string): Verification[] =>
  rows.list('verifications', taskId).toSorted((a, b) => compareText(b.createdAt, a.createdAt));

export const photosOf = (
  rows: Rows,
  { taskId, submissionId }: Pick<Verification, 'taskId' | 'submissionId'>,
): ProofPhoto[] =>
  rows
    .list('photos', taskId)
    .filter((photo) => photo.submissionId === submissionId)
    .sort((a, b) => a.order - b.order);
