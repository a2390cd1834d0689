import { dayOffRow } from '@crewlark/core';
import { screen } from '@testing-library/react-native';
import { memberWith, press, renderApp, rowOf } from '../../../../test/renderApp';

const employee = memberWith('employee', 'Jonas Lind');
const rows = {
  member: [employee],
  dayOff: [
    rowOf(dayOffRow, {
      memberId: employee.id,
      startDay: '2027-03-20',
      endDay: '2027-03-21',
      status: 'requested',
    }),
  ],
};

it("lists unanswered days off on a manager's Today", async () => {
  await renderApp({ rows });
  expect(screen.getByText('1 request for days off')).toBeTruthy();
});

it('undoes a declined request', async () => {
  await renderApp({ path: '/shifts/days-off', rows });
  await press('button', 'Decline');
  await press('button', 'Undo');
  expect(screen.getByRole('button', { name: 'Approve' })).toBeTruthy();
});
