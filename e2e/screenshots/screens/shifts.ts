import type { Rows } from '../../support/account';
import type { Screen } from '../screen';

const press = (page, name: string) => page.getByRole('button', { name, exact: true }).click();

const shiftThatIs = (status: string, rows: Rows) =>
  rows.shift.find((shift) => shift.status === status);

const pathOf = (status: string) => (rows: Rows) => `/shifts/${shiftThatIs(status, rows).id}`;

export default [
  { name: 'shifts', path: '/shifts' },
  {
    name: 'shifts-empty',
    path: '/shifts?week=2099-03-02',
  },
  {
    name: 'shifts-copy',
    roles: ['manager'],
    path: '/shifts',
    async steps({ page, words }) {
      await press(page, words.shifts.week.next);
      await press(page, words.shifts.copy.title);
    },
  },
  { name: 'shift', path: pathOf('confirmed') },
  { name: 'shift-swap', path: pathOf('swap_requested') },
  {
    name: 'shift-form',
    roles: ['manager'],
    path: '/shifts',
    steps: ({ page, words }) =>
      page
        .getByRole('button', { name: words.shifts.week.add.split('{{')[0] })
        .first()
        .click(),
  },
  {
    name: 'shift-form-overlap',
    roles: ['manager'],
    path({ member }) {
      const owner = member.find(({ role }) => role === 'owner');
      return `/shifts/edit?memberId=${owner.id}&day=${new Date().toLocaleDateString('sv')}`;
    },
  },
  { name: 'cover', path: '/shifts/cover' },
  { name: 'days-off', path: '/shifts/days-off' },
  {
    name: 'days-off-ask',
    roles: ['employee'],
    path: '/shifts/days-off',
    steps: ({ page, words }) => press(page, words.shifts.daysOff.ask),
  },
] satisfies Screen[];
