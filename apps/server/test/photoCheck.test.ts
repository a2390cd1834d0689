import { randomUUID } from 'node:crypto';
import { DAY, editRow, MINUTE, plusTime, toChange } from '@crewlark/core';
import { beforeEach, expect, it, vi } from 'vitest';
import { claimCheck } from '../src/db/proof/checks';
import { checkProofs } from '../src/jobs/checkProofs';
import { createTeam } from './support/people';
import { newJpeg, startedTask, upload } from './support/proof';
import { useServer } from './support/server';

const pass = { verdict: 'pass', confidence: 0.9, reason: 'It is clean.', model: 'test' };
const model = vi.fn();
const server = useServer({ ports: { photoVerifier: { verify: model } } });

let owner, manager, ana, ben, taskId, photo;
beforeEach(async () => {
  model.mockReset().mockResolvedValue(pass);
  ({ owner, manager, ana, ben } = await createTeam(server));
  taskId = await startedTask(manager, ana, {
    deadline: plusTime(server.now(), DAY),
    repeatRule: 'daily',
  });
  const itemId = await manager.create('checklistItem', { taskId, text: 'Corners' });
  await ana.edit('checklistItem', itemId, { done: true });
  [photo] = (await upload(ana, taskId, [await newJpeg()]).expect(200)).body.photos;
  server.travelBy(MINUTE);
});

const verify = (person = ana) => person.call('post', `/tasks/${taskId}/verify`);
const submission = () => manager.get('verification', photo.submissionId);

/** Holds the model's answer back until the function that this gives is called. */
function holdModel() {
  let answer;
  model.mockReturnValue(new Promise((resolve) => (answer = resolve)));
  return () => answer(pass);
}

it('shows the model the stored photo and the task, in the sender’s language', async () => {
  await ana.edit('member', ana.id, { language: 'es' });
  await verify(ben).expect(404);
  const { body } = await verify(manager).expect(200);
  expect(body.verification).toMatchObject({ ...pass, finalDecision: null });
  await verify().expect(200, body);
  expect(model).toHaveBeenCalledExactlyOnceWith({
    photos: [(await ana.call('get', `/photos/${photo.id}`)).body],
    task: { title: 'Mop', description: null, checklist: ['Corners'] },
    language: 'es',
  });
});

it('asks once when the job and two phones race', async () => {
  const answer = holdModel();
  const racing = Promise.all([
    verify().expect(200),
    verify(manager).expect(200),
    checkProofs(server.runtime),
  ]);
  await expect.poll(() => model).toHaveBeenCalled();
  await checkProofs(server.runtime);
  answer();
  const [first, second] = await racing;
  expect(first.body.verification.verdict).toBe('pass');
  expect(second.body).toEqual(first.body);
  expect(model).toHaveBeenCalledOnce();
});

it('checks proof whose sender vanished, even if a server died while checking it', async () => {
  const now = server.now();
  await claimCheck(server.runtime.pool, photo, {
    from: ['pending'],
    now,
    until: plusTime(now, MINUTE),
  });
  await checkProofs(server.runtime);
  expect(model).not.toHaveBeenCalled();

  server.travelBy(2 * MINUTE);
  await checkProofs(server.runtime);
  expect(await submission()).toMatchObject(pass);
});

it('makes no verdict of a failed check, and runs it again only when asked', async () => {
  await owner.edit('workspace', owner.workspaceId, { autoApprove: true });
  model.mockRejectedValueOnce(new Error('Too slow'));
  expect((await verify().expect(502)).body.error.code).toBe('check_failed');
  await checkProofs(server.runtime);
  expect(await submission()).toMatchObject({
    checkState: 'failed',
    verdict: null,
    finalDecision: null,
  });

  await verify().expect(200);
  expect(await submission()).toMatchObject({ verdict: 'pass', autoApproved: true });
});

it('lets a manager decide while the model thinks, and ignores its answer', async () => {
  await owner.edit('workspace', owner.workspaceId, { autoApprove: true });
  const answer = holdModel();
  const asking = Promise.resolve(verify().expect(200));
  await expect.poll(() => model).toHaveBeenCalled();
  await manager.edit('task', taskId, { status: 'rejected', reviewComment: 'Still wet' });
  answer();
  expect((await asking).body.verification).toMatchObject({
    verdict: null,
    finalDecision: 'rejected',
  });
  expect(await manager.all('pointsEntry')).toEqual([]);
});

it.each(['before', 'during', 'after'])(
  'pays once when manual approvals start %s the auto-approving check, with every request retried',
  async (timing) => {
    await owner.edit('workspace', owner.workspaceId, { autoApprove: true });
    const { submissionId } = photo;
    const approval = editRow('task', taskId, { status: 'done', submissionId });
    const { edits } = toChange(randomUUID(), server.now(), [approval]);
    const jpeg = await newJpeg();
    let approvals;
    const startApprovals = () => {
      approvals = Promise.all([manager.push(edits), manager.push(edits), owner.do(approval)]);
    };
    model.mockImplementation(async () => {
      if (timing === 'during') startApprovals();
      return pass;
    });

    if (timing === 'before') startApprovals();
    await Promise.all([
      verify().expect(200),
      verify(manager).expect(200),
      upload(ana, taskId, [jpeg], { submissionId }).expect(200),
      checkProofs(server.runtime),
    ]);
    if (timing === 'after') startApprovals();
    expect(await approvals).toHaveLength(3);

    const { pointsEntry, monthTotal, member, task } = (await manager.pull()).changes;
    expect(pointsEntry).toMatchObject([{ memberId: ana.id, amount: 15 }]);
    expect(monthTotal).toMatchObject([{ memberId: ana.id, points: 15 }]);
    expect(member.find(({ id }) => id === ana.id).points).toBe(15);
    expect(task.map(({ status }) => status).sort()).toEqual(['done', 'todo']);
  },
);
