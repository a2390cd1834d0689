import type { Rows } from '../../support/account';
import type { Scene, Screen } from '../screen';

const roles = ['owner' as const];

const getMemberPath = (name: string) => (rows: Rows) =>
  `/team/${rows.member.find(({ displayName }) => displayName === name).id}`;

async function pressMenuItem({ page, words }: Scene, name: string) {
  await page.getByRole('button', { name: words.common.moreActions }).click();
  await page.getByRole('menuitem', { name }).click();
}

export default [
  { name: 'team', roles: ['owner', 'employee'], path: '/team' },
  { name: 'team-member', roles: ['owner', 'employee'], path: getMemberPath('Anna Kovac') },
  { name: 'team-member-deactivated', roles, path: getMemberPath('Lucas Ferreira') },
  {
    name: 'team-deactivate',
    roles,
    path: getMemberPath('Anna Kovac'),
    steps: (scene) => pressMenuItem(scene, scene.words.team.deactivate.action),
  },
  { name: 'team-invites', roles, path: '/team/invites' },
  {
    name: 'team-new-invite',
    roles,
    path: '/team/invites',
    steps: ({ page, words }) => page.getByRole('button', { name: words.team.invites.new }).click(),
  },
] satisfies Screen[];
