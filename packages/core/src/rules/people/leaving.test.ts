import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createRow, editRow } from '../../changes/steps';
import { berlin, createTeam } from '../../test/team';
import { eraseMember } from './leaving';

let team, owner, manager, ana, ben;

beforeEach(() => {
  team = createTeam(berlin('01-04 10:00'));
  ({ owner, manager, ana, ben } = team);
});

const deactivateMember = (member) => owner.edit('member', member.id, { active: false });
const deleteAccount = (member) => team.run(null, (tx) => eraseMember(tx, member.id));
const assignTask = (member) => manager.create('task', { title: 'Mop', assigneeId: member.id });

const createShift = (member, day) =>
  manager.create('shift', {
    memberId: member.id,
    startAt: berlin(`${day} 09:00`),
    endAt: berlin(`${day} 17:00`),
  });

function insertVoiceCommand(member, transcript, actions = []) {
  const fields = { id: randomUUID(), memberId: member.id, transcript, actions };
  team.run(member.id, (tx) => tx.insert('voiceCommand', fields));
}

describe.each([
  ['deactivation', deactivateMember],
  ['account deletion', deleteAccount],
])('%s', (_, removeMember) => {
  it('unassigns open tasks, and keeps the assignee of a done one', () => {
    const taskIds = [assignTask(ana), assignTask(ana), assignTask(ana)];
    ana.complete(taskIds[2]);
    removeMember(ana);
    expect(taskIds.map((id) => team.get('task', id).assigneeId)).toEqual([null, null, ana.id]);
  });

  it('removes the member from their groups', () => {
    const groupId = manager.create('group', { name: 'Bar', memberIds: [ana.id, ben.id] });
    removeMember(ana);
    expect(team.get('group', groupId).memberIds).toEqual([ben.id]);
  });

  it('declines future shifts, but not one that has started', () => {
    const shiftIds = [createShift(ana, '01-04'), createShift(ana, '01-05')];
    removeMember(ana);
    expect(shiftIds.map((id) => team.get('shift', id).status)).toEqual(['planned', 'declined']);
  });

  it('withdraws the member’s cover offers', () => {
    const shiftId = createShift(ben, '01-05');
    ben.edit('shift', shiftId, { status: 'swap_requested' });
    ana.edit('shift', shiftId, { offerCover: true });
    removeMember(ana);
    expect(team.get('shift', shiftId)).toMatchObject({ coverOfferIds: [], coverById: null });
  });

  it('refuses the member’s later changes', () => {
    removeMember(ana);
    expect(ana.refusal(createRow('task', randomUUID(), { title: 'Mop' }))).toBe('role');
  });

  it('refuses new assignments to the member', () => {
    const taskId = assignTask(ben);
    removeMember(ana);
    expect(manager.refusal(editRow('task', taskId, { assigneeId: ana.id }))).toBe('no_such_member');
  });
});

it('reactivation allows assignments again', () => {
  deactivateMember(ana);
  owner.edit('member', ana.id, { active: true });
  expect(team.get('task', assignTask(ana)).assigneeId).toBe(ana.id);
});

describe('eraseMember', () => {
  it('anonymises the member row', () => {
    deleteAccount(ana);
    expect(team.get('member', ana.id)).toMatchObject({
      userId: null,
      displayName: 'Former member',
      active: false,
    });
  });

  it('refuses the owner', () => {
    expect(deleteAccount(owner).error.details.reason).toBe('one_owner');
  });

  it('prevents reactivation', () => {
    deleteAccount(ana);
    expect(owner.refusal(editRow('member', ana.id, { active: true }))).toBe('no_such_member');
  });

  it('leaves the member’s tasks editable and cancellable by managers', () => {
    const taskId = ana.create('task', { title: 'Personal' });
    deleteAccount(ana);
    manager.edit('task', taskId, { title: 'Renamed' });
    manager.edit('task', taskId, { status: 'cancelled' });
    expect(team.get('task', taskId)).toMatchObject({ title: 'Renamed', status: 'cancelled' });
  });

  it('removes the voice commands that the member spoke or that contain their name', () => {
    insertVoiceCommand(ana, 'Start mopping');
    insertVoiceCommand(manager, 'Move ÁNA’s shift to Friday');
    insertVoiceCommand(manager, 'Order bananas');
    deleteAccount(ana);
    expect(team.all('voiceCommand')).toMatchObject([{ transcript: 'Order bananas' }]);
  });

  it('removes a voice command whose misspelt name was resolved to the member', () => {
    insertVoiceCommand(manager, 'Give it to Anna', [{ fields: { assigneeId: ana.id } }]);
    insertVoiceCommand(manager, 'Give it to Ben', [{ fields: { assigneeId: ben.id } }]);
    deleteAccount(ana);
    expect(team.all('voiceCommand')).toMatchObject([{ transcript: 'Give it to Ben' }]);
  });
});
