import { expect, it } from 'vitest';
import { berlin } from '../test/team';
import { isMonthInWindow, listMonths } from './months';

it.each([
  ['2026-11', '2027-01', ['2027-01', '2026-12', '2026-11']],
  ['2027-01', '2027-01', ['2027-01']],
  ['2027-02', '2027-01', ['2027-01']],
])('lists the months from %s to %s, newest first', (firstMonth, lastMonth, expected) => {
  expect(listMonths(firstMonth, lastMonth)).toEqual(expected);
});

it.each([
  ['01-31 23:59', true],
  ['02-05 00:00', true],
  ['02-05 00:01', false],
])('at %s, January is inside the sync window: %s', (now, expected) => {
  expect(isMonthInWindow('2027-01', 'Europe/Berlin', berlin(now))).toBe(expected);
});
