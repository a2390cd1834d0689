import { expect, it } from 'vitest';
import { getOnTimeRate } from './counts';

it('counts late and overdue tasks against the on-time rate', () => {
  expect(getOnTimeRate({ onTime: 6, noDeadline: 5, late: 1, overdue: 1, rejected: 3 })).toBe(0.75);
});

it('has no on-time rate when no task had a deadline', () => {
  expect(getOnTimeRate({ onTime: 0, noDeadline: 5, late: 0, overdue: 0, rejected: 0 })).toBeNull();
});
