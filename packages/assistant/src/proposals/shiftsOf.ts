import { dayOf, weekdayOf } from '@crewlark/core';
import { readingsOf } from '../dates/clock';
import { minutesOf, NOON, type When } from '../dates/when';
import type { KnownShift } from './candidates';
import type { Scene } from './scene';

/** The shifts of these members that fit the date, soonest first. */
export function shiftsOf(
  memberIds: string[],
  { day, floating, time, part }: When,
  { shifts, now }: Scene,
): KnownShift[] {
  const own = shifts
    .filter(({ memberId }) => memberIds.includes(memberId))
    .sort((a, b) => (a.startAt < b.startAt ? -1 : 1));
  const days = own.map(({ startAt }) => dayOf(startAt, now.timezone));
  const meant = day && floating ? days.find((each) => weekdayOf(each) === weekdayOf(day)) : day;
  const thatDay = day ? own.filter((_, index) => days[index] === meant) : own;
  const atThatTime = thatDay.filter(({ startAt }) => {
    const start = minutesOf(startAt, now);
    return time ? readingsOf(time).includes(start) : part && (part === 'morning') === start < NOON;
  });
  return atThatTime.length > 0 ? atThatTime : thatDay;
}
