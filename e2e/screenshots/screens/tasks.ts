import type { Screen } from '../screen';

const task =
  (title: string, status?: string): Screen['path'] =>
  (rows) =>
    `/tasks/${rows.task.find((row) => row.title === title && (status ? row.status === status : !row.closedAt)).id}`;

const brunch = task('Launch the new brunch menu');

export default [
  { name: 'tasks', path: '/tasks' },
  { name: 'tasks-group', path: '/tasks?scope=group', roles: ['employee'] },
  { name: 'tasks-no-match', path: '/tasks?status=done&overdue=true', roles: ['manager'] },
  {
    name: 'tasks-picking',
    path: '/tasks',
    roles: ['manager'],
    async steps({ page, words }) {
      await page.getByRole('button', { name: words.tasks.several.pick }).click();
      await page.getByRole('checkbox').first().click();
    },
  },
  { name: 'tasks-unassigned', path: '/tasks?assigneeId=nobody' },
  {
    name: 'task-unassigned',
    path: (rows) => `/tasks/${rows.task.find((row) => !row.assigneeId && !row.closedAt).id}`,
    roles: ['manager'],
  },
  { name: 'task', path: brunch },
  { name: 'task-stuck', path: task('Fix leaking sink'), roles: ['manager'] },
  { name: 'task-left-behind', path: task('Water the terrace plants'), roles: ['employee'] },
  { name: 'task-done', path: task('Open the bar', 'done'), roles: ['employee'] },
  {
    name: 'task-blocked',
    path: brunch,
    roles: ['employee'],
    steps: ({ page, words }) =>
      page.getByRole('button', { name: words.tasks.action.complete }).click(),
  },
  {
    name: 'task-postpone',
    path: task('Water the terrace plants'),
    roles: ['employee'],
    steps: ({ page, words }) =>
      page.getByRole('button', { name: words.tasks.action.postpone }).click(),
  },
] satisfies Screen[];
