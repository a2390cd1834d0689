import type { Rows } from '../../support/account';
import type { Screen } from '../screen';

const getFirstMonth = (rows: Rows) => rows.monthTotal.map(({ month }) => month).sort()[0];
const getJonasId = (rows: Rows) =>
  rows.member.find(({ displayName }) => displayName === 'Jonas Lind').id;

export default [
  { name: 'bonuses', path: '/bonuses' },
  {
    name: 'bonuses-earlier',
    path: (rows) => `/bonuses?month=${getFirstMonth(rows)}`,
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
    path: (rows) => `/bonuses/statement?month=${getFirstMonth(rows)}`,
    roles: ['employee'],
  },
] satisfies Screen[];
