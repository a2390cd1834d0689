import { expect, it } from 'vitest';
import {
  dayOf,
  formatWithOffset,
  instantAt,
  isTimeZone,
  moveToDay,
  timeOf,
  weekOf,
} from '../index';

const zone = 'Europe/Berlin';

it('reads an instant on the workspace’s clock', () => {
  expect([
    dayOf('2027-07-04T22:30:00.000Z', zone),
    timeOf('2027-07-04T22:30:00.000Z', zone),
  ]).toEqual(['2027-07-05', '00:30']);
  expect(instantAt('2027-07-05', '09:00', zone)).toBe('2027-07-05T07:00:00.000Z');
});

it('takes the first of a time that happens twice, and moves a skipped one on', () => {
  expect(instantAt('2027-10-31', '02:30', zone)).toBe('2027-10-31T00:30:00.000Z');
  expect(timeOf(instantAt('2027-03-28', '02:30', zone), zone)).toBe('03:30');
});

it('keeps the time when the day changes', () => {
  expect(moveToDay(instantAt('2027-03-22', '19:00', zone), '2027-03-31', zone)).toBe(
    '2027-03-31T17:00:00.000Z',
  );
});

it.each([
  [1, '2027-01-04', '2027-01-10'],
  [0, '2027-01-10', '2027-01-16'],
  [6, '2027-01-09', '2027-01-15'],
])('starts the week on weekday %i', (weekStartsOn, first, last) => {
  const week = weekOf('2027-01-10', weekStartsOn);
  expect([week[0], week[6]]).toEqual([first, last]);
});

it('knows zones by name only', () => {
  expect(['Asia/Kolkata', 'UTC', 'Mars/Olympus', '+01:00'].map(isTimeZone)).toEqual([
    true,
    true,
    false,
    false,
  ]);
});

it.each([
  ['2027-10-31T00:30:00.000Z', 'Europe/Berlin', '2027-10-31T02:30+02:00'],
  ['2027-10-31T01:30:00.000Z', 'Europe/Berlin', '2027-10-31T02:30+01:00'],
  ['2027-01-01T02:00:00.000Z', 'America/St_Johns', '2026-12-31T22:30-03:30'],
])('formats %s in %s as %s', (instant, timezone, expected) => {
  expect(formatWithOffset(instant, timezone)).toBe(expected);
});
