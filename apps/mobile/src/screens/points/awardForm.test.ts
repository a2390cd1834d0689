import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { awardForm } from './awardForm';

const parseAmount = (amount) =>
  awardForm.safeParse({ memberId: randomUUID(), direction: 'award', reason: 'Test', amount });

it.each([
  ['15', 15],
  [' +15 ', 15],
  ['010', 10],
  ['10000', 10_000],
])('parses the amount "%s" as %d', (text, expected) => {
  expect(parseAmount(text).data.amount).toBe(expected);
});

it.each(['', '0', '1.5', '1.000', '1,000', '1e3', '0x10', 'ten', '10001'])(
  'rejects the amount "%s"',
  (text) => {
    expect(parseAmount(text).error.issues[0].path).toEqual(['amount']);
  },
);
