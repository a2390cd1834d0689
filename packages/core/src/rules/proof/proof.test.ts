import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  attemptsOf,
  editRow,
  findProofRefusal,
  recordVerdict,
  reviewQueue,
  submitProof,
  successorId,
} from '../../index';
import { berlin, createTeam } from '../../test/team';

let team, owner, manager, ana, ben;
beforeEach(() => {
  team = createTeam();
  ({ owner, manager, ana, ben } = team);
});

const assign = (fields) =>
  manager.create('task', {
    title: 'Mop',
    assigneeId: ana.id,
    photoRequired: true,
    bonusPoints: 10,
    deadline: berlin('01-04 12:00'),
    ...fields,
  });

function submit(taskId, { by = ana, digest = randomUUID(), submittedAt = team.now } = {}) {
  const photo = {
    id: randomUUID(),
    fileRef: 'file',
    digest,
    width: 4,
    height: 3,
    source: 'camera',
    takenAt: submittedAt,
  };
  const submission = {
    submissionId: randomUUID(),
    taskId,
    submittedAt,
    photos: [photo],
    canCheck: true,
  };
  return team.run(by.id, (tx) => submitProof(tx, submission)).value.id;
}

const judge = (submissionId, verdict, confidence) =>
  team.run(null, (tx) =>
    recordVerdict(tx, submissionId, { verdict, confidence, reason: 'Seen.', model: 'test' }),
  ).value;

const reject = (taskId) =>
  manager.edit('task', taskId, { status: 'rejected', reviewComment: 'Still wet' });

it('starts a todo task before it accepts the proof', () => {
  const id = assign();
  team.now = berlin('01-04 09:00');
  submit(id);
  expect(team.history(id).map(({ kind }) => kind)).toEqual(['created', 'started', 'submitted']);
});

describe('a verdict', () => {
  it.each([
    [true, 'pass', 0.85, 'done'],
    [true, 'pass', 0.849, 'review'],
    [true, 'unsure', 1, 'review'],
    [true, 'fail', 1, 'review'],
    [false, 'pass', 1, 'review'],
  ])(
    'with auto-approve %s, of %s at %d, leaves the task in %s',
    (autoApprove, verdict, confidence, status) => {
      owner.edit('workspace', team.workspaceId, { autoApprove });
      const id = assign();
      judge(submit(id), verdict, confidence);
      expect(team.get('task', id).status).toBe(status);
      expect(team.history(id).some(({ kind }) => kind === 'auto_approved')).toBe(status === 'done');
    },
  );

  it('is unsure where the photo was proof before', () => {
    owner.edit('workspace', team.workspaceId, { autoApprove: true });
    submit(assign(), { digest: 'same' });
    expect(judge(submit(assign(), { digest: 'same' }), 'pass', 1)).toMatchObject({
      reusedPhoto: true,
      verdict: 'unsure',
      finalDecision: null,
    });
  });
});

describe('a decision', () => {
  it('pays by when the proof was sent, not when it arrived or was approved', () => {
    const id = assign();
    team.now = berlin('01-05 09:00');
    submit(id, { submittedAt: berlin('01-04 11:59') });
    manager.edit('task', id, { status: 'done' });
    expect(ana.points()).toBe(15);
  });

  it('to reject needs a comment, which stays with its attempt', () => {
    const id = assign();
    const first = submit(id);
    expect(manager.refusal(editRow('task', id, { status: 'rejected', reviewComment: ' ' }))).toBe(
      'comment_needed',
    );
    reject(id);
    team.now = berlin('01-04 09:00');
    const second = submit(id);
    expect(attemptsOf(team, id)).toMatchObject([
      { id: second, comment: null },
      { id: first, comment: 'Still wet' },
    ]);
    expect(manager.refusal(editRow('task', id, { status: 'done', submissionId: first }))).toBe(
      'newer_proof',
    );
  });

  it('on one’s own proof is the owner’s alone', () => {
    const refusalOf = (by) => {
      const id = assign({ assigneeId: by.id });
      submit(id, { by });
      return by.refusal(editRow('task', id, { status: 'done' }));
    };
    expect([ana, manager, owner].map(refusalOf)).toEqual(['role', 'own_proof', undefined]);
  });

  it('to approve a repeat makes a successor that needs proof of its own', () => {
    const id = assign({ repeatRule: 'daily' });
    judge(submit(id), 'pass', 0.9);
    manager.edit('task', id, { status: 'done' });
    const next = successorId(id);
    expect(team.get('task', next)).toMatchObject({
      status: 'todo',
      photoRequired: true,
      submissionId: null,
    });
    expect([...team.list('photos', next), ...attemptsOf(team, next)]).toEqual([]);
  });
});

it('queues repeats first, and otherwise the oldest proof', () => {
  const [newer, older, repeat] = [assign(), assign(), assign({ repeatRule: 'daily' }), assign()];
  for (const [hour, id] of [older, newer, repeat].entries()) {
    team.now = berlin(`01-04 1${hour}:00`);
    submit(id);
  }
  expect(reviewQueue(team.all('task')).map(({ id }) => id)).toEqual([repeat, older, newer]);
});

it('says what stands in the way before any photo is taken', () => {
  const obstacle = (taskId, { id: actorId } = ana) =>
    findProofRefusal(team, { workspaceId: team.workspaceId, actorId, now: team.now }, taskId);
  const id = assign({ repeatRule: 'daily' });
  const itemId = manager.create('checklistItem', { taskId: id, text: 'Corners' });
  expect([obstacle(id), obstacle(id, ben)]).toEqual(['unfinished', 'gone']);
  ana.edit('checklistItem', itemId, { done: true });
  expect(obstacle(id)).toBeUndefined();
  submit(id);
  expect(obstacle(id)).toBe('in_review');
  reject(id);
  expect(obstacle(id)).toBeUndefined();
  submit(id);
  manager.edit('task', id, { status: 'done' });
  expect([obstacle(id), obstacle(successorId(id))]).toEqual(['closed', 'not_yet']);
  expect(obstacle(assign({ photoRequired: false }))).toBe('photo_not_needed');
});
