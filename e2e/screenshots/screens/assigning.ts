import type { Rows } from '../../support/account';
import type { Scene, Screen } from '../screen';

const roles = ['manager' as const];
const press = ({ page }: Scene, name: string) => page.getByRole('button', { name }).click();
const template = (rows: Rows) => rows.template.find(({ subtasks }) => subtasks.length > 0).id;
const kitchen = (rows: Rows) => `/groups/${rows.group.find(({ name }) => name === 'Kitchen').id}`;

export default [
  { name: 'task-form', path: '/tasks/edit' },
  {
    name: 'task-form-from-request',
    roles,
    path: (rows) =>
      `/tasks/edit?requestId=${rows.clientRequest.find(({ status }) => status === 'new').id}`,
  },
  {
    name: 'task-form-full',
    roles,
    path: (rows) => `/tasks/edit?templateId=${template(rows)}`,
    async steps(scene) {
      const { repeat } = scene.words.taskForm;
      await press(scene, 'Jonas Lind');
      await press(scene, repeat.label);
      await scene.page.getByRole('radio', { name: repeat.weekdays }).click();
    },
  },
  {
    name: 'assignee-picker',
    roles,
    path: '/tasks/edit',
    steps: (scene) => press(scene, scene.words.taskForm.people.seeTeam),
  },
  { name: 'templates', roles, path: '/templates' },
  {
    name: 'templates-starter-set',
    roles,
    path: '/templates',
    steps: (scene) =>
      scene.page.getByText(scene.words.templates.starters.trades.cafe, { exact: true }).click(),
  },
  { name: 'template-form', roles, path: (rows) => `/templates/edit/${template(rows)}` },
  { name: 'groups', path: '/groups' },
  {
    name: 'groups-new',
    roles,
    path: '/groups',
    steps: (scene) => press(scene, scene.words.groups.new),
  },
  { name: 'group', path: kitchen },
  {
    name: 'group-in-use',
    roles,
    path: kitchen,
    async steps(scene) {
      await press(scene, scene.words.common.moreActions);
      await scene.page.getByRole('menuitem', { name: scene.words.groups.remove.action }).click();
    },
  },
] satisfies Screen[];
