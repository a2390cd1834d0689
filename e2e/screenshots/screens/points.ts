import type { Rows } from '../../support/account';
import type { Screen } from '../screen';

const getPreviousMonth = (rows: Rows) =>
  [...new Set(rows.monthTotal.map(({ month }) => month))].sort().at(-2);
const getJonasId = (rows: Rows) =>
  rows.member.find(({ displayName }) => displayName === 'Jonas Lind').id;

export default [
  { name: 'bonuses', path: '/bonuses' },
  {
    name: 'bonuses-earlier',
    path: (rows) => `/bonuses?month=${getPreviousMonth(rows)}`,
    roles: ['owner'],
  },
  {
    name: 'bonuses-award',
    path: '/bonuses',
    roles: ['manager'],
    steps: ({ page, words }) =>
      page.getByRole('button', { name: words.points.form.award.title }).click(),
  },
  {
    name: 'bonuses-rule',
    path: '/bonuses',
    roles: ['owner'],
    steps: ({ page, words }) => page.getByRole('button', { name: words.common.edit }).click(),
  },
  { name: 'statement', path: (rows) => `/bonuses/statement?memberId=${getJonasId(rows)}` },
  {
    name: 'statement-earlier',
    path: (rows) => `/bonuses/statement?month=${getPreviousMonth(rows)}`,
    roles: ['employee'],
  },
] satisfies Screen[];
