import { beforeEach, describe, expect, it } from 'vitest';
import { editRow } from '../../changes/steps';
import { createTeam } from '../../test/team';

let team, owner, manager, ana, ben;

beforeEach(() => {
  team = createTeam();
  ({ owner, manager, ana, ben } = team);
});

const editMember = (member, fields) => editRow('member', member.id, fields);
const editWorkspace = (fields) => editRow('workspace', team.workspaceId, fields);
const getRole = (member) => team.get('member', member.id).role;

describe('a member', () => {
  it('changes their own name and preferences', () => {
    const fields = { displayName: 'Ana Ruiz', language: 'es', mailNotices: false };
    ana.do(editMember(ana, fields));
    expect(team.get('member', ana.id)).toMatchObject(fields);
  });

  it('cannot have a blank name', () => {
    expect(ana.refusal(editMember(ana, { displayName: '  ' }))).toBe('malformed');
  });

  it('cannot change their own role', () => {
    expect(ana.refusal(editMember(ana, { role: 'manager' }))).toBe('role');
  });
});

describe('a manager', () => {
  it.each([{ role: 'manager' }, { active: false }, { displayName: 'Other' }])(
    'cannot set %j on another member',
    (fields) => {
      expect(manager.refusal(editMember(ana, fields))).toBe('role');
    },
  );

  it('cannot change workspace settings', () => {
    expect(manager.refusal(editWorkspace({ autoApprove: true }))).toBe('role');
  });
});

describe('the owner', () => {
  it('changes another member’s role', () => {
    owner.do(editMember(ana, { role: 'manager' }));
    expect(getRole(ana)).toBe('manager');
  });

  it('cannot change another member’s preferences', () => {
    expect(owner.refusal(editMember(ana, { mailNotices: false }))).toBe('role');
  });

  it('cannot create a second owner', () => {
    expect(owner.refusal(editMember(ana, { role: 'owner' }))).toBe('one_owner');
  });

  it.each([{ role: 'manager' }, { active: false }])('cannot set %j on themselves', (fields) => {
    expect(owner.refusal(editMember(owner, fields))).toBe('one_owner');
  });

  it('changes workspace settings', () => {
    const fields = { name: 'Bar', timezone: 'America/Bogota', weekStartsOn: 0, shareRota: true };
    owner.do(editWorkspace(fields));
    expect(team.get('workspace', team.workspaceId)).toMatchObject(fields);
  });

  it.each(['Mars/Olympus', '+01:00'])('cannot set the time zone %s', (timezone) => {
    expect(owner.refusal(editWorkspace({ timezone }))).toBe('malformed');
  });
});

describe('an ownership transfer', () => {
  it('promotes the new owner and makes the previous one a manager', () => {
    owner.do(editWorkspace({ ownerId: ana.id }));
    expect([getRole(ana), getRole(owner)]).toEqual(['owner', 'manager']);
  });

  it('cannot be reversed by the previous owner', () => {
    owner.do(editWorkspace({ ownerId: ana.id }));
    expect(owner.refusal(editWorkspace({ ownerId: owner.id }))).toBe('role');
  });

  it('is refused for a deactivated member', () => {
    owner.do(editMember(ben, { active: false }));
    expect(owner.refusal(editWorkspace({ ownerId: ben.id }))).toBe('no_such_member');
  });
});
