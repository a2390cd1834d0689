import { HOUR } from '@crewlark/core';
import { expect, it } from 'vitest';
import { addOpeningTime } from './openingHours';

const parseUtc = (text) => `2027-${text.replace(' ', 'T')}:00.000Z`;

it.each([
  ['03-01 12:00', 2, '03-01 14:00'],
  ['03-01 08:00', -2, '02-28 21:00'],
  ['02-28 21:00', 3, '03-01 09:00'],
  ['03-01 03:00', -1, '02-28 21:00'],
  ['03-01 03:00', 1, '03-01 08:00'],
  ['02-28 23:30', -1, '02-28 21:00'],
])('moves %s by %i opening hours to %s', (start, hourCount, expected) => {
  expect(addOpeningTime(parseUtc(start), hourCount * HOUR, 'UTC')).toBe(parseUtc(expected));
});
