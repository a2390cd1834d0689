import { randomUUID } from 'node:crypto';
import {
  editRow,
  type Instant,
  MINUTE,
  type PhotoSource,
  type PhotoVerdict,
  plusTime,
  recordVerdict,
} from '@crewlark/core';
import { acceptProof } from '@crewlark/server/services/proof/upload';
import { runRule } from '@crewlark/server/services/sync/writing';
import type { Cafe } from './cafe';
import {
  cleanSink,
  coffeeMachine,
  coldRoom,
  groupHeads,
  photograph,
  stainedSink,
} from './pictures';
import { assignTask, type DemoTask, startTask } from './work';

interface Proof extends PhotoVerdict {
  at: Instant;
  drawings: string[];
  source?: PhotoSource;
  tilt?: number;
}

/** The assignee does the work and sends photos, which get the verdict that the scene wants. */
async function submitProof(cafe: Cafe, task: DemoTask, proof: Proof): Promise<void> {
  const { at, drawings, source = 'camera', tilt = -2, ...verdict } = proof;
  await startTask(cafe, task, plusTime(at, -15 * MINUTE));
  const runtime = cafe.runtimeAt(at);
  const submissionId = randomUUID();
  const files = await Promise.all(drawings.map((drawing) => photograph(drawing, tilt)));
  await acceptProof(runtime, cafe.actor(task.to), { taskId: task.id, submissionId, files, source });
  await runRule(runtime, { workspaceId: cafe.workspaceId }, (tx) =>
    recordVerdict(tx, submissionId, { ...verdict, model: 'demo' }),
  );
}

async function submitRejectedProof(
  cafe: Cafe,
  task: DemoTask,
  at: Instant,
  tilt: number,
): Promise<void> {
  await submitProof(cafe, task, {
    at,
    tilt,
    drawings: [stainedSink],
    verdict: 'fail',
    confidence: 0.81,
    reason: 'There are still brown stains around the drain.',
  });
  const reviewComment = 'The coffee stains are still there. Try the cream cleaner.';
  await cafe.act('maya', plusTime(at, 10 * MINUTE), [
    editRow('task', task.id, { status: 'rejected', reviewComment }),
  ]);
}

export async function seedProof(cafe: Cafe): Promise<void> {
  const chore = { photoRequired: true, bonusPoints: 10, deadline: cafe.getNearDeadline(2) };

  const machine = await assignTask(cafe, {
    ...chore,
    title: 'Descale coffee machine',
    to: 'jonas',
    group: 'Bar',
    repeatRule: 'weekly',
    checklist: ['Run the descaler', 'Backflush both group heads', 'Wash the drip tray'],
  });
  await submitProof(cafe, machine, {
    at: cafe.getRecentInstant(20),
    drawings: [coffeeMachine, groupHeads],
    verdict: 'pass',
    confidence: 0.92,
    reason: 'The drip tray and group heads look clean and dry.',
  });

  const shelves = await assignTask(cafe, {
    ...chore,
    title: 'Wipe the cold room shelves',
    to: 'anna',
    group: 'Kitchen',
    deadline: cafe.getNearDeadline(-1.5),
  });
  await submitProof(cafe, shelves, {
    at: cafe.getRecentInstant(50),
    drawings: [coldRoom],
    source: 'library',
    verdict: 'unsure',
    confidence: 0.48,
    reason: 'The lower shelves are out of the picture.',
  });

  const prepSink = await assignTask(cafe, {
    ...chore,
    title: 'Scrub the prep sink',
    to: 'nia',
    group: 'Kitchen',
  });
  await submitRejectedProof(cafe, prepSink, cafe.getRecentInstant(110), 3);
  await submitProof(cafe, prepSink, {
    at: cafe.getRecentInstant(12),
    drawings: [cleanSink],
    verdict: 'pass',
    confidence: 0.88,
    reason: 'The basin and the drain are free of stains.',
  });

  const barSink = await assignTask(cafe, {
    ...chore,
    title: 'Scrub the bar sink',
    to: 'jonas',
    group: 'Bar',
  });
  await submitRejectedProof(cafe, barSink, cafe.getRecentInstant(70), -3);
}
