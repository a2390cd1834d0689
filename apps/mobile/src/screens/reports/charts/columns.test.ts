import { listRangeDays } from '@crewlark/core';
import { expect, it } from 'vitest';
import { getAxisMax, groupIntoColumns } from './columns';

const oneTask = { onTime: 1, noDeadline: 0, late: 0, overdue: 0, rejected: 0 };

const groupRange = (from, to) =>
  groupIntoColumns(
    listRangeDays({ from, to }).map((day) => ({ ...oneTask, day })),
    { maxColumns: 7, weekStartsOn: 1 },
  ).columns;

it('gives each day of a week its own column', () => {
  expect(groupRange('2027-01-04', '2027-01-10')).toHaveLength(7);
});

it('groups the daily bars of a month into weeks, clipped to the month', () => {
  const columns = groupRange('2027-01-01', '2027-01-31');
  expect(columns.map(({ range, bars }) => [range.from, range.to, bars.length])).toEqual([
    ['2027-01-01', '2027-01-03', 3],
    ['2027-01-04', '2027-01-10', 7],
    ['2027-01-11', '2027-01-17', 7],
    ['2027-01-18', '2027-01-24', 7],
    ['2027-01-25', '2027-01-31', 7],
  ]);
});

it('sums a quarter into one bar per month', () => {
  const bars = groupRange('2027-01-01', '2027-03-31').flatMap((column) => column.bars);
  expect(bars.map(({ onTime }) => onTime)).toEqual([31, 28, 31]);
});

it.each([
  [0, 2],
  [7, 8],
  [20, 20],
  [21, 30],
  [130, 200],
])('rounds a maximum of %i up to an axis of %i', (maxValue, expected) => {
  expect(getAxisMax(maxValue)).toBe(expected);
});
