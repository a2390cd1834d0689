import { beforeEach, describe, expect, it } from 'vitest';
import { editRow } from '../../index';
import { berlin, createTeam } from '../../test/team';

describe('resolveStuck', () => {
  let team, taskId;
  beforeEach(() => {
    team = createTeam(berlin('01-04 08:00'));
    const groupId = team.manager.create('group', { name: 'Bar', memberIds: [team.ben.id] });
    taskId = team.manager.create('task', { title: 'Mop', assigneeId: team.ana.id, groupId });
    team.now = berlin('01-04 10:00');
    team.ana.create('activity', { taskId, kind: 'stuck', text: 'No bucket' });
  });

  it.each(['ana', 'manager'])('clears stuckAt for %s and records who did it', (name) => {
    team.now = berlin('01-04 11:00');
    team[name].edit('task', taskId, { resolveStuck: true });
    expect(team.get('task', taskId).stuckAt).toBeNull();
    expect(team.history(taskId).at(-1)).toMatchObject({
      kind: 'stuck_resolved',
      createdBy: team[name].id,
    });
  });

  it('is refused for a group member who is not the assignee', () => {
    expect(team.ben.refusal(editRow('task', taskId, { resolveStuck: true }))).toBe('taken');
  });

  it('does not clear a report that is newer than the change', () => {
    team.manager.edit('task', taskId, { resolveStuck: true }, berlin('01-04 09:00'));
    expect(team.get('task', taskId).stuckAt).toBe(berlin('01-04 10:00'));
  });
});
