import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  doTodaysStep,
  getMainAction,
  shouldStartOnTick,
  stagesOf,
  submitProof,
  successorId,
} from '../index';
import { berlin, createTeam } from '../test/team';

let team;
beforeEach(() => {
  team = createTeam();
});

const assign = (fields = {}) =>
  team.manager.create('task', { title: 'Mop', assigneeId: team.ana.id, ...fields });

const ask = (question, person, id) =>
  question(team, team.get('member', person.id), team.get('task', id), team.now);

const moveOf = (person, id) => ask(getMainAction, person, id)?.move;

function sendProof(person, taskId) {
  person.edit('task', taskId, { status: 'in_progress' });
  const proof = { taskId, submissionId: randomUUID(), submittedAt: team.now, photos: [] };
  team.run(person.id, (tx) => submitProof(tx, proof));
}

describe('the main action', () => {
  test('finishes a simple task in one step, and is gone once it is done', () => {
    const id = assign();
    expect(moveOf(team.ana, id)).toBe('complete');
    team.ana.complete(id);
    expect(moveOf(team.manager, id)).toBeUndefined();
  });

  test('starts a checklist, and completes it from the first tick on', () => {
    const taskId = assign();
    const [first] = ['Sweep', 'Rinse'].map((text) =>
      team.manager.create('checklistItem', { taskId, text }),
    );
    expect(moveOf(team.ana, taskId)).toBe('start');
    team.ana.edit('checklistItem', first, { done: true });
    expect(moveOf(team.ana, taskId)).toBe('complete');
  });

  test('takes a group task, which then offers the others nothing', () => {
    const groupId = team.manager.create('group', {
      name: 'Bar',
      memberIds: [team.ana.id, team.ben.id],
    });
    const id = assign({ assigneeId: null, groupId });
    expect(moveOf(team.ben, id)).toBe('take');
    team.ana.edit('task', id, { take: true });
    expect(moveOf(team.ben, id)).toBeUndefined();
  });

  test('follows proof through review and rejection', () => {
    const id = assign({ photoRequired: true });
    expect(moveOf(team.ana, id)).toBe('submitProof');
    sendProof(team.ana, id);
    expect([moveOf(team.ana, id), moveOf(team.manager, id)]).toEqual([undefined, 'review']);
    team.manager.edit('task', id, { status: 'rejected', reviewComment: 'Too dark' });
    expect(moveOf(team.ana, id)).toBe('resume');
  });

  test('never has a manager review their own proof', () => {
    const id = assign({ photoRequired: true, assigneeId: team.manager.id });
    sendProof(team.manager, id);
    expect([moveOf(team.manager, id), moveOf(team.owner, id)]).toEqual([undefined, 'review']);
  });

  test('says when the next repeat opens, which holds no manager back', () => {
    const id = assign({ repeatRule: 'daily', deadline: berlin('01-04 17:00') });
    team.ana.complete(id);
    expect(ask(getMainAction, team.ana, successorId(id))).toEqual({
      opensAt: berlin('01-04 17:00'),
    });
    expect(moveOf(team.manager, successorId(id))).toBe('complete');
  });

  test("does today's round of a repeat that was left behind", () => {
    const id = assign({ repeatRule: 'daily', deadline: berlin('01-04 17:00') });
    team.now = berlin('01-07 09:00');
    expect(moveOf(team.ana, id)).toBe('doTodays');
    team.ana.do(doTodaysStep(team.get('task', id)));
    expect(team.get('task', id)).toMatchObject({
      status: 'in_progress',
      deadline: berlin('01-07 17:00'),
    });
  });

  test("is Do today's for a round that was started yesterday and left unfinished", () => {
    const id = assign({ repeatRule: 'daily', deadline: berlin('01-04 09:00') });
    team.ana.edit('task', id, { status: 'in_progress' });
    team.now = berlin('01-05 08:00');
    expect(moveOf(team.ana, id)).toBe('doTodays');
    team.ana.do(doTodaysStep(team.get('task', id)));
    expect(team.get('task', id).deadline).toBe(berlin('01-05 09:00'));
  });

  test('is Complete for a round whose work runs past midnight', () => {
    const id = assign({ repeatRule: 'daily', deadline: berlin('01-04 23:30') });
    team.now = berlin('01-04 23:00');
    team.ana.edit('task', id, { status: 'in_progress' });
    team.now = berlin('01-05 00:10');
    expect(moveOf(team.ana, id)).toBe('complete');
  });

  test('is Assign for a manager on an unassigned task', () => {
    expect(moveOf(team.manager, assign({ assigneeId: null }))).toBe('assign');
  });

  test('is Reassign for a manager when the assignee cannot finish', () => {
    const taskId = assign();
    team.ana.create('activity', { taskId, kind: 'stuck', text: 'No bucket' });
    expect(moveOf(team.manager, taskId)).toBe('reassign');
    expect(moveOf(team.ana, taskId)).toBe('complete');
  });
});

describe('shouldStartOnTick', () => {
  test('is true for the assignee only', () => {
    const id = assign();
    expect(ask(shouldStartOnTick, team.ana, id)).toBe(true);
    expect(ask(shouldStartOnTick, team.manager, id)).toBe(false);
  });

  test('is false for a missed round, which has to be skipped first', () => {
    const id = assign({ repeatRule: 'daily', deadline: berlin('01-04 17:00') });
    team.now = berlin('01-05 09:00');
    expect(ask(shouldStartOnTick, team.ana, id)).toBe(false);
  });

  test('is false for a stuck task, because starting clears stuckAt', () => {
    const taskId = assign();
    team.ana.create('activity', { taskId, kind: 'stuck', text: 'No bucket' });
    expect(ask(shouldStartOnTick, team.ana, taskId)).toBe(false);
  });
});

describe('the status bar', () => {
  const barOf = (person, id) => ask(stagesOf, person, id).map(Object.values);

  test('has review on its way only where a photo is needed', () => {
    expect(barOf(team.ana, assign())).toEqual([
      ['todo', true, undefined],
      ['in_progress', false, 'start'],
      ['done', false, 'complete'],
    ]);
    expect(barOf(team.ana, assign({ photoRequired: true })).slice(2)).toEqual([
      ['review', false, 'submitProof'],
      ['done', false, undefined],
    ]);
  });

  test('leads back from a rejection', () => {
    const id = assign({ photoRequired: true });
    sendProof(team.ana, id);
    team.manager.edit('task', id, { status: 'rejected', reviewComment: 'Too dark' });
    expect(barOf(team.ana, id).slice(1)).toEqual([
      ['in_progress', true, 'resume'],
      ['rejected', true, undefined],
      ['done', false, undefined],
    ]);
  });
});
