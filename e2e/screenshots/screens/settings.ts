import type { Scene, Screen } from '../screen';

const roles = ['owner' as const];
const pressButton = ({ page }: Scene, name: string) => page.getByRole('button', { name }).click();

export default [
  { name: 'settings', roles: ['owner', 'employee'], path: '/settings' },
  {
    name: 'settings-delete-account',
    roles: ['owner', 'employee'],
    path: '/settings',
    steps: (scene) => pressButton(scene, scene.words.settings.deleteAccount.action),
  },
  { name: 'settings-workspaces', roles, path: '/settings/workspaces' },
  { name: 'settings-workspace', roles, path: '/settings/workspace' },
  {
    name: 'settings-time-zone',
    roles,
    path: '/settings/workspace',
    steps: (scene) => pressButton(scene, scene.words.settings.timeZone.title),
  },
  {
    name: 'settings-delete-workspace',
    roles,
    path: '/settings/workspace',
    steps: (scene) => pressButton(scene, scene.words.settings.deleteWorkspace.action),
  },
] satisfies Screen[];
