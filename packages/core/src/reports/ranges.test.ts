import { expect, it } from 'vitest';
import { getAdjacentRange, getReportPeriod } from './ranges';

it.each([
  ['2027-01-04', '2027-01-10', 1, 'week'],
  ['2027-01-04', '2027-01-10', 0, 'custom'],
  ['2028-02-01', '2028-02-29', 1, 'month'],
  ['2028-02-01', '2028-02-28', 1, 'custom'],
])('classifies %s to %s, with weekStartsOn %i, as %s', (from, to, weekStartsOn, expected) => {
  expect(getReportPeriod({ from, to }, weekStartsOn)).toBe(expected);
});

it('steps from a month to the whole next month', () => {
  expect(getAdjacentRange({ from: '2027-02-01', to: '2027-02-28' }, 1)).toEqual({
    from: '2027-03-01',
    to: '2027-03-31',
  });
});

it('steps a custom range by its own length', () => {
  expect(getAdjacentRange({ from: '2027-01-01', to: '2027-01-10' }, -1)).toEqual({
    from: '2026-12-22',
    to: '2026-12-31',
  });
});
