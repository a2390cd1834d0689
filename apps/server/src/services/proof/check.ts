import { setTimeout as wait } from 'node:timers/promises';
import {
  awaitsVerdict,
  byOrder,
  demandOnTask,
  MINUTE,
  photosOf,
  plusTime,
  recordNoVerdict,
  recordVerdict,
  type Verification,
} from '@crewlark/core';
import {
  claimCheck,
  isBeingChecked,
  releaseCheck,
  type SubmissionRef,
} from '../../db/proof/checks';
import { ApiError } from '../../errors';
import type { Runtime } from '../../runtime';
import type { Caller } from '../accounts/identify';
import { type RuleToRun, runRule, tryRule } from '../sync/writing';

/** Longer than a model may take. A process that dies holds a check up for no more than this. */
const CLAIM_MS = 1.5 * MINUTE;
const LOOK_AGAIN_MS = 250;

/** Gives the rule that records what came of asking. */
async function askModel(
  runtime: Runtime,
  { workspaceId, submissionId }: SubmissionRef,
): Promise<RuleToRun<Verification>> {
  const { photoVerifier, photos: store, log } = runtime;
  if (!photoVerifier) return (tx) => recordNoVerdict(tx, submissionId, 'unavailable');

  const { files, ...question } = await tryRule(runtime, { workspaceId }, (tx) => {
    const submission = tx.find('verification', submissionId);
    const { id, title, description } = tx.find('task', submission.taskId);
    const checklist = tx
      .list('checklist', id)
      .toSorted(byOrder)
      .map(({ text }) => text);
    return {
      files: photosOf(tx, submission),
      task: { title, description, checklist },
      language: tx.get('member', submission.submittedBy)?.language ?? 'en',
    };
  });
  try {
    const photos = await Promise.all(files.map((file) => store.read(file, 'full')));
    const verdict = await photoVerifier.verify({ ...question, photos });
    return (tx) => recordVerdict(tx, submissionId, verdict);
  } catch (error) {
    log.warn(`A photo check failed. ${String(error)}`);
    return (tx) => recordNoVerdict(tx, submissionId, 'failed');
  }
}

/**
 * Runs the check, unless it has been run or is running, here or in another process. A check that
 * failed is run again only when a member asks.
 */
export async function checkOnce(
  runtime: Runtime,
  submission: SubmissionRef,
  askedBy?: string,
): Promise<void> {
  const now = runtime.clock();
  const claimed = await claimCheck(runtime.pool, submission, {
    from: askedBy ? ['pending', 'failed', 'unavailable'] : ['pending'],
    now,
    until: plusTime(now, CLAIM_MS),
  });
  if (!claimed) return;
  try {
    if (askedBy) await runtime.rateLimits.spend('modelCallsByMember', askedBy);
    await runRule(runtime, submission, await askModel(runtime, submission));
  } finally {
    await releaseCheck(runtime.pool, submission);
  }
}

/** A task's latest submission, once it has a verdict or a decision. */
export async function verifyTask(
  runtime: Runtime,
  caller: Caller,
  taskId: string,
): Promise<Verification> {
  const latest = await tryRule(runtime, caller, (tx) => {
    const task = tx.find('task', taskId);
    demandOnTask(tx, 'work', task);
    return tx.get('verification', task.submissionId);
  });
  if (!latest) throw new ApiError('invalid_transition', 'No proof has been sent for this task.');
  if (!awaitsVerdict(latest)) return latest;
  if (!runtime.photoVerifier)
    throw new ApiError('not_set_up', 'This server has no photo check set up.');

  await checkOnce(runtime, latest, caller.memberId);
  while (await isBeingChecked(runtime.pool, latest, runtime.clock())) await wait(LOOK_AGAIN_MS);

  const checked = await tryRule(runtime, caller, (tx) => tx.find('verification', latest.id));
  if (awaitsVerdict(checked))
    throw new ApiError('check_failed', 'The photo check gave no verdict. Try again.');
  return checked;
}
