import { randomBytes } from 'node:crypto';
import type { Role } from '@crewlark/core';
import { type Account, openAccount } from './account';
import type { Site } from './site';

/** The zone of the test team and of its devices. It is never UTC, so that a mix-up shows. */
export const ZONE = 'Europe/Madrid';

export interface Person extends Account {
  /** The member's id. */
  id: string;
  name: string;
}

export const newEmail = (): string => `${randomBytes(6).toString('hex')}@example.test`;

/** A new workspace with four people and two groups, and no work in it yet. */
export async function createTeam(site: Site) {
  async function enrol(name: string, path: string, body: object): Promise<Person> {
    const account = await openAccount(site, newEmail());
    const { member } = await account.request('POST', path, { ...body, displayName: name });
    return { ...account, id: member.id, name };
  }

  const owner = await enrol('Olivia Hart', '/workspaces', { name: 'Cafe Aurora', timezone: ZONE });

  async function add(name: string, role: Role = 'employee'): Promise<Person> {
    const { code } = await owner.request('POST', '/invites', { role });
    return enrol(name, '/workspaces/join', { code });
  }

  const [manager, employee, colleague] = await Promise.all([
    add('Maya Reyes', 'manager'),
    add('Jonas Lind'),
    add('Anna Kovac'),
  ]);
  const groups = {
    kitchen: await owner.create('group', { name: 'Kitchen', memberIds: [employee.id] }),
    floor: await owner.create('group', { name: 'Floor', memberIds: [colleague.id] }),
  };
  return { owner, manager, employee, colleague, groups, add };
}

export type Team = Awaited<ReturnType<typeof createTeam>>;
