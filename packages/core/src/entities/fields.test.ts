import { expect, it } from 'vitest';
import { field } from '../index';

it.each([
  '2027-03-10T09:00:00.000Z',
  '2027-03-10T09:00:00.000999Z',
  '2027-03-10T09:00Z',
  '2027-03-10T10:00+01:00',
  '2027-03-10T03:30:00-0530',
  '2027-03-10 09:00:00+00',
  '2027-03-10t09:00:00z',
  '20270310T090000Z',
])('normalizes the time %s', (text) => {
  expect(field.instant.parse(text)).toBe('2027-03-10T09:00:00.000Z');
});

it.each([
  '2027-03-10T09:00:00',
  '2027-02-30T09:00:00.000Z',
  '2027-02-30T09:00+01:00',
  '2027-03-10T09:00+99:00',
  '1969-12-31T23:59Z',
])('rejects the time %s', (text) => {
  expect(field.instant.safeParse(text).success).toBe(false);
});
