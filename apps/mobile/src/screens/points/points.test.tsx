import { monthTotalId, monthTotalRow, pointsEntryRow } from '@crewlark/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { memberWith, press, renderApp, rowOf } from '../../../test/renderApp';

const jonas = memberWith('employee', 'Jonas Lind');
const month = '2027-03';
const rows = {
  member: [jonas],
  monthTotal: [
    rowOf(monthTotalRow, {
      id: monthTotalId(jonas.id, month),
      memberId: jonas.id,
      month,
      points: 7,
    }),
  ],
  pointsEntry: [
    rowOf(pointsEntryRow, {
      memberId: jonas.id,
      month,
      kind: 'late',
      reason: 'Mop',
      bonus: 10,
      timing: -3,
      amount: 7,
    }),
  ],
};

test('a leaderboard row opens the statement with each entry’s breakdown', async () => {
  await renderApp({ path: '/bonuses', rows });
  await press('button', 'Rank 1, Jonas, 7 points');
  expect(screen.getByText('Task +10 · Late −3')).toBeOnTheScreen();
});

test('a typed negative amount deducts points, clamped to the month’s total', async () => {
  await renderApp({ path: `/bonuses/statement?memberId=${jonas.id}`, rows });
  await press('button', 'Award points');
  fireEvent.changeText(screen.getByLabelText('Points'), '-15');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Not done');
  await press('button', 'Deduct points');
  expect(screen.getByText('Deducted 7 points from Jonas')).toBeOnTheScreen();
  expect(screen.getByText('Cut from −15: a month never goes below 0')).toBeOnTheScreen();
});
