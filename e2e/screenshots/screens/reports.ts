import type { Screen } from '../screen';

const screens: Screen[] = [
  { name: 'reports', path: '/insights' },
  {
    name: 'reports-month',
    path: '/insights',
    async steps({ page, words }) {
      await page.getByRole('tab', { name: words.reports.range.month }).click();
      await page.getByRole('button', { name: words.reports.range.previous }).click();
    },
  },
  {
    name: 'reports-dates',
    path: '/insights',
    steps: ({ page, words }) => page.getByRole('tab', { name: words.reports.range.custom }).click(),
  },
  {
    name: 'reports-export',
    path: '/insights',
    steps: ({ page, words }) =>
      page.getByRole('button', { name: words.reports.export.action }).click(),
  },
  { name: 'reports-empty', path: '/insights?from=2020-03-01&to=2020-03-31' },
  { name: 'reports-tasks', path: '/insights/tasks' },
];

export default screens.map((screen): Screen => ({ ...screen, roles: ['manager'] }));
